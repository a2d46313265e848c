import { compact, median } from "es-toolkit";

import type { QrFields } from "../fiscal/qr-payload";
import type { LocalDate } from "../primitives";
import { classifyRow } from "./classify-row";
import { hasCnpj } from "./fiscal-fields";
import { parseItems } from "./parse-items";
import { readHeader } from "./read-header";
import { sumLineTotals } from "./reconcile-items";
import { splitSections } from "./split-sections";
import type { TextRow } from "./text-row";
import { parseTotals } from "./totals";

export type RecognizedPhoto = { rows: TextRow[]; qrFields: QrFields | null };

/** What one photo shows of a purchase. A field that is not in the photo is null. */
export type PhotoSummary = RecognizedPhoto & {
  /** The other rows are alike on all of a store's receipts, so only these show an overlap. */
  itemRows: TextRow[];
  hasHeader: boolean;
  hasFooter: boolean;
  accessKey: string | null;
  taxId: string | null;
  purchaseDate: LocalDate | null;
  purchaseMinute: string | null;
  /** The largest amount in the totals, which is the one before discounts. */
  grossTotalCents: number | null;
  lineSumCents: number;
  /** Null when the items are not numbered. The median ignores misread numbers. */
  medianItemNumber: number | null;
};

export function summarizePhoto(
  { rows: allRows, qrFields }: RecognizedPhoto,
  today: LocalDate,
): PhotoSummary {
  const rows = allRows.filter((row) => row.text !== "");
  const sections = splitSections(rows.map(classifyRow));
  const header = readHeader(sections, qrFields, today);
  const { items, sequenceNumbers } = parseItems(sections.itemRows);
  const totals = parseTotals(sections.footerRows, null, 0);
  // Without an amount, the rows below the payments are all taken for a header.
  const isKeySection =
    items.length === 0 &&
    sections.footerRows.length === 0 &&
    header.accessKey !== null;
  const hasHeader =
    !isKeySection &&
    sections.headerRows.some(
      (row) => row.kind === "title" || row.kind === "heading" || hasCnpj(row),
    );
  return {
    rows,
    qrFields,
    itemRows: sections.itemRows,
    hasHeader,
    hasFooter: isKeySection || sections.footerRows.length > 0,
    accessKey: header.accessKey,
    taxId: header.taxId,
    purchaseDate: header.purchaseDate,
    purchaseMinute: header.purchaseTime?.slice(0, "HH:mm".length) ?? null,
    grossTotalCents:
      totals.printedCents.length > 0 ? Math.max(...totals.printedCents) : null,
    lineSumCents: sumLineTotals(
      items.map(({ candidates }) => candidates[0] ?? null),
    ),
    medianItemNumber: median(compact(sequenceNumbers)) || null,
  };
}

/** True when the two photos have a value that one purchase cannot have twice. */
export function areDifferentPurchases(
  first: PhotoSummary,
  second: PhotoSummary,
): boolean {
  const isDifferent = (field: keyof PhotoSummary) =>
    first[field] !== null &&
    second[field] !== null &&
    first[field] !== second[field];
  if (first.accessKey && second.accessKey) return isDifferent("accessKey");
  // The header and the footer can print different times, and a frame can cut the totals.
  const isSameSection =
    first.hasHeader === second.hasHeader &&
    first.hasFooter === second.hasFooter;
  return (
    isDifferent("taxId") ||
    isDifferent("purchaseDate") ||
    (isSameSection &&
      (isDifferent("purchaseMinute") || isDifferent("grossTotalCents")))
  );
}
