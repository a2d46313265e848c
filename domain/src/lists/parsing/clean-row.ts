import { cleanText } from "../../text";
import { isSectionName, isTitle } from "./headings";
import { CURRENCY_WORD, splitMoney } from "./written-money";

/** A row without its marks. `text` keeps its emoji, which only free text needs. */
type CleanRow = { text: string; isChecked: boolean };

/** `boundary` is a blank line, a rule or a title, and `section` an aisle's name that has no heading's mark. */
type Line = CleanRow & {
  role: "boundary" | "heading" | "section" | "item";
  hasBullet: boolean;
  isEmphasized: boolean;
};

/** "[12/11/26, 09:15] Mãe: " and "12/11/2026 09:15 - Mãe: ", as WhatsApp copies and exports messages. */
const CHAT_PREFIX_PATTERN =
  /^(?:\[[\d/:., APM]{9,25}\]|\d\d?\/\d\d?\/\d+,? \d\d?:\d\d -) [^:]{1,40}: ?/;
const BULLET_PATTERN =
  /^(?:(?:[-–—+•·◦‣⁃▪▫●○■□►▸➤→>☐☑☒✓✔✅❌⬜]\uFE0F?|\d\uFE0F?\u20E3|\*(?![^*]*\*)|\*(?= )|[[(] ?[xv]? ?[\])]) ?)+/iu;
const CHECKED_PATTERN = /^[^\p{L}\d]*(?:[[(] ?x ?[\])]|☒|~[^~]+~)/iu;
/** "1.", "1)", "a)", "1º", and a number that another quantity follows: "3 500 g de tomate". */
const ORDINAL_PATTERN =
  /^(?:\d{1,3}[º°]? ?(?:\.(?!\d)|\))|[a-z]\)|\d{1,3}[º°]|\d{1,3} (?=[\d.,]+ ?\p{L}+ de )) ?-? ?/iu;
const LEADING_NUMBER_PATTERN = new RegExp(
  String.raw`^(\d{1,3}) ?([-–—] ?(?=\D)| (?!${CURRENCY_WORD})(?=\p{L}))`,
  "iu",
);
const TRAILING_MARK_PATTERN = /(?:[ .]ok|[ .:;,!✓✔✅\uFE0F-])+$/iu;
/** Fewer rows that count 1, 2, 3 may well be quantities. */
const MIN_UNMARKED_NUMBERING_LENGTH = 4;

/** The bars of a table's row only separate its cells, and others separate items. */
function replaceBars(line: string): string {
  return line.startsWith("|")
    ? line.replaceAll("|", " ")
    : line.replace(/ ?\| ?(?=\p{L}{3})/gu, ", ").replaceAll("|", " ");
}

function getRole(line: string, text: string, hasColon: boolean): Line["role"] {
  const isBlank = !/[\p{L}\p{Extended_Pictographic}]/u.test(text);
  const hasBullet = BULLET_PATTERN.test(line);
  if (isBlank || (!hasBullet && isTitle(text))) return "boundary";
  if (hasColon || /^#|^[=_-]{2,}.*[=_-]{2,}$/.test(line)) return "heading";
  return !hasBullet && isSectionName(text) ? "section" : "item";
}

function readLine(rawLine: string): Line {
  const line = cleanText(replaceBars(rawLine.trim())).replace(
    CHAT_PREFIX_PATTERN,
    "",
  );
  const content = line
    .replace(BULLET_PATTERN, "")
    .replace(/[*_~]+/g, " ")
    .trim()
    .replace(ORDINAL_PATTERN, "")
    .replace(BULLET_PATTERN, "");
  const text = content
    .replace(/\( ?\)/g, "")
    .replace(TRAILING_MARK_PATTERN, "")
    .replace(/ +/g, " ")
    .trim();
  return {
    text,
    isChecked: CHECKED_PATTERN.test(line),
    role: getRole(line, splitMoney(text).remainder, /:[ .-]*$/.test(content)),
    hasBullet: BULLET_PATTERN.test(line),
    isEmphasized: /^[*_]/.test(line) || !/\p{Ll}/u.test(line),
  };
}

/** Aisles are headings when the layout sets one of them off. Otherwise "frutas" and "verduras" are things to buy. */
function hasSectionHeadings(lines: Line[]): boolean {
  return lines.some(({ role, isEmphasized }, index) => {
    const previous = lines[index - 1];
    const next = lines[index + 1];
    const isSetOff =
      !previous ||
      previous.role === "boundary" ||
      next?.hasBullet === true ||
      (isEmphasized && next?.isEmphasized === false);
    return role === "section" && isSetOff;
  });
}

/** "1 - café, 2 - leite" numbers the rows, and "2 - café, 2 - leite" gives quantities. */
function hasRowNumbers(rows: CleanRow[]): boolean {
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

/** Returns the rows of `text` that hold items, without bullets, check boxes and row numbers. */
export function cleanRows(text: string): CleanRow[] {
  const lines = text.split(/\r\n|[\r\n\u2028\u2029]/).map(readLine);
  const itemRoles = hasSectionHeadings(lines) ? ["item"] : ["item", "section"];
  const rows = lines.filter(({ role }) => itemRoles.includes(role));
  const replacement = hasRowNumbers(rows) ? "" : "$1 ";
  return rows.map((row) => ({
    isChecked: row.isChecked,
    text: row.text.replace(LEADING_NUMBER_PATTERN, replacement),
  }));
}
