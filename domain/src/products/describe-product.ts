import { sortBy, uniq } from "es-toolkit";

import { type Description, parseDescription } from "./parse-description";
import { getTotalSize } from "./printed-size";
import type { ProductCategory, ProductSummary, SaleUnit } from "./product";
import type { Word } from "./read-words";
import { FLAVORS_BY_BRAND } from "./vocabulary/brands";
import { VARIANT_GROUPS } from "./vocabulary/descriptors";
import { DEFAULT_VARIANTS } from "./vocabulary/kinds";
import { inflectForKind, type Kind } from "./vocabulary/lexicon";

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

/** The kind with its variants in a fixed order, so that only interchangeable products share it. Medicines have none. */
function formatKind({
  words,
  kind,
  isKindCertain,
}: Description): string | null {
  if (!kind || !isKindCertain || kind.category === "pharmacy") return null;
  const variantWords = sortBy(
    words.filter(({ role }) => role === "variant"),
    [({ group }) => GROUP_ORDER.indexOf(group ?? ""), "meaning"],
  );
  const variants = variantWords.map((word) =>
    inflectForKind(word.meaning, word, kind),
  );
  return uniq([
    kind.label,
    ...listImpliedVariants(words, kind),
    ...variants,
  ]).join(" ");
}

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
