import { memoize, sortBy, uniq } from "es-toolkit";

import { type Description, parseDescription } from "./parse-description";
import { getTotalSize } from "./printed-size";
import type { ProductCategory, ProductSummary, SaleUnit } from "./product";
import { readWords, type Word } from "./read-words";
import { FLAVORS_BY_BRAND } from "./vocabulary/brands";
import { VARIANT_GROUPS } from "./vocabulary/descriptors";
import { DEFAULT_VARIANTS, USUAL_VARIANTS_BY_KIND } from "./vocabulary/kinds";
import {
  getKindByLabel,
  getKindEntry,
  inflectForKind,
  type Kind,
} from "./vocabulary/lexicon";

const GROUP_ORDER = Object.keys(VARIANT_GROUPS);

type ProductAttributes = Pick<
  ProductSummary,
  "brand" | "category" | "size" | "kind"
>;

/** Returns the variant that a description implies: rice is white, and Pepsi is cola. */
function listImpliedVariants(words: Word[], kind: Kind): string[] {
  const hasFlavor = words.some(({ group }) => group === "flavor");
  const brandFlavors = hasFlavor
    ? []
    : words.flatMap(({ meaning }) => FLAVORS_BY_BRAND.get(meaning) ?? []);
  const defaultVariant = words.some(({ role }) => role === "variant")
    ? undefined
    : DEFAULT_VARIANTS.get(kind.label);
  return defaultVariant ? [defaultVariant] : brandFlavors;
}

/** A variety that nearly all loose goods of a kind have makes no other product: a white onion is an onion. */
function isVariantOf(kind: Kind, { role, meaning }: Word): boolean {
  const isUsual = getKindEntry(USUAL_VARIANTS_BY_KIND, kind)?.includes(meaning);
  return role === "variant" && !(kind.isLoose && isUsual);
}

/** Returns the variants in a fixed order, so that only interchangeable products share them. */
function listVariants(words: Word[], kind: Kind): string[] {
  const variantWords = sortBy(
    words.filter((word) => isVariantOf(kind, word)),
    [({ group }) => GROUP_ORDER.indexOf(group ?? ""), "meaning"],
  );
  return uniq([
    ...listImpliedVariants(words, kind),
    ...variantWords.map((word) => inflectForKind(word.meaning, word, kind)),
  ]).filter((variant) => variant !== kind.label);
}

/** Medicines have no kind, because one never replaces another. */
function getBaseKind({ kind, isKindCertain }: Description): Kind | null {
  return isKindCertain && kind?.category !== "pharmacy" ? kind : null;
}

/** Returns the kind with its variants, as products store it. */
export function formatKind(description: Description): string | null {
  const kind = getBaseKind(description);
  return (
    kind && [kind.label, ...listVariants(description.words, kind)].join(" ")
  );
}

/** Returns what a text names, without variants or defaults, or null when that is in doubt. */
export function findBaseKind(text: string): Kind | null {
  return getBaseKind(parseDescription(text));
}

/** Returns the longest label that a stored kind begins with. */
export const getStoredBaseKind = memoize((kind: string): Kind | null => {
  const words = kind.split(" ");
  const [baseKind = null] = words.flatMap(
    (_word, index) =>
      getKindByLabel(words.slice(0, words.length - index).join(" ")) ?? [],
  );
  return baseKind;
});

type KindParts = { baseKind: Kind; variants: string[] };

/** Splits a stored kind, such as "Leite Integral Zero Lactose". */
export const splitKind = memoize((kind: string): KindParts | null => {
  const baseKind = getStoredBaseKind(kind);
  if (!baseKind) return null;
  const words = readWords(kind.slice(baseKind.label.length));
  return {
    baseKind,
    variants: words.length > 0 ? listVariants(words, baseKind) : [],
  };
});

/** Derives what the catalogue stores about a product from its name. Goods sold by weight or volume have no pack size. */
export function describeProduct(
  name: string,
  unit: SaleUnit,
): ProductAttributes {
  const description = parseDescription(name);
  return {
    brand:
      description.words.find(({ role }) => role === "brand")?.label ?? null,
    category: description.kind?.category ?? "other",
    size:
      unit === "un" && description.size ? getTotalSize(description.size) : null,
    kind: formatKind(description),
  };
}

export function guessCategory(text: string): ProductCategory {
  return parseDescription(text).kind?.category ?? "other";
}
