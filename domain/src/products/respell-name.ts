import { deburr, upperFirst } from "es-toolkit";

import { collapseWhitespace, formatTitleWord } from "../spelling";
import { MAX_PRODUCT_NAME_LENGTH } from "./product";
import { WORD_SPELLINGS } from "./vocabulary/lexicon";

const WORD_PATTERN = /[\p{L}\d']+/gu;
const UNIT_PATTERN = /(?<=\d ?)(?:m?c?g|kg|m?l|[mc]m|un)(?![\p{L}\d])/giu;

/** "iPhone", "L'Oréal", or the "M's" of "M&M's". */
const DELIBERATE_CASE_PATTERN = /\p{Ll}.*\p{Lu}|\p{Lu}'.*\p{Ll}/u;

function respellWord(word: string): string {
  if (word.length === 1 || /^\d/.test(word)) return word;
  if (DELIBERATE_CASE_PATTERN.test(word)) return word;
  const spelling = formatTitleWord(word, WORD_SPELLINGS);
  const hasTypedAccent = deburr(word) !== word;
  const losesAccent = hasTypedAccent && deburr(spelling) === spelling;
  return losesAccent ? upperFirst(word.toLowerCase()) : spelling;
}

function respellUnit(unit: string): string {
  return /^l$/i.test(unit) ? "L" : unit.toLowerCase();
}

/**
 * Gives a typed name the case and accents of a name that was read from a receipt. Unlike `formatProductName`, it
 * expands, removes and moves no word, because the user chose them.
 */
export function respellProductName(name: string): string {
  return upperFirst(
    collapseWhitespace(name)
      .replace(WORD_PATTERN, respellWord)
      .replace(UNIT_PATTERN, respellUnit),
  ).slice(0, MAX_PRODUCT_NAME_LENGTH);
}
