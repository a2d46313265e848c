import { uniqBy } from "es-toolkit";

import { parseDescription } from "./parse-description";
import type { PrintedSize } from "./printed-size";
import type { ProductSummary } from "./product";
import type { Word } from "./read-words";
import type { VariantGroup } from "./vocabulary/descriptors";
import { DEFAULT_VARIANTS } from "./vocabulary/kinds";
import {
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
  size: PrintedSize | null;
};

function listWordTerms({ text, meaning, role, group }: Word): Term[] {
  if (role === "connector") return [];
  const isSingleMeaning =
    role === "variant" ||
    role === "container" ||
    role === "optional" ||
    role === "number";
  const texts = isSingleMeaning
    ? [getTerms(meaning).join("")]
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

/** The kind's words count even when only a brand implies them, and its default variant says nothing. */
function createProfile(
  terms: Term[],
  kind: Kind | null,
  size: PrintedSize | null,
): MatchProfile {
  const [defaultVariant] = getTerms(
    DEFAULT_VARIANTS.get(kind?.label ?? "") ?? "",
  );
  const allTerms = [...terms, ...createTerms(kind?.label ?? "", "kind")];
  return {
    terms: uniqBy(allTerms, ({ text }) => text).filter(
      ({ text }) => text !== defaultVariant,
    ),
    kind,
    size,
  };
}

export function createLineProfile(rawText: string): MatchProfile {
  const { words, kind, size } = parseDescription(rawText);
  return createProfile(words.flatMap(listWordTerms), kind, size);
}

/** Adds the recorded brand to the name's terms: as the brand when the name has none, and otherwise as the manufacturer. */
export function createProductProfile({
  canonicalName,
  brand,
}: ProductSummary): MatchProfile {
  const { words, kind, size } = parseDescription(canonicalName);
  const brandTexts = getTerms(brand ?? "");
  const nameTerms = words
    .flatMap(listWordTerms)
    .map((term): Term =>
      term.role === "unknown" && brandTexts.includes(term.text)
        ? { ...term, role: "brand" }
        : term,
    );
  const brandRole = nameTerms.some(({ role }) => role === "brand")
    ? "manufacturer"
    : "brand";
  const impliedKind = PHRASES_BY_SPELLING.get(
    getPhraseKey(brand ?? ""),
  )?.impliedKind;
  return createProfile(
    [...nameTerms, ...createTerms(brand ?? "", brandRole)],
    kind ?? impliedKind ?? null,
    size,
  );
}
