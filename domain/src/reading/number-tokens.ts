import { cleanNumbers } from "./clean-numbers";
import { type RecognizedText, sliceText } from "./text-row";
import { UNIT } from "./units";

/** A number in a row, with the context that hints at its meaning. A comma is its only separator. */
export type NumberToken = RecognizedText & {
  /** The position in the cleaned text. `start` includes a unit that precedes the number. */
  start: number;
  end: number;
  decimalCount: number;
  unit: string | null;
  isBeforeTimesSign: boolean;
  isAfterTimesSign: boolean;
  isBeforeUnit: boolean;
  isAfterLetter: boolean;
  isNegative: boolean;
  /** Part of a pack size, such as `1,25L` or `6X200ML`. */
  isSize: boolean;
  /** The last number of its row, followed by no word. */
  isRowEnd: boolean;
};

/** A larger amount is a code that touches one, and can exceed the safe integers. */
const MAX_AMOUNT_CENTS = 1_000_000_000;

const NUMBER = /\d+(?:[.,]\d+)?|(?<![A-Z\d])[.,]\d{3}/g;
const UNIT_AFTER = new RegExp(`^ *(?:X *)?(${UNIT})(?![A-WYZ])`);
const UNIT_BEFORE = new RegExp(`(?<![A-Z\\d])(${UNIT}) *$`);
/** An optional unit and an `X`, followed by a price or by the end of the row. */
const TIMES_SIGN_AFTER = new RegExp(
  `^ *(?:[A-Z][A-Z\\d]{0,5}?[ .]*)?[X*](?:$| +$|[ -]*(?:${UNIT} *)?\\d+[.,]\\d| +\\d+(?: |$))`,
);
/** `2X ARROZ`, at the start of a row. */
const TIMES_SIGN_BEFORE_DESCRIPTION = /^ ?X [A-Z]{3}/;
const SIZE_AFTER = /^(?:X\d+(?![\d.,])|(?:K?G|ML|L)\b)/;
/** Printers add a symbol after the amount, and the paper's edge adds noise. */
const ROW_END = /^(?!K[G9]|ML|UN|L)[^\d ]{0,2}(?: +\S)? *$/;
const TIMES_SIGN_BEFORE = new RegExp(
  `(?:^|[ \\d.]|${UNIT})[X*][ -]*(?:${UNIT} +)?$`,
);

/** Lists the numbers of a row that `cleanNumbers` has cleaned. */
export function listNumberTokens(row: RecognizedText): NumberToken[] {
  return [...row.text.matchAll(NUMBER)].map(({ 0: digits, index }) => {
    const end = index + digits.length;
    const textBefore = row.text.slice(0, index);
    const textAfter = row.text.slice(end);
    const text = digits.replace(".", ",");
    const decimalCount = text.split(",")[1]?.length ?? 0;
    const unitAfter = UNIT_AFTER.exec(textAfter)?.[1];
    const unitBefore = unitAfter ? null : UNIT_BEFORE.exec(textBefore);
    const isAfterTimesSign = TIMES_SIGN_BEFORE.test(textBefore);
    const isBeforeTimesSign =
      TIMES_SIGN_AFTER.test(textAfter) ||
      (index === 0 && TIMES_SIGN_BEFORE_DESCRIPTION.test(textAfter));
    const isRowEnd =
      ROW_END.test(textAfter) &&
      !(decimalCount < 2 && SIZE_AFTER.test(textAfter));
    return {
      text,
      probabilities: sliceText(row, index, end).probabilities,
      start: unitBefore?.index ?? index,
      end,
      decimalCount,
      unit: unitAfter ?? unitBefore?.[1] ?? null,
      isBeforeTimesSign,
      isAfterTimesSign,
      isBeforeUnit: unitAfter !== undefined,
      isAfterLetter:
        /[A-Z/]$/.test(textBefore) && !isAfterTimesSign && !unitBefore,
      isNegative: /(?:^| )- *$/.test(textBefore) || /^-(?: |$)/.test(textAfter),
      isSize:
        !isBeforeTimesSign &&
        !isRowEnd &&
        decimalCount < 3 &&
        SIZE_AFTER.test(textAfter),
      isRowEnd,
    };
  });
}

/** True for a number printed like money: two decimals, or three at the end of a row, where a symbol was read as a digit. */
export function isAmount(token: NumberToken): boolean {
  return (
    (token.decimalCount === 2 && !token.isSize) ||
    (token.decimalCount === 3 && token.isRowEnd)
  );
}

/** True for a number with a unit or before a times sign. */
export function isMarkedQuantity(token: NumberToken): boolean {
  return token.isBeforeTimesSign || token.unit !== null;
}

/** Reads `token` as money. A number without a separator is assumed to have lost it. */
export function parseCents({ text }: NumberToken): number {
  const [reais = "", decimals] = text.split(",");
  return decimals === undefined
    ? Number(reais)
    : Number(reais + decimals.padEnd(2, "0").slice(0, 2));
}

export function parseNumber({ text }: NumberToken): number {
  return Number(text.replace(",", "."));
}

/** Lists the numbers of an uncleaned row, without those that are too large to be money. */
export function listPlausibleTokens(row: RecognizedText): NumberToken[] {
  return listNumberTokens(cleanNumbers(row)).filter(
    (token) => parseCents(token) <= MAX_AMOUNT_CENTS,
  );
}

/** Returns the amount that ends `row`, such as that of a total or a discount. */
export function findLastAmount(row: RecognizedText): NumberToken | null {
  return listPlausibleTokens(row).findLast(isAmount) ?? null;
}
