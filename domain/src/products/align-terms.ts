import type { Term } from "./match-profile";
import { getPrintedTermSimilarity } from "./printed-term-similarity";
import type { GetRarity } from "./term-statistics";

const BARE_ZERO_SIMILARITY = 0.8;

/** `similarity` is that of the term's best counterpart on the other side. */
export type AlignedTerm = Term & { similarity: number; rarity: number };

function isKnownInFull({ role, text, printedText }: Term): boolean {
  const isKnown =
    role !== "unknown" && role !== "number" && role !== "manufacturer";
  return isKnown && printedText.length >= text.length;
}

function getTermSimilarity(first: Term, second: Term): number {
  if (first.text === second.text) return 1;
  // A bare "Zero" stands for whatever the product is free of.
  const printedTexts = [first.printedText, second.printedText];
  if (
    printedTexts.includes("zero") &&
    printedTexts.every((text) => text.startsWith("zero"))
  )
    return BARE_ZERO_SIMILARITY;
  // Two words that the vocabulary knows are different, however alike their letters.
  if (isKnownInFull(first) && isKnownInFull(second)) return 0;
  if (first.role === "variant" && second.role === "variant") return 0;
  return Math.max(
    getPrintedTermSimilarity(first.text, second.text),
    getPrintedTermSimilarity(first.printedText, second.printedText),
  );
}

function listJoinedPairs(terms: Term[]): string[] {
  return terms
    .slice(1)
    .map((term, index) => `${terms[index]?.printedText}${term.printedText}`);
}

/** Finds each term's counterpart. Spacing varies, so one term may also equal two neighbouring terms. */
export function alignTerms(
  terms: Term[],
  otherTerms: Term[],
  getRarity: GetRarity,
): AlignedTerm[] {
  const pairs = listJoinedPairs(terms);
  const otherPairs = listJoinedPairs(otherTerms);
  return terms.map((term, index) => {
    const isRespaced =
      otherPairs.includes(term.printedText) ||
      otherTerms.some(
        ({ printedText }) =>
          printedText === pairs[index] || printedText === pairs[index - 1],
      );
    const similarity = isRespaced
      ? 1
      : Math.max(
          0,
          ...otherTerms.map((other) => getTermSimilarity(term, other)),
        );
    return { ...term, similarity, rarity: getRarity(term.text) };
  });
}
