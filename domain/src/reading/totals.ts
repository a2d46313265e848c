import { compact, sumBy, takeWhile, uniq } from "es-toolkit";

import type { ClassifiedRow } from "./classify-row";
import { findLastAmount, type NumberToken, parseCents } from "./number-tokens";
import type { RowKind } from "./row-kind";

/** What the totals section and the QR code say. */
export type Totals = {
  /** The subtotal, the total and the amount payable. */
  printedCents: number[];
  payableToken: NumberToken | null;
  paymentToken: NumberToken | null;
  /** The total minus the discounts after it, on a receipt that does not print the result. */
  impliedPayableCents: number | null;
  qrTotalCents: number | null;
  /** May or may not include the items' discounts. */
  discountCents: number;
  surchargeCents: number;
};

const MAX_TOTALS_ROW_COUNT = 10;
const SUM_KINDS: RowKind[] = ["subtotal", "total", "payable"];

function listCents(rows: ClassifiedRow[]): number[] {
  return compact(rows.map(findLastAmount)).map(parseCents);
}

function sumAmounts(rows: ClassifiedRow[], kind: RowKind): number {
  const amounts = listCents(rows.filter((row) => row.kind === kind));
  // `Desconto` and `Total de descontos` can state the same amount.
  return sumBy(uniq(amounts), (cents) => cents);
}

/** An amount that is alone on the row after its label belongs to that label. */
function labelDetachedAmounts(rows: ClassifiedRow[]): ClassifiedRow[] {
  const isDetached = (row: ClassifiedRow | undefined) =>
    row?.kind === "other" && row.hasAmount && !row.hasDescription;
  return rows.map((row, index) => {
    const previousRow = rows[index - 1];
    return isDetached(row) && previousRow && !previousRow.hasAmount
      ? { ...row, kind: previousRow.kind }
      : row;
  });
}

/** Returns the rows up to the payments, whose amounts explain the amount payable. */
function selectSumRows(rows: ClassifiedRow[]): ClassifiedRow[] {
  const firstSumIndex = rows.findIndex((row) => SUM_KINDS.includes(row.kind));
  return takeWhile(
    rows,
    (row, index) =>
      index <= firstSumIndex ||
      (row.kind !== "payment" && row.kind !== "consumer"),
  ).filter(
    (row) =>
      row.kind !== "note" &&
      row.kind !== "itemCount" &&
      (row.kind !== "other" || row.hasAmount),
  );
}

export function parseTotals(
  footerRows: ClassifiedRow[],
  qrTotalCents: number | null,
  itemSurchargeCents: number,
): Totals {
  const sectionRows = labelDetachedAmounts(
    footerRows.slice(0, MAX_TOTALS_ROW_COUNT),
  );
  const sumRows = selectSumRows(sectionRows);
  const pricedRows = sumRows.filter((row) => findLastAmount(row) !== null);
  const paymentRow = sectionRows.find(
    (row) => row.kind === "payment" && row.hasAmount,
  );
  const finalRow =
    pricedRows.find((row) => row.kind === "payable") ??
    pricedRows.findLast((row) => SUM_KINDS.includes(row.kind));
  const laterRows =
    finalRow && finalRow.kind !== "payable"
      ? pricedRows.slice(pricedRows.indexOf(finalRow) + 1)
      : [];
  const laterAdjustmentCents =
    sumAmounts(laterRows, "surcharge") - sumAmounts(laterRows, "discount");
  const finalAmount = finalRow ? findLastAmount(finalRow) : null;
  const isImplied = finalAmount !== null && laterAdjustmentCents !== 0;
  // A row whose label was misread can still be a total.
  const printedCents = listCents(
    pricedRows.filter(
      (row) => SUM_KINDS.includes(row.kind) || row.kind === "other",
    ),
  );
  return {
    printedCents: uniq(compact([...printedCents, qrTotalCents])),
    payableToken: isImplied ? null : finalAmount,
    paymentToken: paymentRow ? findLastAmount(paymentRow) : null,
    impliedPayableCents: isImplied
      ? Math.max(0, parseCents(finalAmount) + laterAdjustmentCents)
      : null,
    qrTotalCents,
    discountCents: sumAmounts(pricedRows, "discount"),
    surchargeCents: sumAmounts(pricedRows, "surcharge") || itemSurchargeCents,
  };
}

/** Lists what the amount payable can differ by from the sum of the line totals. */
export function listAdjustments(
  totals: Totals,
  itemDiscountCents: number,
): number[] {
  const { discountCents, surchargeCents } = totals;
  const discounts =
    discountCents >= itemDiscountCents
      ? [discountCents, discountCents + itemDiscountCents]
      : [discountCents + itemDiscountCents];
  return uniq(discounts).map((cents) => surchargeCents - cents);
}
