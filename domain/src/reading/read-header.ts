import { getAccessKeyMonth, getAccessKeyTaxId } from "../fiscal/access-key";
import { isValidCnpj } from "../fiscal/cnpj";
import type { QrFields } from "../fiscal/qr-payload";
import type { LocalDate } from "../primitives";
import { findAccessKey, findKeyStateId, findTaxId } from "./fiscal-fields";
import { selectIssuerRows } from "./issuer-rows";
import { findPurchaseTime } from "./purchase-time";
import type { ReceiptReading } from "./receipt-reading";
import type { Sections } from "./split-sections";

export type Header = Pick<
  ReceiptReading,
  "taxId" | "accessKey" | "misreadKeyStateId" | "purchaseDate" | "purchaseTime"
>;

/** The counters of an ECF, the fiscal printer that preceded the access key. */
const ECF_COUNTER = /\bCCF ?:/;

/** Reads the fields that identify the issuer and the purchase, wherever they are printed. */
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
    taxId:
      keyTaxId && isValidCnpj(keyTaxId)
        ? keyTaxId
        : findTaxId(issuerRows, rows),
    accessKey,
    misreadKeyStateId: accessKey ? undefined : findKeyStateId(rows),
    purchaseDate: qrFields?.purchaseDate ?? printedTime.purchaseDate,
    purchaseTime: qrFields?.purchaseTime ?? printedTime.purchaseTime,
  };
}

export function isAccessKeyExpected({ headerRows }: Sections): boolean {
  return !headerRows.some((row) => ECF_COUNTER.test(row.text));
}
