import { uniqBy } from "es-toolkit";

import { parseDescription } from "./parse-description";
import type { PrintedSize } from "./printed-size";
import type { ProductSummary } from "./product";
import type { Word } from "./read-words";
import type { VariantGroup } from "./vocabulary/descriptors";
import {
  getPhraseKey,
  getTerms,
  type Kind,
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

export function createLineProfile(rawText: string): MatchProfile {
  const { words, kind, size } = parseDescription(rawText);
  const terms = [
    ...words.flatMap(listWordTerms),
    ...createTerms(kind?.label ?? "", "kind"),
  ];
  return { terms: uniqBy(terms, ({ text }) => text), kind, size };
}

export function createProductProfile({
  canonicalName,
  brand,
  size,
}: ProductSummary): MatchProfile {
  const profile = createLineProfile(canonicalName);
  const hasBrandInName = profile.terms.some(({ role }) => role === "brand");
  const brandTerms = createTerms(
    brand ?? "",
    hasBrandInName ? "manufacturer" : "brand",
  );
  return {
    terms: uniqBy([...profile.terms, ...brandTerms], ({ text }) => text),
    kind: profile.kind,
    size: profile.size ?? (size && { item: size, packCount: 1 }),
  };
}
