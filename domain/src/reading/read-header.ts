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
import { findPurchaseTime, hasDate } from "./purchase-time";
import type { ReceiptReading } from "./receipt-reading";
import type { Sections } from "./split-sections";
import { findStoreFields, selectIssuerRows } from "./store-fields";

export type Header = Pick<
  ReceiptReading,
  | "storeName"
  | "address"
  | "taxId"
  | "accessKey"
  | "purchaseDate"
  | "purchaseTime"
>;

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

/** Returns the rows that could supply the fields missing from `header`. */
export function listDoubtfulHeaderRows(
  header: Header,
  { headerRows, footerRows }: Sections,
): ClassifiedRow[] {
  const rows = [...headerRows, ...footerRows];
  return [
    ...(header.taxId ? [] : headerRows.filter(hasCnpj)),
    ...(header.accessKey ? [] : findKeyRows(rows)),
    ...(header.purchaseDate
      ? []
      : rows.filter(
          (row) => /\d\d ?[/:] ?\d\d/.test(row.text) && !hasDate(row),
        )),
  ];
}
