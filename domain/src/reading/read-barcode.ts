import { distance } from "fastest-levenshtein";

import {
  GTIN_13_LENGTH,
  isBrazilianGtin,
  parseGlobalGtin,
} from "../fiscal/gtin";
import { restoreDigits } from "./confusions";
import { repairDigits } from "./repair-digits";
import {
  createCertainText,
  joinTexts,
  listCharacterConfidences,
  type RecognizedText,
  sliceText,
} from "./text-row";

const BRAZILIAN_PREFIX = "789";
const MIN_FOREIGN_CONFIDENCE = 0.9;

/** True for a code that is, or nearly is, a Brazilian GTIN-13. Scale codes, which start with 2, never are. */
function resemblesBrazilianGtin(code: string): boolean {
  const digits = restoreDigits(code).replace(/^0+/, "");
  return (
    Math.abs(digits.length - GTIN_13_LENGTH) <= 1 &&
    digits.startsWith("7") &&
    distance(digits.slice(0, 3), BRAZILIAN_PREFIX) <= 1
  );
}

/** One misreading in ten passes the check digit, so a code without the Brazilian prefix must be read clearly. */
function readUnrepaired(code: RecognizedText): string | null {
  const gtin = parseGlobalGtin(code.text);
  return gtin &&
    (isBrazilianGtin(gtin) ||
      Math.min(...listCharacterConfidences(code)) >= MIN_FOREIGN_CONFIDENCE)
    ? gtin
    : null;
}

function repairBrazilianGtin(code: RecognizedText): string | null {
  if (
    !resemblesBrazilianGtin(code.text) ||
    restoreDigits(code.text).replace(/^0+/, "").length !== GTIN_13_LENGTH
  )
    return null;
  const suffix = sliceText(code, BRAZILIAN_PREFIX.length - GTIN_13_LENGTH);
  return repairDigits(
    joinTexts([createCertainText(BRAZILIAN_PREFIX), suffix], ""),
    isBrazilianGtin,
  );
}

/** Returns the global GTIN that an item's `code` is, or null. */
export function readBarcode(code: RecognizedText): string | null {
  return readUnrepaired(code) ?? repairBrazilianGtin(code);
}
