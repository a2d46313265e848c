import { type Options, stringify } from "csv-stringify/sync";

import { formatCnpj } from "../fiscal/cnpj";
import type { Language } from "../primitives";
import type { Receipt, ReceiptDetail } from "../receipts/receipt";

type ExportedReceipt = Pick<
  Receipt,
  "id" | "status" | "store" | "purchasedAt"
> & {
  detail: Pick<ReceiptDetail, "taxId" | "lines"> | null;
};

const TEXTS = {
  pt: {
    header: [
      "Data",
      "Mercado",
      "CNPJ",
      "Descrição na nota",
      "Produto",
      "Código de barras",
      "Quantidade",
      "Unidade",
      "Preço unitário",
      "Total",
      "Desconto",
      "Compartilhado",
      "Nota",
      "Situação",
    ],
    published: "publicada",
    unpublished: "em revisão",
    yes: "sim",
    no: "não",
  },
  en: {
    header: [
      "Date",
      "Store",
      "CNPJ",
      "Receipt description",
      "Product",
      "Barcode",
      "Quantity",
      "Unit",
      "Unit price",
      "Total",
      "Discount",
      "Shared",
      "Receipt",
      "Status",
    ],
    published: "published",
    unpublished: "in review",
    yes: "yes",
    no: "no",
  },
};

function formatDecimal(value: number, fractionDigitCount: number): string {
  return value.toFixed(fractionDigitCount).replace(".", ",");
}

function createRows(
  { id, status, store, purchasedAt, detail }: ExportedReceipt,
  language: Language,
): (string | null)[][] {
  if (!detail) return [];
  return detail.lines.map((line) => [
    purchasedAt?.split("-").reverse().join("/") ?? null,
    store?.name ?? null,
    detail.taxId && formatCnpj(detail.taxId),
    line.rawText,
    line.productName,
    // Without the prefix, a spreadsheet shows 13 digits as 7,89E+12.
    line.barcode && `GTIN ${line.barcode}`,
    formatDecimal(line.qty, 3),
    line.unit,
    ...[line.unitPriceCents, line.lineTotalCents, line.discountCents].map(
      (cents) => formatDecimal(cents / 100, 2),
    ),
    status === "published" && line.shared
      ? TEXTS[language].yes
      : TEXTS[language].no,
    id,
    status === "published"
      ? TEXTS[language].published
      : TEXTS[language].unpublished,
  ]);
}

/** As a Brazilian spreadsheet expects, with decimal commas in the cells and a byte order mark before the header. */
const CSV_OPTIONS: Options = {
  delimiter: ";",
  record_delimiter: "windows",
  quoted_match: /[\r\n]/,
  escape_formulas: true,
};

export function createCsvHeader(language: Language): string {
  return stringify([TEXTS[language].header], { ...CSV_OPTIONS, bom: true });
}

/** Writes one row per receipt line. */
export function createReceiptCsv(
  receipt: ExportedReceipt,
  language: Language,
): string {
  return stringify(createRows(receipt, language), CSV_OPTIONS);
}
