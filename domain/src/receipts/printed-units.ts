import { classifyDescription } from "../products/classify-description";
import { describeProduct } from "../products/describe-product";
import type { LineReading } from "../reading/receipt-reading";

/** `CX` (caixa) and `FD` (fardo). `CX` also names a single carton of milk or box of soap. */
const CASE_UNIT_PATTERN = /^(CX|FD)/;

/** Six of the cheapest cartons or bottles cost more than this, so a lower price is that of one. */
const MIN_CASE_PRICE_CENTS = 1000;

function hasCaseUnit({ printedUnit }: LineReading): boolean {
  return CASE_UNIT_PATTERN.test(printedUnit ?? "");
}

function hasPieceCount({ rawText }: LineReading): boolean {
  return (classifyDescription(rawText).pieceCount ?? 1) > 1;
}

/** A scale gives a fraction, and weighed goods have neither a GTIN nor a pack size. */
function isPackPrintedAsWeight(line: LineReading): boolean {
  return (
    line.unit !== "un" &&
    Number.isInteger(line.qty) &&
    (line.barcode !== null || describeProduct(line.rawText, "un").size !== null)
  );
}

/** Keeps a pack from being priced per kilogram, and a case from being matched by the barcode of one of its pieces. */
export function correctPrintedUnit(line: LineReading): LineReading {
  if (isPackPrintedAsWeight(line)) return { ...line, unit: "un" };
  if (hasCaseUnit(line) && hasPieceCount(line))
    return { ...line, barcode: null };
  return line;
}

/** True when the print does not say whether the price is that of one piece or of a case. */
export function mayBeCase(line: LineReading): boolean {
  return (
    hasCaseUnit(line) &&
    line.unitPriceCents >= MIN_CASE_PRICE_CENTS &&
    !hasPieceCount(line)
  );
}
