import { groupBy, uniq } from "es-toolkit";

import { STOP_WORDS } from "../../search/filter-by-query";
import { singularizeWord } from "../../search/word-similarity";
import { indexSpellings } from "../../spelling";
import { normalizeText } from "../../text";
import type { ProductCategory } from "../product";
import { ABBREVIATIONS } from "./abbreviations";
import { BRANDS_BY_KIND, BRANDS_BY_KINDS, OTHER_BRANDS } from "./brands";
import {
  ACCENTED_WORDS,
  CONTAINER_WORDS,
  GRADE_WORDS,
  OPTIONAL_WORDS,
  PLAIN_WORDS,
  UNACCENTED_WORDS,
  VARIANT_GROUPS,
  type VariantGroup,
} from "./descriptors";
import {
  IS_LOOSE_BY_KIND,
  KINDS_BY_CATEGORY,
  KINDS_BY_VARIANT,
  LOOSE_CATEGORIES,
} from "./kinds";

/** What a word contributes to a product's identity. An unknown word is most often a brand or a product line. */
export type WordRole =
  | "kind"
  | "brand"
  | "variant"
  | "container"
  | "optional"
  | "connector"
  | "number"
  | "unknown";

export type Kind = {
  label: string;
  category: ProductCategory;
  /** The kind that includes this one: "Banana" for "Banana Prata", "Carne" for "Picanha", none for "Leite Condensado". */
  broaderKind: Kind | null;
  /** True for goods that are usually sold by weight or by the piece, without a brand. */
  isLoose: boolean;
};

/** One of the names of a kind. */
export type KindName = { kind: Kind; terms: string[] };

/** A word, or several that are read as one. */
export type Phrase = {
  label: string;
  /** The first spelling with this meaning, in the masculine. */
  meaning: string;
  role: WordRole;
  group?: VariantGroup;
  hasFeminineForm?: boolean;
  impliedKind?: Kind;
};

const FEMININE_NOUN_PATTERN =
  /^(?!(?:Lava|Limpa|Lustra|Passa|Tira)-)(\S+[aã]|Alface|Carne|Couve|Maionese)(?!\p{L})/u;

/** Returns the singular, unaccented words of `text` that carry meaning. */
export function getTerms(text: string): string[] {
  return normalizeText(text.replaceAll("'", ""))
    .split(" ")
    .filter((word) => word !== "" && !STOP_WORDS.has(word))
    .map(singularizeWord);
}

export function getPhraseKey(text: string): string {
  return normalizeText(text).replaceAll(" ", "");
}

export function toFeminine(adjective: string): string {
  return adjective.replace(/o(?=s?$)/, "a");
}

/** Makes an adjective agree in gender with the kind that it describes. */
export function inflectForKind(
  adjective: string,
  { hasFeminineForm }: Phrase,
  kind: Kind,
): string {
  return hasFeminineForm && FEMININE_NOUN_PATTERN.test(kind.label)
    ? toFeminine(adjective)
    : adjective;
}

function splitEntries(text: string): string[] {
  return text.split(",").map((entry) => entry.trim());
}

/** A name's last word is never a preposition, although "Pará" spells like one. */
function getNameTerms(name: string): string[] {
  const lastWord = normalizeText(name).split(" ").at(-1) ?? "";
  return [...getTerms(name), ...(STOP_WORDS.has(lastWord) ? [lastWord] : [])];
}

function parseKindNames(
  entry: string,
  category: ProductCategory,
  broaderKind: Kind | null,
): KindName[] {
  const [namesText = "", narrowerText] = entry.split(/[()]/);
  const names = namesText.trim().split("|");
  const [label = ""] = names;
  const isLoose =
    IS_LOOSE_BY_KIND.get(label) ?? LOOSE_CATEGORIES.includes(category);
  const kind = { label, category, broaderKind, isLoose };
  return [
    ...names.map((name) => ({ kind, terms: getNameTerms(name) })),
    ...(narrowerText?.split(";") ?? []).flatMap((narrowerEntry) =>
      parseKindNames(narrowerEntry, category, kind),
    ),
  ];
}

export const KIND_NAMES: KindName[] = Object.entries(KINDS_BY_CATEGORY).flatMap(
  ([category, text]) =>
    splitEntries(text).flatMap((entry) =>
      parseKindNames(entry, category as ProductCategory, null),
    ),
);

const KINDS_BY_LABEL = new Map(
  KIND_NAMES.map(({ kind }) => [kind.label, kind]),
);

export function getKindByLabel(label: string): Kind | null {
  return KINDS_BY_LABEL.get(label) ?? null;
}

export function requireKind(label: string): Kind {
  const kind = getKindByLabel(label);
  if (!kind) throw new Error(`KINDS_BY_CATEGORY has no kind "${label}"`);
  return kind;
}

/** Returns a kind's entry in a table by label, or else that of its broader kind. */
export function getKindEntry<Entry>(
  entriesByLabel: Map<string, Entry>,
  { label, broaderKind }: Kind,
): Entry | undefined {
  return (
    entriesByLabel.get(label) ?? entriesByLabel.get(broaderKind?.label ?? "")
  );
}

type PhraseEntry = {
  phrase: Phrase;
  spellings: string[];
  abbreviations: string[];
};

function parsePhrases(
  text: string,
  fields: Pick<Phrase, "role" | "group" | "impliedKind">,
): PhraseEntry[] {
  return splitEntries(text).flatMap((entry) => {
    const meaning = entry.replace(/(\/a|[=|]).*/, "");
    return entry.split("=").map((synonym) => {
      const [spelling = "", ...abbreviations] = synonym.split("|");
      const label = spelling.replace("/a", "");
      const hasFeminineForm = label !== spelling;
      const impliedKindLabel = KINDS_BY_VARIANT.get(label);
      return {
        phrase: {
          ...fields,
          label,
          meaning,
          hasFeminineForm,
          ...(impliedKindLabel && {
            impliedKind: requireKind(impliedKindLabel),
          }),
        },
        spellings: hasFeminineForm ? [label, toFeminine(label)] : [label],
        abbreviations,
      };
    });
  });
}

const BRAND_GROUPS = Object.entries(BRANDS_BY_KINDS).map(([labels, text]) => ({
  kinds: splitEntries(labels).map(requireKind),
  entries: parsePhrases(text, { role: "brand" }),
}));

const IMPLYING_BRAND_GROUPS = Object.entries(BRANDS_BY_KIND).map(
  ([label, text]) => ({
    kinds: [requireKind(label)],
    entries: parsePhrases(text, {
      role: "brand",
      impliedKind: requireKind(label),
    }),
  }),
);

/** The kinds that each brand makes, by its label. */
export const KINDS_BY_BRAND = new Map(
  Object.entries(
    groupBy(
      [...BRAND_GROUPS, ...IMPLYING_BRAND_GROUPS].flatMap(
        ({ kinds, entries }) =>
          entries.map(({ phrase }) => ({ brand: phrase.label, kinds })),
      ),
      ({ brand }) => brand,
    ),
  ).map(([brand, groups]) => [
    brand,
    uniq(groups.flatMap(({ kinds }) => kinds)),
  ]),
);

/** Of two entries with one spelling, the later counts. */
const PHRASE_ENTRIES = [
  ...parsePhrases(PLAIN_WORDS, { role: "unknown" }),
  ...parsePhrases(OPTIONAL_WORDS, { role: "optional" }),
  ...parsePhrases(GRADE_WORDS, { role: "optional", group: "grade" }),
  ...parsePhrases(CONTAINER_WORDS, { role: "container" }),
  ...Object.entries(VARIANT_GROUPS).flatMap(([group, text]) =>
    parsePhrases(text, { role: "variant", group: group as VariantGroup }),
  ),
  ...parsePhrases(OTHER_BRANDS, { role: "brand" }),
  ...[...BRAND_GROUPS, ...IMPLYING_BRAND_GROUPS].flatMap(
    ({ entries }) => entries,
  ),
];

/** Phrases by their letters without spaces, so that "RED BULL" and "REDBULL" are one. */
export const PHRASES_BY_SPELLING = new Map(
  PHRASE_ENTRIES.flatMap(({ phrase, spellings }) =>
    spellings.map((spelling) => [getPhraseKey(spelling), phrase] as const),
  ),
);

/** Phrases by their abbreviations, whose spaces count: "s g" is "Sem Gás", and "sg" is nothing. */
export const PHRASES_BY_ABBREVIATION = new Map(
  PHRASE_ENTRIES.flatMap(({ phrase, abbreviations }) =>
    abbreviations.map((abbreviation) => [abbreviation, phrase] as const),
  ),
);

/** The words of kinds that an abbreviation can stand for, likeliest first. */
export const KIND_WORD_READINGS = new Map(
  ABBREVIATIONS.trim()
    .split(/\s+/)
    .map((entry) => {
      const [abbreviation = "", readings = ""] = entry.split("=");
      return [abbreviation, readings.split("/").map(singularizeWord)];
    }),
);

/** The accented spelling of each word in a kind's label. */
export const KIND_WORD_SPELLINGS = new Map(
  KIND_NAMES.flatMap(({ kind }) => kind.label.split(/[ -]/)).map((word) => [
    normalizeText(word),
    word,
  ]),
);

/** The words that begin a kind's label. */
export const KIND_NOUNS = new Set(
  [...KINDS_BY_LABEL.keys()].flatMap((label) => getTerms(label).slice(0, 1)),
);

/** The spelling of each word of the vocabulary, by its normalised form. */
export const WORD_SPELLINGS = new Map([
  ...indexSpellings(
    PHRASE_ENTRIES.flatMap(({ spellings }) => spellings)
      .flatMap((spelling) => spelling.split(/[ -]/))
      .filter((word) => /^\p{Lu}\p{L}{2,}$/u.test(word))
      .join(" "),
  ),
  ...indexSpellings(ACCENTED_WORDS),
  ...KIND_WORD_SPELLINGS,
  ...indexSpellings(UNACCENTED_WORDS),
]);
