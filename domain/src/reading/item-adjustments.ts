import { sumBy } from "es-toolkit";

import type { ClassifiedRow } from "./classify-row";
import type { ItemBlock } from "./item-blocks";
import {
  findLastAmount,
  isAmount,
  listPlausibleTokens,
  parseCents,
} from "./number-tokens";
import { hasCancellationLabel } from "./row-kind";

type Adjustment = { discountCents: number; isCancelled: boolean };

/** `ITEM 7`, or the `007` of `007 DESCONTO`. */
const ITEM_REFERENCE = /(?:[I1T]TE[MNH]\W*|^(?=\d{3} DESC))(\d{1,3})(?![\d.,])/;

/** The row can also have the net total (`Desconto 1,99 8,90`) or the discount per unit (`2 X 0,50 1,00`). */
function readDiscountCents(row: ClassifiedRow): number {
  const amounts = listPlausibleTokens(row).filter(
    (token) => isAmount(token) && !token.isAfterTimesSign,
  );
  const negativeAmount = amounts.findLast((token) => token.isNegative);
  if (negativeAmount) return parseCents(negativeAmount);
  return amounts.length > 0 ? Math.min(...amounts.map(parseCents)) : 0;
}

/** Returns the latest of `blocks` that has the amount of `row`, or -1. */
function findIndexByAmount(row: ClassifiedRow, blocks: ItemBlock[]): number {
  const amountText = findLastAmount(row)?.text;
  return blocks.findLastIndex(
    ({ rows }) =>
      amountText &&
      rows.some((itemRow) => findLastAmount(itemRow)?.text === amountText),
  );
}

/** An adjustment applies to the item that it names (`Desconto no item 7`), or else to the one before it. */
function findTargetIndex(
  row: ClassifiedRow,
  earlierBlocks: ItemBlock[],
  sequenceNumbers: (number | null)[],
): number {
  const itemNumber = Number(ITEM_REFERENCE.exec(row.text)?.[1]);
  const candidateIndexes = [
    sequenceNumbers.indexOf(itemNumber),
    row.kind === "cancellation" ? findIndexByAmount(row, earlierBlocks) : -1,
  ];
  return (
    candidateIndexes.find(
      (index) => index >= 0 && index < earlierBlocks.length,
    ) ?? earlierBlocks.length - 1
  );
}

/** Some systems cancel an item by printing it again with a negative total. */
function findReversalRow({ rows }: ItemBlock): ClassifiedRow | undefined {
  return rows.find((row) => / -\d+[.,]\d\d$|\d[.,]\d\d-$/.test(row.text));
}

/** Returns the discount and the cancellation of each of `blocks`. */
export function resolveAdjustments(
  blocks: ItemBlock[],
  sequenceNumbers: (number | null)[],
): Adjustment[] {
  const targetedRows = blocks.flatMap((block, index) =>
    block.adjustmentRows.map((row) => ({
      row,
      targetIndex: findTargetIndex(
        row,
        blocks.slice(0, index + 1),
        sequenceNumbers,
      ),
    })),
  );
  const reversedIndexes = blocks.flatMap((block, index) => {
    const reversalRow = findReversalRow(block);
    const originalIndex = reversalRow
      ? findIndexByAmount(reversalRow, blocks.slice(0, index))
      : -1;
    return originalIndex === -1 ? [] : [originalIndex, index];
  });
  return blocks.map((block, index) => {
    const rows = targetedRows
      .filter(({ targetIndex }) => targetIndex === index)
      .map(({ row }) => row);
    return {
      discountCents: sumBy(
        rows.filter(({ kind }) => kind !== "surcharge"),
        readDiscountCents,
      ),
      isCancelled:
        reversedIndexes.includes(index) ||
        [...block.rows, ...rows].some(({ text }) => hasCancellationLabel(text)),
    };
  });
}
