import type { ClassifiedRow } from "./classify-row";
import { hasCnpj } from "./fiscal-fields";
import { findLastAmount } from "./number-tokens";
import type { RowKind } from "./row-kind";

export type Sections = {
  headerRows: ClassifiedRow[];
  itemRows: ClassifiedRow[];
  /** The totals and everything after them. */
  footerRows: ClassifiedRow[];
};

/** Any of these after an amount ends the items. */
const FOOTER_KINDS: RowKind[] = [
  "itemCount",
  "subtotal",
  "total",
  "payable",
  "payment",
  "consumer",
];
/** An item's amounts are at most this many rows after its first row. */
const MAX_ITEM_ROW_COUNT = 4;
const HEADER_FIELD =
  /C[NMH]P ?J|\d\d\/\d\d\/\d\d|\d\d:\d\d|\d{3}\/\d{4}|\d{3}\.\d{3}\.\d/;

function isPricedItemRow(row: ClassifiedRow): boolean {
  return (
    row.kind === "other" &&
    row.hasAmount &&
    !HEADER_FIELD.test(row.text.replaceAll(". ", "."))
  );
}

/** A running subtotal, or a wrapped description that reads like a total, has more items after it. */
function isTotalsStart(rows: ClassifiedRow[], index: number): boolean {
  const [row, ...nextRows] = rows.slice(index, index + MAX_ITEM_ROW_COUNT);
  if (!row || !FOOTER_KINDS.includes(row.kind)) return false;
  const isLoyaltyDiscount =
    row.kind === "consumer" && row.hasAmount && findLastAmount(row)?.isNegative;
  const isItemStart = (next: ClassifiedRow) =>
    (next.startsWithCode && next.hasDescription) ||
    (!row.hasAmount && next.kind === "other" && next.hasUnitPrice);
  const hasItemAfter =
    nextRows.slice(0, 2).some(isItemStart) && nextRows.some(isPricedItemRow);
  return !isLoyaltyDiscount && !hasItemAfter;
}

/** A name or a street can resemble column headings, but those are printed below the CNPJ and the title. */
function findHeadingIndex(rows: ClassifiedRow[], pricedIndex: number): number {
  const issuerEnd = rows.findLastIndex(
    (row, index) =>
      index < pricedIndex && (row.kind === "title" || hasCnpj(row)),
  );
  return rows.findIndex(
    (row, index) => index > issuerEnd && row.kind === "heading",
  );
}

function findItemsStart(rows: ClassifiedRow[]): number {
  const pricedIndex = rows.findIndex(isPricedItemRow);
  const headingIndex = findHeadingIndex(rows, pricedIndex);
  // A later heading belongs to the footer or to another slip.
  if (
    headingIndex !== -1 &&
    rows.slice(0, headingIndex).filter(isPricedItemRow).length <= 1
  )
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
    (row) =>
      isPricedItemRow(row) ||
      (row.kind !== "consumer" && row.kind !== "other" && row.hasAmount) ||
      row.kind === "itemCount",
  );
  const totalsIndex =
    firstPricedIndex === -1
      ? -1
      : rows.findIndex(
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
