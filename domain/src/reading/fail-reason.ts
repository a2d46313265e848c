import { meanBy } from "es-toolkit";

import type { LineCandidate } from "./line-candidates";
import type { Header } from "./read-header";
import {
  MAX_RECEIPT_LINE_COUNT,
  type ReadingFailReason,
} from "./receipt-reading";
import type { ParsedItem } from "./parse-items";
import type { Sections } from "./split-sections";
import { getMeanConfidence } from "./text-row";

const MIN_LEGIBLE_CONFIDENCE = 0.85;

/** Slips and tickets have amounts too, but no product codes and no multiplications. */
function isItemized(
  { rows }: ParsedItem,
  choice: LineCandidate | null | undefined,
): boolean {
  if (!choice) return false;
  const { quantity } = choice.assignment;
  const hasMarkedQuantity =
    quantity !== null && (quantity.isBeforeTimesSign || quantity.unit !== null);
  return (
    (choice.isVerified && hasMarkedQuantity) ||
    rows.some(
      (row) => row.startsWithCode && row.hasDescription && row.hasAmount,
    )
  );
}

/** Returns null when the rows are a receipt with readable items. */
export function findFailReason(
  sections: Sections,
  header: Header,
  items: ParsedItem[],
  choices: (LineCandidate | null)[],
): ReadingFailReason | null {
  const { headerRows, itemRows, footerRows } = sections;
  if (items.length > MAX_RECEIPT_LINE_COUNT) return "tooManyLines";
  const hasTitle = headerRows.some((row) => row.kind === "title");
  const isFiscal = hasTitle || header.accessKey !== null;
  const hasLines = choices.some((choice) => choice !== null);
  if (
    hasLines &&
    (isFiscal || items.some((item, index) => isItemized(item, choices[index])))
  )
    return null;

  const textRows = [...headerRows, ...itemRows, ...footerRows].filter(
    (row) => row.text.length > 3,
  );
  const isLegible =
    meanBy(textRows, (row) => getMeanConfidence(row.attempts[0])) >=
    MIN_LEGIBLE_CONFIDENCE;
  if (!isLegible) return "unreadable";
  if (!isFiscal) return "notReceipt";
  const hasTotal = footerRows.some((row) => row.hasAmount);
  return hasTitle && hasTotal && items.length === 0
    ? "summaryOnly"
    : "unreadable";
}
