import { alignTerms } from "./align-terms";
import { isMinorTerm } from "./compare-profiles";
import { createLineProfile } from "./match-profile";
import { areSizesEqual } from "./pack-size";
import { parseDescription } from "./parse-description";
import { formatPrintedSize } from "./printed-size";
import { formatProductName } from "./product-name";

/** That of a word and its first three letters. */
const MIN_PRINTED_SIMILARITY = 0.75;

/** The parser skips other characters, so it could not vouch for them. */
const NAME_CHARACTER_PATTERN = /^[\p{Script=Latin}\d .,'’&%/+×()-]+$/u;

/** True when a typed name only completes or respells the print: it adds no word, and no other size. */
export function agreesWithPrint(name: string, rawText: string): boolean {
  if (!NAME_CHARACTER_PATTERN.test(name)) return false;
  const typed = createLineProfile(name);
  const printed = createLineProfile(rawText);
  const hasOtherSize =
    typed.size !== null &&
    printed.size !== null &&
    !areSizesEqual(typed.size.item, printed.size.item);
  const terms = alignTerms(typed.terms, printed.terms, () => 1).filter(
    (term) => !isMinorTerm(term),
  );
  return (
    !hasOtherSize &&
    terms.length > 0 &&
    terms.every(({ similarity }) => similarity >= MIN_PRINTED_SIMILARITY)
  );
}

/** Returns the kind, brand, variants and size of a typed name, without the words that the vocabulary lacks. */
export function createNeutralName(name: string): string {
  const { words, size, isKindCertain } = parseDescription(name);
  const labels = words
    .filter(({ role, isKindName }) =>
      role === "kind"
        ? isKindName
        : role !== "unknown" && role !== "number" && role !== "connector",
    )
    .map(({ label }) => label);
  return formatProductName(
    isKindCertain
      ? `${labels.join(" ")} ${size ? formatPrintedSize(size) : ""}`
      : "",
  );
}
