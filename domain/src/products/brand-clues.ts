import { groupBy, uniq } from "es-toolkit";

import { getMisreadingCost } from "./misreading-cost";
import type { Word } from "./read-words";
import { KNOWN_WORDS } from "./repair-misreading";
import {
  getPhraseKey,
  type Kind,
  KINDS_BY_BRAND,
  PHRASES_BY_SPELLING,
} from "./vocabulary/lexicon";

const MIN_TRUNCATED_BRAND_LENGTH = 4;
const MIN_MISREAD_BRAND_LENGTH = 6;

const BRANDS_BY_INITIAL = groupBy(
  [...KINDS_BY_BRAND.keys()].map((label) => ({
    label,
    key: getPhraseKey(label),
  })),
  ({ key }) => key.charAt(0),
);

/** Returns the brand that `word` is, or the brands that it may be, truncated or misread. */
export function listBrands({
  role,
  label,
  text,
  isAbbreviated,
}: Word): string[] {
  if (role === "brand") return [label];
  const isUnknown =
    role === "unknown" && !isAbbreviated && !KNOWN_WORDS.has(text);
  if (!isUnknown || text.length < MIN_TRUNCATED_BRAND_LENGTH) return [];
  const isMisread = (key: string) =>
    text.length >= MIN_MISREAD_BRAND_LENGTH &&
    (getMisreadingCost(text, key) ?? Infinity) <= 1;
  return (BRANDS_BY_INITIAL[text.charAt(0)] ?? [])
    .filter(({ key }) => key.startsWith(text) || isMisread(key))
    .map((brand) => brand.label);
}

/** Returns the kind of the one brand that `word` is a long truncation or a misreading of: "DORITON". */
export function guessImpliedKind(word: Word): Kind | undefined {
  const [brand = "", ...otherBrands] =
    word.text.length >= MIN_MISREAD_BRAND_LENGTH ? listBrands(word) : [];
  return otherBrands.length === 0
    ? PHRASES_BY_SPELLING.get(getPhraseKey(brand))?.impliedKind
    : undefined;
}

/** Returns the kinds that the brands among `words` make. An uncertain brand counts only where none is printed in full. */
export function listBrandKinds(words: Word[]): Kind[] {
  const brandWords = words.filter(({ role }) => role === "brand");
  return uniq(
    (brandWords.length > 0 ? brandWords : words.slice(1))
      .flatMap(listBrands)
      .flatMap((brand) => KINDS_BY_BRAND.get(brand) ?? []),
  );
}

/** True when `kind`, or its broader kind, is one of `kinds`. */
export function includesKind(kinds: Kind[], kind: Kind): boolean {
  return kinds.some((other) => other === kind || other === kind.broaderKind);
}
