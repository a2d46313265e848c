import { normalizeText } from "../text";
import { repairMisreading } from "./repair-misreading";
import { PHRASE_EXPANSIONS } from "./vocabulary/abbreviations";
import { OMITTED_WORDS } from "./vocabulary/descriptors";

/** `text` is the normalised form of `printed`. */
export type Token = { printed: string; text: string };

/** A decimal number with its suffix, or a word with a percent sign or the slash of "C/", "S/" and "P/". */
const TOKEN_PATTERN = /\d+[.,]\d+\p{L}*%?|[\p{L}\d]+(?:%|(?<=\b[csp])\/)?/giu;

/** The position before the number in "TRADICIONAL200". */
const ATTACHED_NUMBER_PATTERN = /(?<=\p{L}{3})(?=\d{2}|\d$)/u;

/** "Leve 4, pague 3". */
const PROMOTION_PATTERN = /^lv?\d+pg?\d*$/;

function repairWord(printed: string): string {
  const text = normalizeText(printed);
  const repairedText = repairMisreading(text);
  return repairedText === text ? printed : repairedText;
}

/** Splits a description into words and numbers, repairs OCR errors and drops sale units. */
export function splitTokens(description: string): Token[] {
  const expandedText = PHRASE_EXPANSIONS.reduce(
    (text, [pattern, words]) => text.replace(pattern, words),
    description,
  );
  const printedWords =
    expandedText.replace(/['’`´]/g, "").match(TOKEN_PATTERN) ?? [];
  return printedWords
    .map(repairWord)
    .flatMap((printed) => printed.split(ATTACHED_NUMBER_PATTERN))
    .map((printed) => ({
      printed,
      text: normalizeText(printed) || printed.toLowerCase(),
    }))
    .filter(
      ({ text }) => !OMITTED_WORDS.has(text) && !PROMOTION_PATTERN.test(text),
    );
}
