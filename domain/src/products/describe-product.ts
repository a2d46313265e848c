import { sortBy, uniq, upperFirst } from "es-toolkit";

import { type Description, parseDescription } from "./parse-description";
import { formatPrintedSize, getTotalSize } from "./printed-size";
import type { ProductCategory, ProductSummary, SaleUnit } from "./product";
import type { Word } from "./read-words";
import { FLAVORS_BY_BRAND } from "./vocabulary/brands";
import { VARIANT_GROUPS } from "./vocabulary/descriptors";
import { DEFAULT_VARIANTS } from "./vocabulary/kinds";
import { type Kind, toFeminine } from "./vocabulary/lexicon";

const MAX_NAME_LENGTH = 120;
const FALLBACK_NAME = "Produto";
const GROUP_ORDER = Object.keys(VARIANT_GROUPS);
const FEMININE_NOUN_PATTERN =
  /^(\S+[aã]|Alface|Carne|Couve|Maionese)(?!\p{L})/u;

type ProductAttributes = Pick<
  ProductSummary,
  "brand" | "category" | "size" | "kind"
>;

function agreeWithKind(
  label: string,
  { hasFeminineForm }: Word,
  kind: Kind,
): string {
  return hasFeminineForm && FEMININE_NOUN_PATTERN.test(kind.label)
    ? toFeminine(label)
    : label;
}

/** Outside groceries an abbreviation may mean anything, so it is spelled out only beside a known kind. */
function formatWord(word: Word, kind: Kind | null): string {
  if (!word.isAbbreviated) return word.label;
  return kind ? agreeWithKind(word.label, word, kind) : word.printed;
}

/** Writes a printed description as a shopper would. It never completes a brand. */
export function formatProductName(rawText: string): string {
  const { words, kind, size } = parseDescription(rawText);
  const wordCount = words.findLastIndex(({ role }) => role !== "connector") + 1;
  const labels = words
    .slice(0, wordCount)
    .map((word) => formatWord(word, kind));
  const name = upperFirst(labels.join(" ")) || FALLBACK_NAME;
  const sizeText = size ? ` ${formatPrintedSize(size)}` : "";
  return name.slice(0, MAX_NAME_LENGTH - sizeText.length).trim() + sizeText;
}

/** The variant that a description leaves unsaid: rice is white, and Pepsi is cola. */
function listUnsaidVariants(words: Word[], kind: Kind): string[] {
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
    agreeWithKind(word.meaning, word, kind),
  );
  return uniq([
    kind.label,
    ...listUnsaidVariants(words, kind),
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
