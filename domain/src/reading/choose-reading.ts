import { sumBy } from "es-toolkit";

import type { Interpretation } from "./interpret-rows";
import { CONFIDENCE_THRESHOLD, type ReadingResult } from "./receipt-reading";

/** Outweighs any number of lines. */
const RECONCILED_SCORE = 1000;

/** False when locating the rows again could give a better result. */
export function isSatisfactory({
  result,
  isReconciled,
}: Interpretation): boolean {
  if ("failReason" in result) return result.failReason !== "unreadable";
  const isStoreIncomplete =
    result.taxId !== null &&
    (result.storeName === null || result.address === null);
  const endsBeforeTotals =
    result.totalCents === null && result.hasMissingSection;
  return (
    (isReconciled || endsBeforeTotals) &&
    !isStoreIncomplete &&
    result.lines.every((line) => line.confidence >= CONFIDENCE_THRESHOLD)
  );
}

function scoreInterpretation({ result, isReconciled }: Interpretation): number {
  if ("failReason" in result)
    return result.failReason === "unreadable" ? -2 : -1;
  return (
    (isReconciled ? RECONCILED_SCORE : 0) +
    sumBy(result.lines, (line) => line.confidence ** 2)
  );
}

/** Takes the lines of the better of two interpretations of one receipt, and the header fields of either. */
export function chooseReading(
  first: Interpretation,
  second: Interpretation,
): ReadingResult {
  const [{ result: better }, { result: other }] =
    scoreInterpretation(second) > scoreInterpretation(first)
      ? [second, first]
      : [first, second];
  if ("failReason" in better || "failReason" in other) return better;
  return {
    ...better,
    storeName: better.storeName ?? other.storeName,
    address: better.address ?? other.address,
    taxId: better.taxId ?? other.taxId,
    accessKey: better.accessKey ?? other.accessKey,
    purchaseDate: better.purchaseDate ?? other.purchaseDate,
    purchaseTime: better.purchaseTime ?? other.purchaseTime,
    totalCents: better.totalCents ?? other.totalCents,
  };
}
