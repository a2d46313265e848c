import { interpretRows } from "@notinha/domain/reading/interpret-rows";
import type {
  LineReading,
  ReadingResult,
  ReceiptReading,
} from "@notinha/domain/reading/receipt-reading";
import {
  createCertainText,
  type RecognizedText,
  type TextRow,
} from "@notinha/domain/reading/text-row";
import { deburr } from "es-toolkit";

import {
  getLineTotalCents,
  getPurchasedItems,
  type SampleReceipt,
} from "@/dev/receipt-generator/sample-receipt";

export const READING_DATE = "2027-01-10";

export const HEADER_ROWS = [
  "SUPERMERCADO BOA COMPRA LTDA",
  "CNPJ: 11.222.333/0001-81",
  "RUA DAS ACACIAS, 120, CENTRO, CAMPINAS - SP",
  "DOCUMENTO AUXILIAR DA NOTA FISCAL DE CONSUMIDOR ELETRONICA",
];
export const HEADING_ROW = "CODIGO DESCRICAO QTD UN VL UNIT VL TOTAL";

/** Builds a text as the recogniser returns it. `[95]` is a 9 that may be a 5. */
export function buildRecognizedText(printedText: string): RecognizedText {
  const text = deburr(printedText).toUpperCase().trim().replace(/ {3,}/g, "  ");
  const probabilities = [...text.matchAll(/\[(\w)(\w)\]|./g)].flatMap(
    ([character, likely, alternative]) =>
      likely && alternative
        ? { [likely]: 0.6, [alternative]: 0.39 }
        : createCertainText(character).probabilities,
  );
  return { text: text.replace(/\[(\w)\w\]/g, "$1"), probabilities };
}

export function buildRows(texts: string[]): TextRow[] {
  return texts.map(buildRecognizedText);
}

/** Cuts `rows` into the rows of `photoCount` overlapping photos. */
export function splitRows(
  rows: string[],
  photoCount: number,
  overlapRowCount: number,
): string[][] {
  const stride = Math.ceil(rows.length / photoCount);
  return Array.from({ length: photoCount }, (_, index) =>
    rows.slice(index * stride, (index + 1) * stride + overlapRowCount),
  );
}

export function interpretTexts(texts: string[]): ReadingResult {
  return interpretRows(buildRows(texts), null, READING_DATE).result;
}

export function requireReading(result: ReadingResult): ReceiptReading {
  if ("failReason" in result)
    throw new Error(
      `Expected a reading, but failReason is ${result.failReason}.`,
    );
  return result;
}

export function readTexts(texts: string[]): ReceiptReading {
  return requireReading(interpretTexts(texts));
}

/** Reads a receipt with a usual header and the given item and total rows. */
export function readBody(bodyRows: string[]): ReceiptReading {
  return readTexts([...HEADER_ROWS, HEADING_ROW, ...bodyRows]);
}

export function listReadAmounts({ lines }: ReceiptReading): number[][] {
  return lines.map((line) => [
    line.qty,
    line.unitPriceCents,
    line.lineTotalCents,
    line.discountCents,
  ]);
}

export function listPrintedAmounts(receipt: SampleReceipt): number[][] {
  return getPurchasedItems(receipt).map((item) => [
    item.qty,
    item.unitPriceCents,
    getLineTotalCents(item),
    item.discountCents ?? 0,
  ]);
}

export function buildLineReading(
  overrides: Partial<LineReading> = {},
): LineReading {
  const { qty = 1, unitPriceCents = 499 } = overrides;
  return {
    rawText: "ARROZ BRANCO SERRA 5KG",
    code: null,
    barcode: null,
    qty,
    unit: "un",
    unitPriceCents,
    lineTotalCents: Math.round(qty * unitPriceCents),
    discountCents: 0,
    confidence: 0.99,
    printedUnit: null,
    region: null,
    ...overrides,
  };
}
