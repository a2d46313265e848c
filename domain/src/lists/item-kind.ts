import { isSubset } from "es-toolkit";

import { splitKind } from "../products/describe-product";
import type { ProductKind } from "../products/product";
import {
  getPhraseKey,
  type Kind,
  PHRASES_BY_SPELLING,
} from "../products/vocabulary/lexicon";
import type { ListSubject } from "./list-item";

/** Returns "Feijão" for "Feijão Preto", and null for a kind that the vocabulary lacks. */
export function getBaseKind(kind: string): Kind | null {
  return splitKind(kind)?.baseKind ?? null;
}

/** Returns the widest kind that includes `kind`: "Banana" for "Banana Prata Orgânica". */
export function getKindFamily(kind: string): string {
  const baseKind = getBaseKind(kind);
  return (baseKind?.broaderKind ?? baseKind)?.label ?? kind;
}

/** Nobody who writes "coca", "água", "costela" or "leite" means the diet, sparkling, pork or almond one. */
function isOnlyOnRequest(
  variant: string,
  { label, category, isLoose }: Kind,
): boolean {
  const phrase = PHRASES_BY_SPELLING.get(getPhraseKey(variant));
  const isOtherSource =
    phrase?.group === "flavor" || phrase?.meaning === "Suíno";
  return (
    variant === "Com Gás" ||
    phrase?.group === "diet" ||
    (isOtherSource && (label === "Leite" || (category === "meat" && isLoose)))
  );
}

/** Returns whether `kind` is `openKind`, or one of its varieties or variants. */
export function isNarrowerKind(openKind: string, kind: string | null): boolean {
  const open = splitKind(openKind);
  const narrow = splitKind(kind ?? "");
  if (!open || !narrow) return openKind === kind;
  return (
    [narrow.baseKind, narrow.baseKind.broaderKind].includes(open.baseKind) &&
    isSubset(narrow.variants, open.variants)
  );
}

function listRequestedVariants(kind: string | null): string[] {
  const parts = splitKind(kind ?? "");
  return (
    parts?.variants.filter((variant) =>
      isOnlyOnRequest(variant, parts.baseKind),
    ) ?? []
  );
}

/** Returns whether a product of `productKind` serves an item of `itemKind`. What the item leaves open matches anything. */
export function isKindIncluded(
  itemKind: string,
  productKind: string | null,
): boolean {
  return (
    isNarrowerKind(itemKind, productKind) &&
    isSubset(
      listRequestedVariants(itemKind),
      listRequestedVariants(productKind),
    )
  );
}

/** Loose goods have no brand. */
export function isLooseKind(kind: string): boolean {
  return getBaseKind(kind)?.isLoose ?? false;
}

/** True when an item without a size counts pieces, such as rolls or eggs, and not packs. */
export function isCountedKind({
  kind,
  category,
}: Pick<ProductKind, "kind" | "category">): boolean {
  return isLooseKind(kind) || category === "eggs";
}

/** True for a kind whose products have brands. */
export function isAnyBrand(subject: ListSubject): boolean {
  return subject.type === "anyBrand" && !isLooseKind(subject.kind);
}
