import { isSubset, memoize } from "es-toolkit";

import { KIND_NAMES } from "../products/vocabulary/lexicon";
import { FAMILIES_BY_VARIETY } from "./vocabulary/varieties";

/** A kind as the catalogue writes it, in parts: "Feijão Preto" is the kind "Feijão" with the variant "Preto". */
type KindParts = { baseKind: string; variantWords: string[] };

const KIND_LABELS = new Set(KIND_NAMES.map(({ kind }) => kind.label));

export const splitKind = memoize((kind: string): KindParts => {
  const words = kind.split(" ");
  const baseWordCount =
    words.findLastIndex((_word, index) =>
      KIND_LABELS.has(words.slice(0, index + 1).join(" ")),
    ) + 1 || words.length;
  return {
    baseKind: words.slice(0, baseWordCount).join(" "),
    variantWords: words.slice(baseWordCount),
  };
});

/** Returns the widest kind that includes `kind`: "Banana" for "Banana Prata Orgânica". */
export function getKindFamily(kind: string): string {
  const { baseKind } = splitKind(kind);
  return FAMILIES_BY_VARIETY.get(baseKind) ?? baseKind;
}

/** Returns whether a product of `productKind` serves an item of `itemKind`. What the item leaves open matches anything. */
export function isKindIncluded(
  itemKind: string,
  productKind: string | null,
): boolean {
  if (productKind === null) return false;
  const item = splitKind(itemKind);
  const product = splitKind(productKind);
  return (
    [product.baseKind, getKindFamily(productKind)].includes(item.baseKind) &&
    isSubset(product.variantWords, item.variantWords)
  );
}
