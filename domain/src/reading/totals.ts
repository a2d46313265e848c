import { minBy, sumBy, takeWhile, uniq } from "es-toolkit";

import type { ClassifiedRow, RowKind } from "./classify-row";
import { getAmountCost } from "./misreading-cost";
import { findLastAmount, type NumberToken, parseCents } from "./number-tokens";

/** What the totals section and the QR code say. */
export type Totals = {
  rows: ClassifiedRow[];
  /** Every reading of a subtotal, a total or the amount payable. */
  printedCents: number[];
  /** The readings of the row that states the amount payable. */
  payableTokens: NumberToken[];
  paymentTokens: NumberToken[];
  /** The total minus the discounts after it, on a receipt that does not print the result. */
  impliedPayableCents: number | null;
  qrTotalCents: number | null;
  /** May or may not include the items' discounts. */
  discountCents: number;
  surchargeCents: number;
};

const MAX_TOTALS_ROW_COUNT = 10;
const SUM_KINDS: RowKind[] = ["subtotal", "total", "payable"];
/** Cash and split payments differ from the amount payable, so a payment is weak evidence. */
const PAYMENT_WEIGHT = 0.4;

function listAmounts(row: ClassifiedRow | undefined): NumberToken[] {
  return (row?.attempts ?? [])
    .map(findLastAmount)
    .filter((token) => token !== null);
}

function sumAmounts(rows: ClassifiedRow[], kind: RowKind): number {
  const amounts = rows
    .filter((row) => row.kind === kind)
    .flatMap((row) => listAmounts(row).slice(0, 1).map(parseCents));
  // `Desconto` and `Total de descontos` can state the same amount.
  return sumBy(uniq(amounts), (cents) => cents);
}

export function parseTotals(
  footerRows: ClassifiedRow[],
  qrTotalCents: number | null,
): Totals {
  const sectionRows = footerRows.slice(0, MAX_TOTALS_ROW_COUNT);
  const firstSumIndex = sectionRows.findIndex((row) =>
    SUM_KINDS.includes(row.kind),
  );
  const sumRows = takeWhile(
    sectionRows,
    (row, index) =>
      index <= firstSumIndex ||
      (row.kind !== "payment" && row.kind !== "consumer"),
  );
  const pricedRows = sumRows.filter((row) => listAmounts(row).length > 0);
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
  const [finalAmount] = listAmounts(finalRow);
  const isImplied = finalAmount !== undefined && laterAdjustmentCents !== 0;
  return {
    rows: [
      ...sumRows.filter(
        (row) =>
          row.kind !== "note" &&
          row.kind !== "itemCount" &&
          (row.kind !== "other" || row.hasAmount),
      ),
      ...(paymentRow ? [paymentRow] : []),
    ],
    printedCents: uniq([
      ...pricedRows
        .filter((row) => SUM_KINDS.includes(row.kind))
        .flatMap(listAmounts)
        .map(parseCents),
      ...(qrTotalCents ? [qrTotalCents] : []),
    ]),
    payableTokens: isImplied ? [] : listAmounts(finalRow),
    paymentTokens: listAmounts(paymentRow),
    impliedPayableCents: isImplied
      ? Math.max(0, parseCents(finalAmount) + laterAdjustmentCents)
      : null,
    qrTotalCents,
    discountCents: sumAmounts(pricedRows, "discount"),
    surchargeCents: sumAmounts(pricedRows, "surcharge"),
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

function getMeanCost(tokens: NumberToken[], cents: number): number {
  return (
    sumBy(tokens, (token) => getAmountCost(token, cents)) /
    Math.max(1, tokens.length)
  );
}

/**
 * Chooses the amount payable among its readings and `expectedCents`, the values that the lines
 * lead to. `disagreementCost` is the cost of choosing none of those.
 */
export function choosePayableCents(
  totals: Totals,
  expectedCents: number[],
  disagreementCost: number,
): number | null {
  const { payableTokens, paymentTokens, impliedPayableCents, qrTotalCents } =
    totals;
  if (qrTotalCents !== null) return qrTotalCents;
  if (impliedPayableCents !== null) return impliedPayableCents;
  const readCents = [...payableTokens, ...paymentTokens].map(parseCents);
  if (payableTokens.length === 0)
    return readCents.find((cents) => expectedCents.includes(cents)) ?? null;
  const getCost = (cents: number) =>
    getMeanCost(payableTokens, cents) +
    PAYMENT_WEIGHT * getMeanCost(paymentTokens, cents) +
    (expectedCents.includes(cents) ? 0 : disagreementCost);
  return (
    minBy(
      [...readCents, ...expectedCents.filter((cents) => cents >= 0)],
      getCost,
    ) ?? null
  );
}
