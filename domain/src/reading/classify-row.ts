import { countDigits } from "./confusions";
import { cleanNumbers } from "./clean-numbers";
import { isAmount, listNumberTokens } from "./number-tokens";
import { findRowKind, isCodedDiscount, type RowKind } from "./row-kind";
import type { TextRow } from "./text-row";
import { UNIT } from "./units";

export type ClassifiedRow = TextRow & {
  kind: RowKind;
  /** Begins with an item number and a code, or with a long code. */
  startsWithCode: boolean;
  hasDescription: boolean;
  hasAmount: boolean;
  /** Has a quantity times a price, or two amounts. */
  hasUnitPrice: boolean;
};

/** `002 421`. */
const NUMBER_AND_CODE = /^\W*[0-3]\d\d +\d{2,}(?: |$)/;
const CODE_STARTS = [
  // An item number, which may be misread, and a code: `[0O2] AB-123`.
  /^\W{0,3}[\dOUGILJ]{1,4}(?!,\d{3} )\W{1,4}(?=[A-Z]{0,4}-?\d)[\dA-Z(:-]{2,}(?: |$)/,
  // A code of four characters or more, unlike a size such as `500ML`.
  /^\W{0,3}(?=\w*\d{3})\w{4,}(?<=\d|\w{12})(?: |$)/,
  // An item number and a code with a suffix: `4 1234567.0`.
  /^\W{0,3}\d{1,4} +\d{5,}\.\d /,
  // A long code joined to the description.
  /^\W{0,3}\d{8}/,
];
/** `26 UN X` or `26 36,90`. */
const QUANTITY_START = new RegExp(
  `^\\W*\\d{1,3}(?:[.,]\\d+)? *(?:${UNIT}[ .]*)?(?:X|\\d{1,4}[.,]\\d)`,
);
/** The tax portal's page ends the first row of each item with a label, which a row of headings has too. */
const LABELLED_ITEM_START =
  /^(?!.*(?:DESCRI|PRODUTO|QTD|QUANT|UNIT)).*[A-Z]{3}.* VL\W+TOTAL$/;
const MIN_LONE_CODE_LENGTH = 8;
const UNIT_WORD = new RegExp(`^${UNIT}X?$`);

function hasDescription(text: string): boolean {
  const words = text.match(/[A-Z][A-Z0]+[A-Z0]/g) ?? [];
  return words.some(
    (word) => countDigits(word) < word.length - 1 && !UNIT_WORD.test(word),
  );
}

function beginsWithCode(text: string, hasAmount: boolean): boolean {
  if (
    !CODE_STARTS.some((pattern) => pattern.test(text)) ||
    QUANTITY_START.test(text)
  )
    return false;
  return (
    hasDescription(text) ||
    NUMBER_AND_CODE.test(text) ||
    (!hasAmount && countDigits(text) >= MIN_LONE_CODE_LENGTH)
  );
}

export function classifyRow(row: TextRow): ClassifiedRow {
  const cleanedText = cleanNumbers(row);
  const tokens = listNumberTokens(cleanedText);
  const amountCount = tokens.filter(isAmount).length;
  const hasProduct = tokens.some(
    (token) => token.isAfterTimesSign && token.decimalCount >= 2,
  );
  // `6,99 4,1`, where the total's last digit was not printed or not read.
  const hasShortenedTotal =
    amountCount > 0 &&
    tokens.some((token) => token.isRowEnd && token.decimalCount === 1);
  const hasAmount =
    hasProduct ||
    tokens.some(
      (token) => isAmount(token) && (token.isRowEnd || amountCount > 1),
    ) ||
    hasShortenedTotal;
  const startsWithCode =
    LABELLED_ITEM_START.test(row.text) ||
    (!isCodedDiscount(row.text) && beginsWithCode(cleanedText.text, hasAmount));
  return {
    ...row,
    kind: startsWithCode ? "other" : findRowKind(row.text, hasAmount),
    startsWithCode,
    hasDescription: hasDescription(cleanedText.text),
    hasAmount,
    hasUnitPrice: hasProduct || amountCount > 1,
  };
}
