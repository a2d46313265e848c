import type { ClassifiedRow, RowKind } from "./classify-row";

export type Sections = {
  headerRows: ClassifiedRow[];
  itemRows: ClassifiedRow[];
  /** The totals and everything after them. */
  footerRows: ClassifiedRow[];
};

const TOTAL_KINDS: RowKind[] = [
  "itemCount",
  "subtotal",
  "total",
  "payable",
  "payment",
];
/** An item's amounts are at most this many rows after its first row. */
const MAX_ITEM_ROW_COUNT = 4;
const HEADER_FIELD = /C[NMH]P ?J|\d\d\/\d\d\/\d\d|\d\d:\d\d|\d{3}\/\d{4}/;

function isPricedItemRow(row: ClassifiedRow): boolean {
  return row.kind === "other" && row.hasAmount && !HEADER_FIELD.test(row.text);
}

/** A running subtotal, or a wrapped description that reads like a total, has more items after it. */
function isTotalsStart(rows: ClassifiedRow[], index: number): boolean {
  const [row, ...nextRows] = rows.slice(index, index + MAX_ITEM_ROW_COUNT);
  if (!row || !TOTAL_KINDS.includes(row.kind)) return false;
  const hasItemAfter =
    nextRows
      .slice(0, 2)
      .some((next) => next.startsWithCode && next.hasDescription) &&
    nextRows.some(isPricedItemRow);
  return !hasItemAfter;
}

function findItemsStart(rows: ClassifiedRow[]): number {
  const headingIndex = rows.findIndex((row) => row.kind === "heading");
  const isAfterHeading = (index: number) =>
    rows.slice(0, headingIndex).filter(isPricedItemRow).length > 1 ||
    index > headingIndex;
  const pricedIndex = rows.findIndex(
    (row, index) => isPricedItemRow(row) && isAfterHeading(index),
  );
  if (headingIndex !== -1 && (pricedIndex === -1 || pricedIndex > headingIndex))
    return headingIndex + 1;
  if (pricedIndex === -1) return rows.length;
  const windowStart = Math.max(0, pricedIndex + 1 - MAX_ITEM_ROW_COUNT);
  const codeOffset = rows
    .slice(windowStart, pricedIndex + 1)
    .findLastIndex((row) => row.startsWithCode);
  if (codeOffset !== -1) return windowStart + codeOffset;
  return rows[pricedIndex]?.hasDescription
    ? pricedIndex
    : Math.max(0, pricedIndex - 1);
}

export function splitSections(rows: ClassifiedRow[]): Sections {
  const firstPricedIndex = rows.findIndex(
    (row) => row.hasAmount || row.kind === "itemCount",
  );
  const totalsIndex = rows.findIndex(
    (_, index) => index >= firstPricedIndex && isTotalsStart(rows, index),
  );
  const footerStart = totalsIndex === -1 ? rows.length : totalsIndex;
  const itemsStart = findItemsStart(rows.slice(0, footerStart));
  return {
    headerRows: rows.slice(0, itemsStart),
    itemRows: rows.slice(itemsStart, footerStart),
    footerRows: rows.slice(footerStart),
  };
}
