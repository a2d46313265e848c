import { isEqual } from "es-toolkit";

import { type AlignedTerm, alignTerms } from "./align-terms";
import { isMinorTerm } from "./compare-profiles";
import { createLineProfile } from "./match-profile";
import { parseDescription } from "./parse-description";
import { formatPrintedSize } from "./printed-size";
import { formatProductName } from "./product-name";

/** That of a word and its first three letters. */
const MIN_ABBREVIATION_SIMILARITY = 0.75;

/** The parser skips other characters, so it could not vouch for them. */
const NAME_CHARACTER_PATTERN = /^[\p{Script=Latin}\d .,'’&%/+×()-]+$/u;

/** Only the vocabulary may complete a word, because any three letters begin some insult. */
function isPrinted({ role, similarity }: AlignedTerm): boolean {
  const isKnown = role !== "unknown" && role !== "number";
  return similarity >= (isKnown ? MIN_ABBREVIATION_SIMILARITY : 1);
}

/** True when a typed name only respells the print or expands its abbreviations: it adds no word and no size. */
export function agreesWithPrint(name: string, rawText: string): boolean {
  if (!NAME_CHARACTER_PATTERN.test(name)) return false;
  const typed = createLineProfile(name);
  const printed = createLineProfile(rawText);
  const terms = alignTerms(typed.terms, printed.terms, () => 1).filter(
    (term) => !isMinorTerm(term),
  );
  return (
    (typed.size === null || isEqual(typed.size, printed.size)) &&
    terms.length > 0 &&
    terms.every(isPrinted)
  );
}

/** Returns the kind, brand, variants and size of a typed name, without the words that the vocabulary lacks. */
export function createNeutralProductName(name: string): string {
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
