import { cleanText, normalizeText } from "../../text";
import {
  ITEM_SECTION_WORDS,
  SECTION_WORDS,
  TALK_WORDS,
} from "../vocabulary/heading-words";

/** A row without its marks. `text` keeps its emoji, which only free text needs. */
export type Row = { text: string; isChecked: boolean };

/** "[12/11/26, 09:15] Mãe: " and "12/11/2026 09:15 - Mãe: ", as WhatsApp copies and exports messages. */
const CHAT_PREFIX_PATTERN =
  /^(?:\[[\d/:., APM]{9,25}\]|\d\d?\/\d\d?\/\d+,? \d\d?:\d\d -) [^:]{1,40}: ?/;
const BULLET_PATTERN =
  /^(?:(?:[-–—+•·◦‣⁃▪▫●○■□►▸➤→>☐☑☒✓✔✅❌⬜]\uFE0F?|\d\uFE0F?\u20E3|\*(?![^*]*\*)|\*(?= )|[[(] ?[xv]? ?[\])]) ?)+/iu;
const CHECKED_PATTERN = /^[^\p{L}\d]*(?:[[(] ?x ?[\])]|☒|~[^~]+~)/iu;
/** "1.", "1)", "a)", "1º", and a number that another quantity follows: "3 500 g de tomate". */
const ORDINAL_PATTERN =
  /^(?:\d{1,3}[º°]? ?(?:\.(?!\d)|\))|[a-z]\)|\d{1,3}[º°]|\d{1,3} (?=[\d.,]+ ?\p{L}+ de )) ?-? ?/iu;
const LEADING_NUMBER_PATTERN = /^(\d{1,3}) ?([-–—] ?(?=\D)| (?=\p{L}))/u;
const PRICE_PATTERN =
  /R\$ ?\d[\d.,]*|\d[\d.,]* reais|(?<=\p{L}) \d+,\d\d(?=$|[,;] )/giu;
const TRAILING_MARK_PATTERN = /(?:[ .]ok|[ .;,!✓✔✅\uFE0F-])+$/iu;
/** Fewer rows that count 1, 2, 3 may well be quantities. */
const MIN_UNMARKED_NUMBERING_LENGTH = 4;

export function isSmallTalk(text: string): boolean {
  const words = normalizeText(text).split(" ");
  return words.every((word) => TALK_WORDS.has(word));
}

function isSectionName(words: string[]): boolean {
  const sectionWords = words.filter((word) => !TALK_WORDS.has(word));
  return (
    sectionWords.every((word) => SECTION_WORDS.has(word)) &&
    (sectionWords.length === 0 ||
      sectionWords.some((word) => !ITEM_SECTION_WORDS.has(word)))
  );
}

/** Returns whether `text` only names a list or a part of one, or is small talk. */
export function isHeadingText(text: string): boolean {
  const words = normalizeText(text)
    .split(" ")
    .filter((word) => /[a-z]/.test(word));
  return (
    words.length > 0 &&
    (/^list(a|inha)$/.test(words[0] ?? "") || isSectionName(words))
  );
}

/** A bullet makes an item of a section's name: "- frutas" is something to buy. */
function isHeading(line: string, text: string): boolean {
  if (/^#|^[=_-]{2,}.*[=_-]{2,}$/.test(line) || text.endsWith(":")) return true;
  if (!/[\p{L}\p{Extended_Pictographic}]/u.test(text)) return true;
  return !BULLET_PATTERN.test(line) && isHeadingText(text);
}

function cleanLine(rawLine: string): Row[] {
  const line = cleanText(rawLine.replaceAll("|", " ")).replace(
    CHAT_PREFIX_PATTERN,
    "",
  );
  const text = line
    .replace(BULLET_PATTERN, "")
    .replace(/[*_~]+/g, " ")
    .trim()
    .replace(ORDINAL_PATTERN, "")
    .replace(BULLET_PATTERN, "")
    .replace(PRICE_PATTERN, "")
    .replace(TRAILING_MARK_PATTERN, "")
    .replace(/ +/g, " ")
    .trim();
  return isHeading(line, text)
    ? []
    : [{ text, isChecked: CHECKED_PATTERN.test(line) }];
}

/** "1 - café, 2 - leite" numbers the rows, and "2 - café, 2 - leite" gives quantities. */
function hasRowNumbers(rows: Row[]): boolean {
  const matches = rows.flatMap(({ text }) => {
    const match = LEADING_NUMBER_PATTERN.exec(text);
    return match
      ? [{ number: Number(match[1]), hasDash: match[2] !== " " }]
      : [];
  });
  if (matches.every(({ hasDash }) => hasDash))
    return matches.every(
      ({ number }, index) => number > (matches[index - 1]?.number ?? 0),
    );
  return (
    matches.length >= MIN_UNMARKED_NUMBERING_LENGTH &&
    matches.every(({ number }, index) => number === index + 1)
  );
}

/** Returns the rows of `text` that hold items, without bullets, check boxes, row numbers and prices. */
export function cleanRows(text: string): Row[] {
  const rows = text.split(/[\r\n\u2028\u2029]+/).flatMap(cleanLine);
  const replacement = hasRowNumbers(rows) ? "" : "$1 ";
  return rows.map((row) => ({
    ...row,
    text: row.text.replace(LEADING_NUMBER_PATTERN, replacement),
  }));
}
