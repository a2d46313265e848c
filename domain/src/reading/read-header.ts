import { getAccessKeyMonth, getAccessKeyTaxId } from "../fiscal/access-key";
import { isValidCnpj } from "../fiscal/cnpj";
import type { QrFields } from "../fiscal/qr-payload";
import type { LocalDate } from "../primitives";
import type { ClassifiedRow } from "./classify-row";
import {
  findAccessKey,
  findKeyRows,
  findTaxId,
  hasCnpj,
} from "./fiscal-fields";
import { findPurchaseTime, getDateConfidence } from "./purchase-time";
import type { ReceiptReading } from "./receipt-reading";
import { type Sections, splitSections } from "./split-sections";
import { findStoreFields, selectIssuerRows } from "./store-fields";
import { getMeanConfidence } from "./text-row";

export type Header = Pick<
  ReceiptReading,
  | "storeName"
  | "address"
  | "taxId"
  | "accessKey"
  | "purchaseDate"
  | "purchaseTime"
>;

/** The counters of an ECF, the fiscal printer that preceded the access key. */
const ECF_COUNTER = /\bCCF ?:/;
const MIN_DATE_CONFIDENCE = 0.9;
const MIN_ISSUER_CONFIDENCE = 0.9;
/** The totals end at a payment row, or after this many rows. */
const MAX_TOTALS_ROW_COUNT = 8;

/** Reads the fields that identify the store and the purchase, wherever they are printed. */
export function readHeader(
  { headerRows, footerRows }: Sections,
  qrFields: QrFields | null,
  today: LocalDate,
): Header {
  const rows = [...headerRows, ...footerRows];
  const issuerRows = selectIssuerRows(headerRows);
  const accessKey = qrFields?.accessKey ?? findAccessKey(rows);
  const keyTaxId = accessKey && getAccessKeyTaxId(accessKey);
  const printedTime = findPurchaseTime(
    rows,
    accessKey && getAccessKeyMonth(accessKey),
    today,
  );
  return {
    ...findStoreFields(issuerRows),
    taxId:
      keyTaxId && isValidCnpj(keyTaxId)
        ? keyTaxId
        : findTaxId(issuerRows, rows),
    accessKey,
    purchaseDate: qrFields?.purchaseDate ?? printedTime.purchaseDate,
    purchaseTime: qrFields?.purchaseTime ?? printedTime.purchaseTime,
  };
}

export function isAccessKeyExpected({ headerRows }: Sections): boolean {
  return !headerRows.some((row) => ECF_COUNTER.test(row.text));
}

function hasClearDate(rows: ClassifiedRow[]): boolean {
  return rows.some((row) => getDateConfidence(row) >= MIN_DATE_CONFIDENCE);
}

/** True when `topRows` already include the totals, the date and the access key, so later rows are of no use. */
export function hasEveryField(
  topRows: ClassifiedRow[],
  qrFields: QrFields | null,
): boolean {
  const sections = splitSections(topRows);
  const { headerRows, footerRows } = sections;
  const hasTotals =
    footerRows.length >= MAX_TOTALS_ROW_COUNT ||
    footerRows.slice(1).some((row) => row.kind === "payment" && row.hasAmount);
  const rows = [...headerRows, ...footerRows];
  return (
    hasTotals &&
    (Boolean(qrFields?.purchaseDate) || hasClearDate(rows)) &&
    (qrFields !== null ||
      !isAccessKeyExpected(sections) ||
      findAccessKey(rows) !== null)
  );
}

/** Returns the rows that could supply or correct the fields of `header`. */
export function listDoubtfulHeaderRows(
  header: Header,
  sections: Sections,
): ClassifiedRow[] {
  const { headerRows, footerRows } = sections;
  const rows = [...headerRows, ...footerRows];
  const isKeyMissing =
    header.accessKey === null && isAccessKeyExpected(sections);
  return [
    ...selectIssuerRows(headerRows).filter(
      (row) =>
        row.text.length > 8 &&
        getMeanConfidence(row.attempts[0]) < MIN_ISSUER_CONFIDENCE,
    ),
    ...(header.taxId ? [] : headerRows.filter(hasCnpj)),
    ...(isKeyMissing ? findKeyRows(rows) : []),
    ...(hasClearDate(rows)
      ? []
      : rows.filter(
          (row) => /\d\d ?[/:] ?\d\d/.test(row.text) && !hasCnpj(row),
        )),
  ];
}
