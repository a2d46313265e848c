import type { FieldAssignment } from "./assign-fields";
import { countDigits, restoreDigits, restoreLetters } from "./confusions";
import { MAX_LINE_TEXT_LENGTH } from "./receipt-reading";
import { respellWords } from "./respell-words";
import {
  getMeanConfidence,
  joinTexts,
  type RecognizedText,
  removeMatches,
  sliceText,
} from "./text-row";
import { COUNT_UNIT, UNIT } from "./units";

export type ItemText = {
  code: RecognizedText | null;
  description: string;
  /** The mean probability of the description's letters. */
  legibility: number;
};

/** `001 `, `[OO1] ` or `1 `, or the digits joined to the front of a GTIN. */
const SEQUENCE_NUMBER =
  /^\W*([\dODILT]{3}|\d{1,4}|[TIL](?= \d{4}))(?:[^\w,]+|(?=\d{13,14}\b))/;
/** Tried in order. The first group is the code. */
const CODE_PATTERNS = [
  // `(Código: 123)`.
  /\( ?C[O0]D(?:[I1]G[O0])?\W*(\w+) ?\)?/d,
  // 13 or 14 digits after an item number that was misread, or that counts up on too few items.
  /^\W*\S{1,4} (\d{13,14})(?= [A-Z])/d,
  // 13 or 14 digits with extra spaces, where the last is not the first of the description.
  /^\W*((?:\d ?){12,13}\d)(?!\d|[A-Z]{1,2}\b)(?<! \d)/d,
  // A shorter code after such an item number.
  /^\W*(?=\S*\d)\S{1,3} (\d{5,12})(?= [A-Z])/d,
  // A code with a suffix: `1234567.0`.
  /^\W*(\d{5,})[. ][0O] /d,
  // A long code with misread digits, in two parts or in one.
  /^\W*(?=(?:\S*?\d){6})(\S{4,9} \d{5,9}|\S+)(?: |$)/d,
  // A short code: `421`, `AB-12-3`, `7`, or `3O` for 30.
  /^\W*([A-Z]*-?\d[\dO-]*\d|\d(?= [A-Z])|\dO)(?: |$|-(?=[A-Z]{3}))/d,
  // A long code after the description.
  /(?<!\S)(\d{8,14})(?!\S)/d,
];
/** Digits and punctuation, and the letters that are confused even in clear print. */
const ALWAYS_DOUBTFUL_CHARACTERS = /[^A-Z]|[OUVMNH]/g;
/** `F1 A` or `T18`. `T1` is a grade of rice or beans. */
const TAX_CODES = /(?: +(?:[FIN][1I]|T\d\d))+(?: +[AT])? *$/;
/** `(1234567)`, a second code after the description. */
const EXTRA_CODES = /\( ?\d{6,} ?\)/g;
/** Printers flag an item with `*&`, whose asterisk is read as X. */
const LEADING_SYMBOLS = /^\W*(?:X&\W*)?/;
/** `1 UN` or `UN`. `1KG` and `1L` are sizes. */
const TRAILING_QUANTITY = new RegExp(
  ` +(?:1(?:[.,]0+)? ?(?:${COUNT_UNIT})\\b[^A-Z]*|1 ?X|UN) *$`,
);
/** The `2 UN` of `2 UN ARROZ`. */
const QUANTITY_BEFORE_DESCRIPTION = new RegExp(
  `^[\\d.,]+ *(?:${UNIT})? *X? +(?!${UNIT}\\b)(?=[A-Z]{3})`,
);

/** A word, a code or a size, which a description that wraps can leave before the amounts. */
const DESCRIPTION_PART = /[A-Z]{3}|\d{6}|\d(?:K?G|M?L) |\bC\/\d/;

/** `starts` are the positions of the amounts in `row`. Only a quantity can come before the description. */
function removeRowAmounts(
  row: RecognizedText,
  starts: number[],
): RecognizedText {
  const [start = 0, nextStart] = starts.sort((first, second) => first - second);
  const textBefore = sliceText(row, 0, start);
  const textBetween = sliceText(row, start, nextStart);
  const quantityText = QUANTITY_BEFORE_DESCRIPTION.exec(textBetween.text)?.[0];
  return quantityText && !/[A-Z]{3}/.test(textBefore.text)
    ? joinTexts([textBefore, sliceText(textBetween, quantityText.length)], "")
    : textBefore;
}

/** Returns the rows without the amounts, and without whatever follows them on a row. */
function removeAmounts(
  rows: RecognizedText[],
  assignment: FieldAssignment,
): RecognizedText {
  const tokens = [
    assignment.quantity,
    assignment.price,
    assignment.total,
  ].filter((token) => token !== null);
  const parts = rows.map((row, rowIndex) => {
    const rowTokens = tokens.filter((token) => token.rowIndex === rowIndex);
    if (rowTokens.length === 0) return row;
    const part = removeRowAmounts(
      row,
      rowTokens.map((token) => token.start),
    );
    return DESCRIPTION_PART.test(part.text) ? part : sliceText(part, 0, 0);
  });
  return removeMatches(joinTexts(parts, " "), /(?<= ) +/g);
}

export function parseSequenceNumber(text: string): number | null {
  const digits = SEQUENCE_NUMBER.exec(text)?.[1];
  return digits ? Number(restoreDigits(digits)) : null;
}

function extractCode(source: RecognizedText): {
  code: RecognizedText | null;
  remainder: string;
} {
  for (const pattern of CODE_PATTERNS) {
    const match = pattern.exec(source.text);
    const span = match?.indices?.[1];
    if (!match || !span) continue;
    return {
      code: removeMatches(sliceText(source, ...span), / /g),
      remainder: source.text.replace(match[0], " "),
    };
  }
  return { code: null, remainder: source.text };
}

function normalizeDescription(text: string, hasQuantity: boolean): string {
  const description = text.replace(EXTRA_CODES, "").replace(TAX_CODES, "");
  return restoreLetters(
    hasQuantity ? description : description.replace(TRAILING_QUANTITY, ""),
  )
    .replace(LEADING_SYMBOLS, "")
    .replace(/[^\w%)]+$/, "")
    .replace(/[\s_]+/g, " ")
    .slice(0, MAX_LINE_TEXT_LENGTH);
}

/** Splits an item's cleaned rows into code and description. */
export function parseItemText(
  rows: RecognizedText[],
  assignment: FieldAssignment,
  isNumbered: boolean,
): ItemText {
  const source = removeAmounts(rows, assignment);
  const prefix = isNumbered
    ? (SEQUENCE_NUMBER.exec(source.text)?.[0] ?? "")
    : "";
  const { code, remainder } = extractCode(
    respellWords(sliceText(source, prefix.length)),
  );
  return {
    code: code && countDigits(code.text) > 0 ? code : null,
    legibility:
      getMeanConfidence(removeMatches(source, ALWAYS_DOUBTFUL_CHARACTERS)) || 1,
    description: normalizeDescription(remainder, assignment.quantity !== null),
  };
}
