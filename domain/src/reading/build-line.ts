import { roundQuantity } from "../primitives";
import { parseItemText } from "./item-text";
import type { LineCandidate } from "./line-candidates";
import type { ParsedItem } from "./parse-items";
import { mergeRegions } from "./photo-region";
import { readBarcode } from "./read-barcode";
import type { LineReading } from "./receipt-reading";
import { getSaleUnit } from "./units";

const MAX_CODE_LENGTH = 60;
const MIN_LEGIBILITY = 0.78;
/** Below the threshold, because the user must name the product. */
const ILLEGIBLE_CONFIDENCE = 0.3;

/** `confidence` is that of the amounts. */
export function buildLine(
  item: ParsedItem,
  choice: LineCandidate,
  confidence: number,
): LineReading {
  const { code, description, legibility } = parseItemText(
    item.cleanedRows,
    choice.assignment,
    item.isNumbered,
  );
  const barcode = code && readBarcode(code);
  const rawText = /[A-Z]{2}/.test(description) ? description : "";
  const isLegible = rawText !== "" && legibility >= MIN_LEGIBILITY;
  const qty = roundQuantity(choice.qty);
  const printedUnit = choice.assignment.quantity?.unit ?? null;
  return {
    rawText,
    code: barcode ?? code?.text.slice(0, MAX_CODE_LENGTH) ?? null,
    barcode,
    qty,
    unit: getSaleUnit(printedUnit, qty),
    printedUnit,
    unitPriceCents: choice.unitPriceCents,
    lineTotalCents: choice.lineTotalCents,
    discountCents: Math.min(
      choice.lineTotalCents,
      item.evidence.discountCents + choice.inlineDiscountCents,
    ),
    confidence: isLegible ? confidence : ILLEGIBLE_CONFIDENCE,
    region: mergeRegions(item.rows.flatMap(({ region }) => region ?? [])),
  };
}
