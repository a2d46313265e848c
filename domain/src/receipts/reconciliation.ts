import { sumBy } from "es-toolkit";

import { multiplyPrice } from "../primitives";
import type { ReviewedLine } from "./operations";
import type { ReceiptDetail, ReceiptLine } from "./receipt";

type LineAmounts = Pick<ReviewedLine, "id" | "qty" | "unit" | "unitPriceCents">;

/** True for a line that the user added (`readLine` is undefined) or whose amounts the user changed. */
export function isRepriced(
  line: LineAmounts,
  readLine: ReceiptLine | undefined,
): boolean {
  return (
    line.qty !== readLine?.qty ||
    line.unit !== readLine.unit ||
    line.unitPriceCents !== readLine.unitPriceCents
  );
}

export function getLineTotalCents(
  line: LineAmounts,
  readLine: ReceiptLine | undefined,
): number {
  return readLine && !isRepriced(line, readLine)
    ? readLine.lineTotalCents
    : multiplyPrice(line.qty, line.unitPriceCents);
}

export type Reconciliation = {
  /** The amount payable according to the lines. */
  linesTotalCents: number;
  /** False also when the total was not read. */
  matchesTotal: boolean;
};

/** Compares the reviewed `lines`, with the discounts as read, to the total as read. */
export function reconcileLines(
  lines: LineAmounts[],
  detail: Pick<ReceiptDetail, "lines" | "adjustmentCents">,
  totalCents: number | null,
): Reconciliation {
  const readLinesById = new Map(detail.lines.map((line) => [line.id, line]));
  const linesTotalCents =
    detail.adjustmentCents +
    sumBy(
      lines,
      (line) =>
        getLineTotalCents(line, readLinesById.get(line.id)) -
        (readLinesById.get(line.id)?.discountCents ?? 0),
    );
  // Some registers truncate a weighed line where others round it, so each recomputed one may differ by a centavo.
  const toleranceCents = lines.filter(
    (line) =>
      isRepriced(line, readLinesById.get(line.id)) &&
      !Number.isInteger(line.qty),
  ).length;
  return {
    linesTotalCents,
    matchesTotal:
      totalCents !== null &&
      Math.abs(linesTotalCents - totalCents) <= toleranceCents,
  };
}
