import { uniq } from "es-toolkit";

import { describeProduct } from "../products/describe-product";
import { TYPICAL_VARIANTS } from "../products/vocabulary/kinds";
import { KIND_NAMES } from "../products/vocabulary/lexicon";
import { getBaseKind, getKindFamily } from "./item-kind";

/** Returns `kind` and what a shopper may have meant instead: its family, the family's varieties and its usual variants. */
export function listKindOptions(kind: string): string[] {
  const family = getKindFamily(kind);
  const baseLabel = getBaseKind(kind)?.label ?? kind;
  const variants = (TYPICAL_VARIANTS.get(baseLabel) ?? []).flatMap(
    (variant) => describeProduct(`${baseLabel} ${variant}`, "un").kind ?? [],
  );
  const varieties = KIND_NAMES.filter(
    (name) => name.kind.broaderKind?.label === family,
  ).map((name) => name.kind.label);
  return uniq([kind, family, ...variants, ...varieties]);
}
