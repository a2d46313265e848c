import { maxBy } from "es-toolkit";

import { roundQuantity } from "../primitives";
import { type ItemText, parseItemText } from "./item-text";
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

function listItemTexts(item: ParsedItem, choice: LineCandidate): ItemText[] {
  return item.attempts.map((rows, index) => {
    const assignment =
      index === choice.attemptIndex
        ? choice.assignment
        : item.evidence.attempts[index]?.[0];
    return parseItemText(rows, assignment ?? null, item.isNumbered);
  });
}

/** `confidence` is that of the amounts. */
export function buildLine(
  item: ParsedItem,
  choice: LineCandidate,
  confidence: number,
): LineReading {
  const texts = listItemTexts(item, choice);
  const codes = texts.map(({ code }) => code).filter((code) => code !== null);
  const barcode = readBarcode(codes);
  const bestText = maxBy(
    texts.filter(({ description }) => /[A-Z]{2}/.test(description)),
    ({ legibility }) => legibility,
  );
  const isLegible =
    bestText !== undefined && bestText.legibility >= MIN_LEGIBILITY;
  const qty = roundQuantity(choice.qty);
  const printedUnit = choice.assignment.quantity?.unit ?? null;
  return {
    rawText: bestText?.description ?? "",
    code: barcode ?? codes[0]?.text.slice(0, MAX_CODE_LENGTH) ?? null,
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
