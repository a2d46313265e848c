import { compact, once, uniq } from "es-toolkit";

import { parseQuantityInput } from "../decimal-input";
import { describeProduct } from "../products/describe-product";
import type { PackSize } from "../products/product";
import { KIND_NAMES } from "../products/vocabulary/lexicon";
import { filterByQuery } from "../search/filter-by-query";

const MAX_SUGGESTION_COUNT = 6;

export const SIZE_UNITS = ["g", "kg", "ml", "l", "un"] as const;
export type SizeUnit = (typeof SIZE_UNITS)[number];

const UNIT_SIZES: Record<SizeUnit, PackSize> = {
  g: { amount: 1, unit: "g" },
  kg: { amount: 1000, unit: "g" },
  ml: { amount: 1, unit: "ml" },
  l: { amount: 1000, unit: "ml" },
  un: { amount: 1, unit: "un" },
};

/** Returns null when `amountText` is no positive number. */
export function parseSizeInput(
  amountText: string,
  sizeUnit: SizeUnit,
): PackSize | null {
  const quantity = parseQuantityInput(amountText);
  const { amount, unit } = UNIT_SIZES[sizeUnit];
  return quantity === null ? null : { amount: quantity * amount, unit };
}

/** Medicines are no kind, because one never replaces another. */
const listKindLabels = once(() =>
  uniq(
    KIND_NAMES.filter(({ kind }) => kind.category !== "pharmacy").map(
      ({ kind }) => kind.label,
    ),
  ).sort((first, second) => first.length - second.length),
);

/** Suggests the kind that `text` names, with its variants, then the kinds that it could be the start of. */
export function suggestKinds(text: string): string[] {
  if (text.trim() === "") return [];
  return uniq(
    compact([
      describeProduct(text, "un").kind,
      ...filterByQuery(listKindLabels(), text, (label) => label),
    ]),
  ).slice(0, MAX_SUGGESTION_COUNT);
}
