import { intersection } from "es-toolkit";

import { classifyDescription } from "../products/classify-description";
import { describeProduct } from "../products/describe-product";
import { areSizesEqual } from "../products/pack-size";
import type { ProductSummary } from "../products/product";
import type { LineReading } from "../reading/receipt-reading";
import { normalizeText } from "../text";
import { areContradictory } from "./fingerprints";

/** Registers abbreviate a word to as few as three letters. */
const STEM_LENGTH = 3;

function listStems(text: string): string[] {
  return normalizeText(text)
    .split(" ")
    .filter((word) => word.length >= STEM_LENGTH && !/\d/.test(word))
    .map((word) => word.slice(0, STEM_LENGTH));
}

/** "Leite" for "Leite Condensado": the print often omits the rest. */
function getKindNoun(kind: string | null): string | null {
  return kind?.split(" ")[0] ?? null;
}

/** True when the printed barcode or description shows that the line is not `product`. */
export function contradictsPrint(
  { rawText, barcode }: Pick<LineReading, "rawText" | "barcode">,
  product: Pick<ProductSummary, "canonicalName" | "barcode">,
): boolean {
  if (barcode !== null && product.barcode !== null)
    return barcode !== product.barcode;
  // Nothing confirms the user's reading of an illegible description, but nothing contradicts it.
  if (classifyDescription(rawText).isIllegible) return false;

  const printed = describeProduct(rawText, "un");
  const chosen = describeProduct(product.canonicalName, "un");
  if (printed.size && chosen.size && !areSizesEqual(printed.size, chosen.size))
    return true;
  if (areContradictory(printed.brand, chosen.brand)) return true;
  if (printed.kind && chosen.kind)
    return getKindNoun(printed.kind) !== getKindNoun(chosen.kind);
  return (
    intersection(listStems(rawText), listStems(product.canonicalName))
      .length === 0
  );
}
