import { meanBy } from "es-toolkit";

import { listKeyTaxIds } from "./fiscal-fields";
import type { Header } from "./read-header";
import {
  MAX_RECEIPT_LINE_COUNT,
  type ReadingFailReason,
} from "./receipt-reading";
import { isMarkedQuantity } from "./number-tokens";
import type { ParsedItem } from "./parse-items";
import type { Sections } from "./split-sections";
import { getMeanConfidence } from "./text-row";

/** Law 12.741 makes a receipt state its approximate taxes. A payment slip does not. */
const TAX_DISCLOSURE = /\b12\.? ?741\b/;
const MIN_LEGIBLE_CONFIDENCE = 0.85;

/** Slips and tickets have amounts too, but no product codes and no multiplications. */
function isItemized({ rows, candidates: [candidate] }: ParsedItem): boolean {
  if (!candidate) return false;
  const { quantity } = candidate.assignment;
  const hasMarkedQuantity = quantity !== null && isMarkedQuantity(quantity);
  return (
    (candidate.isVerified && hasMarkedQuantity) ||
    (rows.some((row) => row.startsWithCode && row.hasDescription) &&
      (hasMarkedQuantity || rows.length === 1))
  );
}

/** Returns null when the rows are a receipt with readable items. */
export function findFailReason(
  sections: Sections,
  header: Header,
  items: ParsedItem[],
): ReadingFailReason | null {
  const { headerRows, itemRows, footerRows } = sections;
  if (items.length > MAX_RECEIPT_LINE_COUNT) return "tooManyLines";
  const hasTitle = headerRows.some((row) => row.kind === "title");
  const isFiscal =
    hasTitle ||
    header.accessKey !== null ||
    listKeyTaxIds(footerRows).length > 0 ||
    footerRows.some((row) => TAX_DISCLOSURE.test(row.text));
  const hasTotal = footerRows.some((row) => row.hasAmount);
  // The total supplies the amount of an only item.
  const hasLines =
    items.some(({ candidates }) => candidates.length > 0) ||
    (items.length === 1 && hasTotal);
  if (hasLines && (isFiscal || items.some(isItemized))) return null;

  const isSummary = hasTitle && items.length === 0 && hasTotal;
  const textRows = [...headerRows, ...itemRows, ...footerRows].filter(
    (row) => row.text.length > 3,
  );
  const isLegible =
    meanBy(textRows, (row) => getMeanConfidence(row)) >= MIN_LEGIBLE_CONFIDENCE;
  // A key that passes its check digit was photographed sharply, whatever the QR code's modules were read as.
  if (
    header.accessKey !== null &&
    items.length === 0 &&
    !isSummary &&
    !headerRows.some((row) => row.kind === "heading")
  )
    return "itemsMissing";
  if (!isLegible) return "unreadable";
  if (!isFiscal) return "notReceipt";
  return isSummary ? "summaryOnly" : "unreadable";
}
