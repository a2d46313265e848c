import { compact, sortBy, sumBy } from "es-toolkit";

import {
  isAmount,
  isMarkedQuantity,
  listNumberTokens,
  type NumberToken,
  parseCents,
} from "./number-tokens";
import type { RecognizedText } from "./text-row";

type FieldToken = NumberToken & { rowIndex: number };

/** One guess at which of an item's numbers are its fields. A null field was not printed or not read. */
export type FieldAssignment = {
  quantity: FieldToken | null;
  price: FieldToken | null;
  /** An amount between the price and the total, which may be a discount. */
  middleAmount: FieldToken | null;
  total: FieldToken | null;
  /** How unusual the layout is, whatever the values. */
  cost: number;
};

const MAX_ASSIGNMENT_COUNT = 8;

/** The search is cubic without this limit, and a column of bare amounts is grouped as one item. */
const MAX_TOKENS_PER_FIELD = 16;
/** Longer numbers are codes. */
const MAX_FIELD_LENGTH = 9;
/** A whole number, or a long one with a suffix, as in `1234567.0`. */
const CODE_DIGITS = /^\d+$|^\d{5}/;
const ABSENT_TOTAL_COST = 3;
const ABSENT_PRICE_COST = 1.5;
const ABSENT_QUANTITY_COST = 1.5;
const UNMARKED_QUANTITY_COST = 0.5;
const UNUSED_FIELD_COST = 3;
const UNUSUAL_POSITION_COST = 1;

function listFieldTokens(row: RecognizedText, rowIndex: number): FieldToken[] {
  // The numbers before a description are the item's number and code.
  const descriptionStart = row.text.search(/[A-Z]{4}/);
  const isCode = (token: NumberToken) =>
    token.end < descriptionStart &&
    CODE_DIGITS.test(token.text) &&
    !isMarkedQuantity(token);
  return listNumberTokens(row)
    .filter(
      (token) =>
        token.text.length <= MAX_FIELD_LENGTH &&
        !token.isSize &&
        !isCode(token),
    )
    .map((token) => ({ ...token, rowIndex }));
}

function resemblesField(token: FieldToken): boolean {
  return (
    (isAmount(token) && parseCents(token) > 0) ||
    token.isBeforeTimesSign ||
    (token.decimalCount >= 3 && token.unit !== null)
  );
}

/** Returns the numbers that can be the quantity: next to the price, or a tax code away from the total. */
function listQuantityTokens(
  tokens: FieldToken[],
  price: FieldToken | null,
  total: FieldToken | null,
): FieldToken[] {
  const anchor = price ?? total;
  if (!anchor) return [];
  const index = tokens.indexOf(anchor);
  const nextToken = tokens[index + 1];
  const neighbors = price
    ? [
        tokens[index - 2],
        tokens[index - 1],
        nextToken?.decimalCount === 0 || nextToken?.isBeforeUnit
          ? nextToken
          : undefined,
      ]
    : tokens.slice(Math.max(0, index - 3), index);
  // A truncated description can touch the quantity, as in `BRANC2 UN`, which only a price can confirm.
  return compact(neighbors).filter(
    (token) =>
      token !== total &&
      (!token.isAfterLetter || (price !== null && token.isBeforeUnit)),
  );
}

function getQuantityLayoutCost(
  tokens: FieldToken[],
  { quantity, price }: Omit<FieldAssignment, "cost">,
): number {
  if (!quantity) return ABSENT_QUANTITY_COST;
  const isMisplaced =
    price !== null && tokens[tokens.indexOf(price) - 1] !== quantity;
  // In `4,99 2,000 UN`, the price comes first.
  const resemblesPrice =
    isAmount(quantity) && !quantity.isBeforeUnit && price?.isBeforeUnit;
  return (
    (isMarkedQuantity(quantity) ? 0 : UNMARKED_QUANTITY_COST) +
    (quantity.isAfterLetter ? UNUSUAL_POSITION_COST : 0) +
    (isMisplaced ? 2 * UNUSUAL_POSITION_COST : 0) +
    (resemblesPrice ? UNUSED_FIELD_COST : 0)
  );
}

function getLayoutCost(
  tokens: FieldToken[],
  fields: Omit<FieldAssignment, "cost">,
): number {
  const { quantity, price, middleAmount, total } = fields;
  const unusedTokens = tokens.filter(
    (token) => ![quantity, price, middleAmount, total].includes(token),
  );

  const isTotalMisplaced =
    total !== null &&
    (total.isAfterTimesSign ||
      total.rowIndex !== (price ?? quantity ?? total).rowIndex);
  return (
    sumBy(unusedTokens, (token) =>
      resemblesField(token) ? UNUSED_FIELD_COST : 0,
    ) +
    getQuantityLayoutCost(tokens, fields) +
    (price ? 0 : ABSENT_PRICE_COST) +
    (total ? 0 : ABSENT_TOTAL_COST) +
    (middleAmount ? UNUSUAL_POSITION_COST : 0) +
    (isTotalMisplaced ? UNUSUAL_POSITION_COST : 0)
  );
}

/** Lists the plausible assignments for an item's cleaned rows, the most usual first. */
export function listFieldAssignments(
  rows: RecognizedText[],
): FieldAssignment[] {
  const tokens = rows.flatMap(listFieldTokens);
  const assignments: FieldAssignment[] = [];
  const decimals = tokens.filter((token) => token.decimalCount > 0);
  const totals = decimals
    .filter((token) => token.isRowEnd)
    .slice(0, MAX_TOKENS_PER_FIELD);
  const prices = decimals.slice(0, MAX_TOKENS_PER_FIELD);
  for (const total of [...totals, null]) {
    for (const price of [...prices.filter((token) => token !== total), null]) {
      if (!total && !price) continue;
      const betweenTokens =
        price && total
          ? tokens.slice(tokens.indexOf(price) + 1, tokens.indexOf(total))
          : [];
      for (const quantity of [
        ...listQuantityTokens(tokens, price, total),
        null,
      ]) {
        const middleAmount =
          betweenTokens.findLast(
            (token) =>
              token !== quantity && isAmount(token) && parseCents(token) > 0,
          ) ?? null;
        const fields = { quantity, price, middleAmount, total };
        assignments.push({ ...fields, cost: getLayoutCost(tokens, fields) });
      }
    }
  }
  return sortBy(assignments, ["cost"]).slice(0, MAX_ASSIGNMENT_COUNT);
}
