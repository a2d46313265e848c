import type { QrFields } from "../fiscal/qr-payload";
import type { LocalDate } from "../primitives";
import { buildLine } from "./build-line";
import { classifyRow } from "./classify-row";
import { findFailReason } from "./fail-reason";
import { findBusinessType } from "./find-business-type";
import { joinCenteredRows } from "./join-centered-rows";
import {
  markConflictingPrices,
  rateLine,
  type SumCheck,
} from "./line-confidence";
import { parseItems } from "./parse-items";
import { isAccessKeyExpected, readHeader } from "./read-header";
import type { ReadingFailReason, ReadingResult } from "./receipt-reading";
import { reconcileItems } from "./reconcile-items";
import { removeNotes } from "./remove-notes";
import { resolveTotal } from "./resolve-total";
import { splitSections } from "./split-sections";
import { findStoreFields } from "./store-fields";
import type { TextRow } from "./text-row";
import { parseTotals } from "./totals";

export type Interpretation = {
  result: ReadingResult;
  /** The lines add up to the total. */
  isReconciled: boolean;
  /** They add up as they were read, without any repair. */
  isSumConfirmed: boolean;
  /** A QR code would add the access key, or may add the total. */
  needsQrCode: boolean;
  /** The recogniser's confidence in the store's name and address. */
  storeConfidence: number;
};

function createFailure(failReason: ReadingFailReason): Interpretation {
  return {
    result: { failReason },
    isReconciled: false,
    isSumConfirmed: false,
    needsQrCode: false,
    storeConfidence: 0,
  };
}

/** Turns the recognised rows of a whole receipt into a reading. No row about the buyer or the payment is in the result. */
export function interpretRows(
  textRows: TextRow[],
  qrFields: QrFields | null,
  today: LocalDate,
): Interpretation {
  const sections = splitSections(
    joinCenteredRows(
      textRows.filter((row) => row.text !== "").map(classifyRow),
    ),
  );
  const header = readHeader(sections, qrFields, today);
  const parsedItems = parseItems(sections.itemRows);
  const failReason = findFailReason(sections, header, parsedItems.items);
  if (failReason) return createFailure(failReason);

  const totals = parseTotals(
    sections.footerRows,
    qrFields?.totalCents ?? null,
    parsedItems.surchargeCents,
  );
  const { items, hasSequenceGap } = removeNotes(
    sections.itemRows,
    parsedItems,
    totals,
  );
  const reconciliation = reconcileItems(items, totals);
  const { choices, isReconciled, isRepaired, unconfirmedIndexes } =
    reconciliation;
  const { totalCents, adjustmentCents, isConfirmed, exceedsLineSum } =
    resolveTotal(totals, items, reconciliation);

  const hasMissingSection =
    !isReconciled &&
    (exceedsLineSum || hasSequenceGap || sections.footerRows.length === 0);

  const getSumCheck = (index: number): SumCheck => {
    if (isReconciled)
      return unconfirmedIndexes.includes(index) ? "disagrees" : "agrees";
    return totalCents === null || hasMissingSection ? "unknown" : "disagrees";
  };
  const lines = items.flatMap((item, index) => {
    const choice = choices[index];
    if (!choice) return [];
    const confidence = rateLine(
      choice,
      item.candidates,
      getSumCheck(index),
      choices,
    );
    return buildLine(item, choice, confidence);
  });
  if (lines.length === 0) return createFailure("unreadable");
  const isSumConfirmed = isReconciled && isConfirmed && !isRepaired;
  const store = findStoreFields(sections.headerRows);
  return {
    result: {
      storeName: store.storeName,
      address: store.address,
      ...header,
      businessType: findBusinessType(sections, { ...header, ...store }, lines),
      totalCents,
      adjustmentCents,
      hasMissingSection,
      lines: markConflictingPrices(lines),
    },
    isReconciled,
    isSumConfirmed,
    needsQrCode:
      isAccessKeyExpected(sections) &&
      (header.accessKey === null || !isReconciled),
    storeConfidence: store.confidence,
  };
}
