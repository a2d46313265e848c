import type { ClassifiedRow } from "./classify-row";
import type { ParsedItem } from "./parse-items";
import { resemblesBrazilianGtin } from "./read-barcode";
import { MIN_READING_CONFIDENCE, type LineReading } from "./receipt-reading";
import { getMeanConfidence } from "./text-row";

const MIN_CLEAR_CONFIDENCE = 0.85;

/** Lists the rows of `item` that are worth recognising again. `isSumConfirmed` means that the lines add up as they were read. */
export function listDoubtfulItemRows(
  item: ParsedItem,
  line: LineReading | null,
  isSumConfirmed: boolean,
): ClassifiedRow[] {
  const adjustmentRows = isSumConfirmed ? [] : item.adjustmentRows;
  if (!line || line.confidence < MIN_READING_CONFIDENCE)
    return [...item.rows, ...adjustmentRows];
  const hasUncheckedAmounts =
    !isSumConfirmed && !item.candidates[0]?.isVerified;
  const hasMisreadBarcode =
    line.barcode === null && resemblesBrazilianGtin(line.code ?? "");
  const isDoubtful = (row: ClassifiedRow) =>
    (row.hasAmount && hasUncheckedAmounts) ||
    (row.startsWithCode && hasMisreadBarcode) ||
    getMeanConfidence(row.attempts[0]) < MIN_CLEAR_CONFIDENCE;
  return [...item.rows.filter(isDoubtful), ...adjustmentRows];
}
