import { sortBy, uniq, upperFirst } from "es-toolkit";

import {
  agreeWithKind,
  type Description,
  parseDescription,
} from "./parse-description";
import { formatPrintedSize, getTotalSize } from "./printed-size";
import type { ProductCategory, ProductSummary, SaleUnit } from "./product";
import { VARIANT_GROUPS } from "./vocabulary/descriptors";
import { DEFAULT_VARIANTS } from "./vocabulary/kinds";

const MAX_NAME_LENGTH = 120;
const FALLBACK_NAME = "Produto";
const GROUP_ORDER = Object.keys(VARIANT_GROUPS);

export type ProductAttributes = Pick<
  ProductSummary,
  "brand" | "category" | "size" | "kind"
>;

/** Writes a printed description as a shopper would. It adds no word that was not printed, in full or abbreviated. */
export function formatProductName(rawText: string): string {
  const { words, kind, size } = parseDescription(rawText);
  const labels = words.map((word) =>
    word.isAbbreviated ? agreeWithKind(word, kind) : word.label,
  );
  const endIndex = words.findLastIndex(({ role }) => role !== "connector") + 1;
  const sizeText = size ? ` ${formatPrintedSize(size)}` : "";
  const name = upperFirst(labels.slice(0, endIndex).join(" ")) || FALLBACK_NAME;
  return name.slice(0, MAX_NAME_LENGTH - sizeText.length).trim() + sizeText;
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
  const variants = uniq(
    variantWords.map((word) =>
      agreeWithKind({ ...word, label: word.meaning }, kind),
    ),
  );
  const defaultVariant =
    variants.length === 0 ? DEFAULT_VARIANTS.get(kind.label) : undefined;
  return [kind.label, ...(defaultVariant ? [defaultVariant] : variants)].join(
    " ",
  );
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
