import { sumBy, windowed } from "es-toolkit";

import type { QrFields } from "../fiscal/qr-payload";
import type { LocalDate } from "../primitives";
import { buildLine } from "./build-line";
import { classifyRow, type ClassifiedRow } from "./classify-row";
import { findFailReason } from "./fail-reason";
import type { SumCheck } from "./line-confidence";
import { type ParsedItem, parseItems } from "./parse-items";
import { resemblesBrazilianGtin } from "./read-barcode";
import { listDoubtfulHeaderRows, readHeader } from "./read-header";
import {
  CONFIDENCE_THRESHOLD,
  type LineReading,
  type ReadingResult,
} from "./receipt-reading";
import { reconcileLines, sumDiscounts, sumLineTotals } from "./reconcile-lines";
import { splitSections } from "./split-sections";
import type { TextRow } from "./text-row";
import { choosePayableCents, listAdjustments, parseTotals } from "./totals";

export type Interpretation = {
  result: ReadingResult;
  /** The lines add up to the total. */
  isReconciled: boolean;
  /** The rows for which another attempt at recognition could improve the result. */
  doubtfulRows: TextRow[];
};

/** The cost of an amount payable that the lines do not lead to, by whether they add up to another printed amount. */
const DISAGREEMENT_COSTS = { reconciled: 6, unreconciled: 3 };
/** A larger share of the total without lines is a missing section rather than a misreading. */
const MAX_MISREAD_SHARE = 0.15;

/** A misread number breaks the sequence twice, so only a gap between two consecutive pairs counts. */
function hasSequenceGap(sequenceNumbers: (number | null)[]): boolean {
  return windowed(
    [-1, 0, ...sequenceNumbers.map((number) => number ?? NaN)],
    4,
  ).some(
    ([first = NaN, second = NaN, third = NaN, fourth = NaN]) =>
      second === first + 1 && third > second + 1 && fourth === third + 1,
  );
}

function listDoubtfulItemRows(
  item: ParsedItem,
  line: LineReading | null,
  isReconciled: boolean,
): ClassifiedRow[] {
  if (!line || line.confidence < CONFIDENCE_THRESHOLD) return item.rows;
  const isChecked = isReconciled || item.candidates[0]?.isVerified;
  const hasBadBarcode =
    line.barcode === null && resemblesBrazilianGtin(line.code ?? "");
  return [
    ...item.rows.filter(
      (row) =>
        (row.hasAmount && !isChecked) || (row.startsWithCode && hasBadBarcode),
    ),
    ...(isReconciled ? [] : item.adjustmentRows),
  ];
}

/** Turns the recognised rows of a whole receipt into a reading. No row about the buyer or the payment is in the result. */
export function interpretRows(
  textRows: TextRow[],
  qrFields: QrFields | null,
  today: LocalDate,
): Interpretation {
  const rows = textRows
    .filter((row) => row.attempts[0].text !== "")
    .map(classifyRow);
  const sections = splitSections(rows);
  const header = readHeader(sections, qrFields, today);
  const { items, sequenceNumbers, surchargeCents } = parseItems(
    sections.itemRows,
  );
  const printedTotals = parseTotals(
    sections.footerRows,
    qrFields?.totalCents ?? null,
  );
  const totals = {
    ...printedTotals,
    surchargeCents: printedTotals.surchargeCents || surchargeCents,
  };
  const { choices, isReconciled: matchesPrintedSum } = reconcileLines(
    items,
    totals,
  );

  const failReason = findFailReason(sections, header, items, choices);
  if (failReason)
    return {
      result: { failReason },
      isReconciled: false,
      doubtfulRows: failReason === "unreadable" ? sections.itemRows : [],
    };

  const grossCents = sumLineTotals(choices);
  const discountCents = sumDiscounts(items, choices);
  const expectedCents = listAdjustments(totals, discountCents).map(
    (adjustment) => grossCents + adjustment,
  );
  const totalCents = choosePayableCents(
    totals,
    expectedCents,
    DISAGREEMENT_COSTS[matchesPrintedSum ? "reconciled" : "unreconciled"],
  );
  const isReconciled = matchesPrintedSum;
  const shortfallCents =
    totalCents === null ? 0 : totalCents - Math.max(...expectedCents);
  const hasShortfall =
    shortfallCents >
    (choices.every((choice) => choice?.isVerified)
      ? 0
      : MAX_MISREAD_SHARE * grossCents);
  const hasMissingSection =
    !isReconciled &&
    (hasShortfall ||
      hasSequenceGap(sequenceNumbers) ||
      sections.footerRows.length === 0);
  const failedSumCheck: SumCheck =
    totalCents === null || hasMissingSection ? "unknown" : "disagrees";

  const itemLines = items.map((item, index) => {
    const choice = choices[index];
    return choice
      ? buildLine(item, choice, isReconciled ? "agrees" : failedSumCheck)
      : null;
  });
  const lines = itemLines.filter((line) => line !== null);
  const netCents = sumBy(
    lines,
    (line) => line.lineTotalCents - line.discountCents,
  );
  const adjustmentCents =
    (isReconciled && totalCents !== null
      ? totalCents
      : (expectedCents[0] ?? netCents)) - netCents;
  const isTotalConfirmed =
    totalCents !== null && expectedCents.includes(totalCents) && isReconciled;
  return {
    result: {
      ...header,
      totalCents,
      adjustmentCents,
      hasMissingSection,
      lines,
    },
    isReconciled,
    doubtfulRows: [
      ...listDoubtfulHeaderRows(header, sections),
      ...items.flatMap((item, index) =>
        listDoubtfulItemRows(item, itemLines[index] ?? null, isReconciled),
      ),
      ...(isTotalConfirmed ? [] : totals.rows),
    ],
  };
}
