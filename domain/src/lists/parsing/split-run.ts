import { range } from "es-toolkit";

import { UNFLAVORED_KINDS } from "../../products/vocabulary/kinds";
import {
  getTerms,
  PHRASES_BY_ABBREVIATION,
} from "../../products/vocabulary/lexicon";
import { normalizeText } from "../../text";
import { getKindFamily } from "../item-kind";
import { parseEntry, type WrittenEntry } from "./parse-entry";
import { isWholeName } from "./read-kind";
import { splitMoney } from "./written-money";

/** A count, a measure and a name of three words: "2 pacotes de creme de leite". */
const MAX_ITEM_WORD_COUNT = 6;
/** Each word is parsed several times, so a longer run stays free text. */
const MAX_RUN_WORD_COUNT = 100;
/** Nobody writes two flavours after a name without "e", so three names in a row are three items. */
const MIN_CERTAIN_RUN_LENGTH = 3;

/** True when `words` neither begin nor end with a preposition, which would tie them to their neighbours. */
function isSelfContained(words: string[]): boolean {
  return [words[0], words.at(-1)].every(
    (word) => getTerms(word ?? "").length > 0,
  );
}

/** Returns the longest item at the start of `words` that is a whole name, with or without a quantity before it. */
function findLeadingEntry(words: string[]): WrittenEntry | undefined {
  return range(Math.min(words.length, MAX_ITEM_WORD_COUNT), 0, -1)
    .map((wordCount) => words.slice(0, wordCount))
    .filter(isSelfContained)
    .map((leadingWords) => parseEntry(leadingWords.join(" ")))
    .find(
      ({ kind, name, text }) =>
        kind &&
        isWholeName(name) &&
        splitMoney(text).remainder.endsWith(name) &&
        !text.includes("("),
    );
}

/** "Suco laranja" and "1 pizza 4 queijos" are one item, because the second name may be a flavour of the first. "Arroz feijão" is two. */
function areSeparateItems([first, second]: WrittenEntry[]): boolean {
  if (!first?.kind || !second?.kind) return false;
  const { baseKind, category } = first.kind;
  const hasNoFlavors = UNFLAVORED_KINDS.has(baseKind) || category === "produce";
  const hasTwoCounts =
    first.count !== null &&
    second.count !== null &&
    !PHRASES_BY_ABBREVIATION.has(normalizeText(second.text));
  return (
    hasTwoCounts ||
    (hasNoFlavors &&
      getKindFamily(baseKind) !== getKindFamily(second.kind.baseKind))
  );
}

/** Splits items that only spaces separate, as dictation writes them: "arroz feijão 2 leites". */
export function splitRun(entry: WrittenEntry): WrittenEntry[] {
  let words = entry.text.split(" ");
  if (
    words.length === 1 ||
    words.length > MAX_RUN_WORD_COUNT ||
    isWholeName(entry.name)
  )
    return [entry];
  const entries: WrittenEntry[] = [];
  while (words.length > 0) {
    const leadingEntry = findLeadingEntry(words);
    if (!leadingEntry) return [entry];
    entries.push(leadingEntry);
    words = words.slice(leadingEntry.text.split(" ").length);
  }
  return entries.length >= MIN_CERTAIN_RUN_LENGTH || areSeparateItems(entries)
    ? entries
    : [entry];
}
