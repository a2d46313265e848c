import { maxBy, orderBy, sumBy } from "es-toolkit";

import { getMonth } from "../calendar";
import { getAccessKeyMonth, getAccessKeyTaxId } from "../fiscal/access-key";
import { describePrintedStore } from "../stores/printed-store";
import type { Interpretation } from "./interpret-rows";
import {
  MIN_READING_CONFIDENCE,
  type ReadingResult,
  type ReceiptReading,
} from "./receipt-reading";

/** Outweighs any number of lines. */
const RECONCILED_SCORE = 1000;
/** The user checks two lines of a long receipt sooner than it is read again. */
const MAX_DOUBTFUL_SHARE = 0.025;

/** Clear print scores about 0.99. */
const MIN_STORE_SCORE = 0.9;

/** Scores from 0 to 1 how well the store's name and address were read. An address without a city halves the score. */
function scoreStore({ result, storeConfidence }: Interpretation): number {
  if ("failReason" in result) return 0;
  const { cityId } = describePrintedStore(result, null).printedStore;
  return cityId ? storeConfidence : storeConfidence / 2;
}

/** False when locating the rows again could give a better result. */
export function isFinalInterpretation(interpretation: Interpretation): boolean {
  const { result, isReconciled } = interpretation;
  // One misread amount can make a short receipt look like a summary or a slip.
  if ("failReason" in result) return result.failReason === "tooManyLines";
  const isHeaderIncomplete =
    result.taxId === null ||
    result.purchaseDate === null ||
    scoreStore(interpretation) < MIN_STORE_SCORE;
  const endsBeforeTotals =
    result.totalCents === null && result.hasMissingSection;
  const doubtfulLines = result.lines.filter(
    (line) => line.confidence < MIN_READING_CONFIDENCE,
  );
  return (
    (isReconciled || endsBeforeTotals) &&
    !isHeaderIncomplete &&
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

/** True when `accessKey` is of the store and the month that `reading` has. */
function isKeyConsistent(reading: ReceiptReading, accessKey: string): boolean {
  const { taxId, purchaseDate } = reading;
  return (
    (taxId === null || taxId === getAccessKeyTaxId(accessKey)) &&
    (purchaseDate === null ||
      getMonth(purchaseDate) === getAccessKeyMonth(accessKey))
  );
}

/** Fills the unread fields of `reading` with those of `other` that agree with it. */
function completeReading(
  reading: ReceiptReading,
  other: ReceiptReading,
): ReceiptReading {
  const lineSumCents = sumBy(
    reading.lines,
    (line) => line.lineTotalCents - line.discountCents,
  );
  const isTotalConsistent =
    other.totalCents === lineSumCents + other.adjustmentCents;
  const isDateConsistent =
    reading.accessKey === null ||
    other.purchaseDate?.startsWith(getAccessKeyMonth(reading.accessKey));
  const purchaseDate =
    reading.purchaseDate ?? (isDateConsistent ? other.purchaseDate : null);
  const { totalCents, adjustmentCents, hasMissingSection } = other;
  return {
    ...reading,
    ...(reading.totalCents === null &&
      isTotalConsistent && { totalCents, adjustmentCents, hasMissingSection }),
    storeName: reading.storeName ?? other.storeName,
    address: reading.address ?? other.address,
    taxId: reading.taxId ?? other.taxId,
    accessKey:
      reading.accessKey ??
      (other.accessKey && isKeyConsistent(reading, other.accessKey)
        ? other.accessKey
        : null),
    misreadKeyStateId: reading.misreadKeyStateId ?? other.misreadKeyStateId,
    purchaseDate,
    purchaseTime:
      reading.purchaseTime ??
      (other.purchaseDate === purchaseDate ? other.purchaseTime : null),
  };
}

/**
 * Takes the best interpretation of one receipt, and each field that it lacks from the best other that agrees with it.
 * The store's name and address come from the interpretation that read them best.
 */
export function chooseReading(
  interpretations: Interpretation[],
): ReadingResult {
  const ranked = orderBy(interpretations, [scoreInterpretation], ["desc"]);
  const reading = ranked
    .map(({ result }) => result)
    .reduce((better, other) =>
      "failReason" in better || "failReason" in other
        ? better
        : completeReading(better, other),
    );
  const store = maxBy(ranked, scoreStore)?.result;
  if ("failReason" in reading || !store || "failReason" in store)
    return reading;
  return {
    ...reading,
    storeName: store.storeName ?? reading.storeName,
    address: store.address ?? reading.address,
  };
}
