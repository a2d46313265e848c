import { roundQuantity } from "../primitives";
import { parseItemText } from "./item-text";
import type { LineCandidate } from "./line-candidates";
import { rateLine, type SumCheck } from "./line-confidence";
import { restoreDigits } from "./lookalikes";
import type { ParsedItem } from "./parse-items";
import { readBarcode } from "./read-barcode";
import type { LineReading } from "./receipt-reading";
import { getSaleUnit } from "./units";
import { minBy } from "es-toolkit";

const MAX_CODE_LENGTH = 60;
/** Below the threshold, because the user must name the product. */
const UNDESCRIBED_CONFIDENCE = 0.3;

export function buildLine(
  item: ParsedItem,
  choice: LineCandidate,
  sumCheck: SumCheck,
): LineReading {
  const texts = item.attempts.map((rows, index) => {
    const assignment =
      index === choice.attemptIndex
        ? choice.assignment
        : minBy(item.evidence.attempts[index] ?? [], ({ cost }) => cost);
    return parseItemText(
      rows,
      assignment ?? null,
      item.sequenceNumber !== null,
    );
  });
  const codes = texts.map(({ code }) => code).filter((code) => code !== null);
  const barcode = readBarcode(codes);
  const printedCode = codes[0]?.text.slice(0, MAX_CODE_LENGTH) ?? null;
  const rawText =
    texts.find(({ description }) => /[A-Z]{2}/.test(description))
      ?.description ?? "";
  const qty = roundQuantity(choice.qty);
  return {
    rawText,
    code:
      barcode ??
      (printedCode &&
      /^\d*[A-Z]\d*$/.test(printedCode) &&
      !/^[A-Z]/.test(printedCode)
        ? restoreDigits(printedCode)
        : printedCode),
    barcode,
    qty,
    unit: getSaleUnit(choice.assignment.quantity?.unit ?? null, qty),
    unitPriceCents: choice.unitPriceCents,
    lineTotalCents: choice.lineTotalCents,
    discountCents: Math.min(
      choice.lineTotalCents,
      item.evidence.discountCents + choice.inlineDiscountCents,
    ),
    confidence:
      rawText === ""
        ? UNDESCRIBED_CONFIDENCE
        : rateLine(choice, item.candidates, sumCheck),
  };
}
