import type { ClassifiedRow } from "./classify-row";
import { cleanNumbers } from "./clean-numbers";
import {
  findLastAmount,
  isAmount,
  listNumberTokens,
  parseCents,
  parseNumber,
} from "./number-tokens";
import { getMeanConfidence } from "./text-row";

/** The rows of one item, with the discount and cancellation rows that follow it. */
export type ItemBlock = {
  rows: ClassifiedRow[];
  adjustmentRows: ClassifiedRow[];
};

const MIN_TEXT_CONFIDENCE = 0.7;
const MAX_DESCRIPTION_ROW_COUNT = 3;
/** Between a description and its amounts, such a row is another code of the same item. */
const LONE_CODE = /^\W*\d+\W*$/;

function isItemText(row: ClassifiedRow): boolean {
  if (row.kind === "note" || row.kind === "heading" || row.kind === "subtotal")
    return false;
  if (row.hasAmount || row.startsWithCode) return true;
  return (
    row.kind !== "consumer" &&
    row.kind !== "title" &&
    /\w.*\w/.test(row.text) &&
    getMeanConfidence(row) >= MIN_TEXT_CONFIDENCE
  );
}

function getLastAmountCents(row: ClassifiedRow | undefined): number | null {
  const token = row && findLastAmount(row);
  return token ? parseCents(token) : null;
}

/** Unlabelled rows, such as a loyalty club's name, are discounts when their only amount is negative. */
function isAdjustment(row: ClassifiedRow): boolean {
  if (
    row.kind === "discount" ||
    row.kind === "surcharge" ||
    row.kind === "cancellation"
  )
    return true;
  return (
    !row.startsWithCode &&
    !row.hasUnitPrice &&
    row.hasAmount &&
    findLastAmount(row)?.isNegative === true
  );
}

/** True when `followingRows` reach amounts that have no description of their own. */
function leadsToBareAmounts(followingRows: ClassifiedRow[]): boolean {
  const boundary = followingRows.find(
    (row) => row.hasAmount || row.startsWithCode,
  );
  return (
    boundary !== undefined &&
    boundary.kind === "other" &&
    !boundary.startsWithCode &&
    !boundary.hasDescription
  );
}

/** True when `row` is like `2 X 3,50` and `totalRow` has a description and the product. Either can be printed first. */
function isQuantityOf(
  row: ClassifiedRow,
  totalRow: ClassifiedRow | undefined,
): boolean {
  const [quantity, price, ...otherTokens] = listNumberTokens(cleanNumbers(row));
  if (
    row.hasDescription ||
    !quantity ||
    !price ||
    otherTokens.some(isAmount) ||
    !totalRow?.hasDescription ||
    totalRow.hasUnitPrice
  )
    return false;
  return (
    Math.abs(
      parseNumber(quantity) * parseCents(price) -
        (getLastAmountCents(totalRow) ?? Infinity),
    ) < 1
  );
}

function startsNewItem(
  row: ClassifiedRow,
  followingRows: ClassifiedRow[],
  { rows }: ItemBlock,
  areAmountsLast: boolean,
): boolean {
  const isPriced = rows.some(({ hasAmount }) => hasAmount);
  const isCoded = rows.some(({ startsWithCode }) => startsWithCode);
  const isDescribed = rows.some(({ hasDescription }) => hasDescription);
  const hasUnitPrice = rows.some((blockRow) => blockRow.hasUnitPrice);
  if (rows.every((blockRow) => isQuantityOf(blockRow, row))) return false;
  if (isDescribed && !isPriced && LONE_CODE.test(row.text)) return false;
  if (row.startsWithCode) return isPriced || isCoded || row.hasDescription;
  if (!isPriced) return false;
  if (!row.hasAmount)
    return (
      row.hasDescription &&
      (isDescribed || areAmountsLast) &&
      leadsToBareAmounts(followingRows)
    );
  if (row.hasDescription)
    return isDescribed && (!row.hasUnitPrice || hasUnitPrice || !isCoded);
  if (row.hasUnitPrice && hasUnitPrice) return true;
  return (
    isQuantityOf(row, followingRows[0]) &&
    !rows.some((blockRow) => isQuantityOf(row, blockRow))
  );
}

export function groupItemRows(itemRows: ClassifiedRow[]): ItemBlock[] {
  const rows = itemRows.filter((row) => isAdjustment(row) || isItemText(row));
  // The last item shows the layout, since the first can be cut off by the photo's edge.
  const areAmountsLast =
    rows.findLast((row) => !isAdjustment(row))?.hasAmount ?? false;
  const blocks: ItemBlock[] = [];
  for (const [index, row] of rows.entries()) {
    const block = blocks.at(-1);
    const followingRows = rows.slice(
      index + 1,
      index + 1 + MAX_DESCRIPTION_ROW_COUNT,
    );
    if (isAdjustment(row)) block?.adjustmentRows.push(row);
    else if (!block || startsNewItem(row, followingRows, block, areAmountsLast))
      blocks.push({ rows: [row], adjustmentRows: [] });
    // Whatever follows an adjustment without starting an item explains the adjustment.
    else if (
      block.adjustmentRows.length === 0 ||
      !block.rows.some(({ hasAmount }) => hasAmount)
    )
      block.rows.push(row);
    else if (
      row.hasAmount &&
      block.adjustmentRows.every(({ hasAmount }) => !hasAmount)
    )
      block.adjustmentRows.push(row);
  }
  return blocks.filter((block) =>
    block.rows.some(
      (row) => row.hasAmount || (row.startsWithCode && row.hasDescription),
    ),
  );
}
