import { orderBy, sumBy } from "es-toolkit";

import type { Interpretation } from "./interpret-rows";
import { MIN_READING_CONFIDENCE, type ReadingResult } from "./receipt-reading";

/** Outweighs any number of lines. */
const RECONCILED_SCORE = 1000;
/** The user checks two lines of a long receipt sooner than it is read again. */
const MAX_DOUBTFUL_SHARE = 0.025;

/** False when locating the rows again could give a better result. */
export function isFinalInterpretation({
  result,
  isReconciled,
}: Interpretation): boolean {
  if ("failReason" in result) return result.failReason !== "unreadable";
  const isStoreIncomplete =
    result.taxId !== null &&
    (result.storeName === null || result.address === null);
  const endsBeforeTotals =
    result.totalCents === null && result.hasMissingSection;
  const doubtfulLines = result.lines.filter(
    (line) => line.confidence < MIN_READING_CONFIDENCE,
  );
  return (
    (isReconciled || endsBeforeTotals) &&
    !isStoreIncomplete &&
    doubtfulLines.length <= MAX_DOUBTFUL_SHARE * result.lines.length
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

/** Takes the lines of the best interpretation of one receipt, and each header field from the best that has it. */
export function chooseReading(
  interpretations: Interpretation[],
): ReadingResult {
  const results = orderBy(interpretations, [scoreInterpretation], ["desc"]).map(
    ({ result }) => result,
  );
  return results.reduce((better, other) =>
    "failReason" in better || "failReason" in other
      ? better
      : {
          ...better,
          storeName: better.storeName ?? other.storeName,
          address: better.address ?? other.address,
          taxId: better.taxId ?? other.taxId,
          accessKey: better.accessKey ?? other.accessKey,
          purchaseDate: better.purchaseDate ?? other.purchaseDate,
          purchaseTime: better.purchaseTime ?? other.purchaseTime,
          totalCents: better.totalCents ?? other.totalCents,
        },
  );
}
