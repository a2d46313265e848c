import { uniqBy } from "es-toolkit";

import { singularizeWord } from "../search/word-similarity";
import { normalizeText } from "../text";
import { type Description, parseDescription } from "./parse-description";
import type { PrintedSize } from "./printed-size";
import type { ProductSummary } from "./product";
import type { Word } from "./read-words";
import { FLAVORS_BY_BRAND } from "./vocabulary/brands";
import type { VariantGroup } from "./vocabulary/descriptors";
import { isForeignWord, translateTerm } from "./vocabulary/foreign-words";
import { DEFAULT_VARIANTS, USUAL_VARIANTS_BY_KIND } from "./vocabulary/kinds";
import {
  getKindEntry,
  getPhraseKey,
  getTerms,
  type Kind,
  PHRASES_BY_SPELLING,
  type WordRole,
} from "./vocabulary/lexicon";

/** A manufacturer is a brand that a product has on record and that its name leaves out. */
export type TermRole = WordRole | "manufacturer";

export type Term = {
  /** The meaning: equal for synonyms and for an abbreviation and its word. */
  text: string;
  /** The letters as printed, when they differ; the vocabulary may have misread an abbreviation. */
  printedText: string;
  role: TermRole;
  group: VariantGroup | null;
};

/** What the matcher compares of a line or a product. */
export type MatchProfile = {
  terms: Term[];
  kind: Kind | null;
  isKindCertain: boolean;
  size: PrintedSize | null;
  /** True when the text has a brand of the vocabulary. */
  hasKnownBrand: boolean;
  barcode: string | null;
};

function listWordTerms({ text, meaning, role, group }: Word): Term[] {
  if (role === "connector") return [];
  const isSingleMeaning =
    role === "variant" ||
    role === "container" ||
    role === "optional" ||
    role === "number";
  const texts = isSingleMeaning
    ? [getTerms(meaning).join(" ")]
    : getTerms(meaning);
  return texts.filter(Boolean).map((termText) => ({
    text: termText,
    printedText: texts.length === 1 ? getPhraseKey(text) : termText,
    role,
    group: group ?? null,
  }));
}

function createTerms(text: string, role: TermRole): Term[] {
  return getTerms(text).map((termText) => ({
    text: termText,
    printedText: termText,
    role,
    group: null,
  }));
}

/** Translates only the words that the vocabulary lacks, so that brands such as "White Horse" stay recognisable. */
function parseTranslatedDescription(text: string): Description {
  const description = parseDescription(text);
  const foreignWords = description.words
    .filter((word) => word.role === "unknown" && isForeignWord(word.text))
    .map((word) => word.text);
  if (foreignWords.length === 0) return description;
  return parseDescription(
    text.replace(/\p{L}+/gu, (word) => {
      const normalizedWord = normalizeText(word);
      return foreignWords.includes(normalizedWord)
        ? translateTerm(singularizeWord(normalizedWord))
        : word;
    }),
  );
}

function hasKnownBrand({ words }: Description): boolean {
  return words.some(({ role }) => role === "brand");
}

/** A variant that most products of the kind have, or that the brand implies, is printed by some chains only. */
function demoteUsualVariants({ words, kind }: Description): Word[] {
  const usualVariants = [
    ...((kind && getKindEntry(USUAL_VARIANTS_BY_KIND, kind)) ?? []),
    ...words.flatMap(({ meaning }) => FLAVORS_BY_BRAND.get(meaning) ?? []),
  ];
  return words.map((word) =>
    word.role === "variant" && usualVariants.includes(word.meaning)
      ? { ...word, role: "optional" }
      : word,
  );
}

/** Adds the kind's terms, which are not printed when a brand implies the kind, and drops its default variant. */
function completeTerms(terms: Term[], kind: Kind | null): Term[] {
  const label = kind?.label ?? "";
  const [defaultVariant] = getTerms(DEFAULT_VARIANTS.get(label) ?? "");
  return uniqBy(
    [...terms, ...createTerms(label, "kind")],
    ({ text }) => text,
  ).filter(({ text }) => text !== defaultVariant);
}

export function createLineProfile(rawText: string): MatchProfile {
  const description = parseTranslatedDescription(rawText);
  const { kind, isKindCertain, size } = description;
  const terms = demoteUsualVariants(description).flatMap(listWordTerms);
  return {
    terms: completeTerms(terms, kind),
    kind,
    isKindCertain,
    size,
    hasKnownBrand: hasKnownBrand(description),
    barcode: null,
  };
}

/** Adds the recorded brand to the name's terms: as the brand when the name has none, and otherwise as the manufacturer. */
function addBrandTerms(nameTerms: Term[], brand: string): Term[] {
  const brandTexts = getTerms(brand);
  const terms = nameTerms.map((term): Term =>
    term.role === "unknown" && brandTexts.includes(term.text)
      ? { ...term, role: "brand" }
      : term,
  );
  const hasBrand = terms.some(({ role }) => role === "brand");
  return [...terms, ...createTerms(brand, hasBrand ? "manufacturer" : "brand")];
}

export function createProductProfile({
  canonicalName,
  brand,
  barcode,
}: ProductSummary): MatchProfile {
  const description = parseTranslatedDescription(canonicalName);
  const { isKindCertain, size } = description;
  const kind =
    description.kind ??
    PHRASES_BY_SPELLING.get(getPhraseKey(brand ?? ""))?.impliedKind ??
    null;
  const terms = addBrandTerms(
    demoteUsualVariants(description).flatMap(listWordTerms),
    brand ?? "",
  );
  return {
    terms: completeTerms(terms, kind),
    kind,
    isKindCertain,
    size,
    hasKnownBrand: hasKnownBrand(description),
    barcode,
  };
}
