import { AppError } from "../errors";
import { MIN_READING_CONFIDENCE } from "../reading/receipt-reading";
import type { ReviewedLine } from "./operations";
import type { ReceiptDetail, ReceiptLine } from "./receipt";
import {
  getLineTotalCents,
  isRepriced,
  reconcileLines,
} from "./reconciliation";

const ADDED_LINE_DEFAULTS = {
  code: null,
  barcode: null,
  discountCents: 0,
  printedUnit: null,
  region: null,
  confidence: 1,
  category: "other",
} as const;

/** Returns the lines to store at publication: the user's choices over what was read. */
export function applyReviewedLines(
  reviewedLines: ReviewedLine[],
  detail: ReceiptDetail,
  totalCents: number | null,
): ReceiptLine[] {
  const readLinesById = new Map(detail.lines.map((line) => [line.id, line]));
  const { matchesTotal } = reconcileLines(reviewedLines, detail, totalCents);

  return reviewedLines.map(({ amountsConfirmed, ...line }) => {
    const readLine = readLinesById.get(line.id);
    if (
      line.shared &&
      !amountsConfirmed &&
      readLine &&
      readLine.confidence < MIN_READING_CONFIDENCE
    ) {
      throw new AppError(
        "invalidInput",
        `Line ${line.id} has low confidence and requires amountsConfirmed to be shared`,
      );
    }
    return {
      ...(readLine ?? { ...ADDED_LINE_DEFAULTS, rawText: line.productName }),
      ...line,
      lineTotalCents: getLineTotalCents(line, readLine),
      candidates: [],
      edited: isRepriced(line, readLine) && !matchesTotal,
    };
  });
}
