import { pick } from "es-toolkit";

import { AppError } from "../errors";
import { guessCategory } from "../products/describe-product";
import type { ProductSummary } from "../products/product";
import { MIN_READING_CONFIDENCE } from "../reading/receipt-reading";
import { contradictsPrint } from "./contradicts-print";
import type { ReviewedLine } from "./operations";
import { mayBeCase } from "./printed-units";
import { getPrivateReason, isBlockingReason } from "./private-reason";
import {
  ORIGINAL_LINE_FIELDS,
  type ReadReceipt,
  type ReceiptDetail,
  type ReceiptLine,
  receiptLineSchema,
} from "./receipt";
import {
  getLineTotalCents,
  isRepriced,
  reconcileLines,
} from "./reconciliation";

type LineValues = Omit<ReviewedLine, "amountsConfirmed">;

/** The catalogue's products for the `productId` values that the user chose. */
type ChosenProducts = Map<string, ProductSummary>;

export function hasDoubtfulAmounts(line: ReceiptLine): boolean {
  return line.confidence < MIN_READING_CONFIDENCE || mayBeCase(line);
}

function getOriginalLine(line: ReceiptLine): ReceiptLine {
  return { ...line, ...line.original };
}

export function isProductChanged(
  line: Pick<ReceiptLine, "productId" | "productName">,
  storedLine: ReceiptLine | undefined,
): boolean {
  return (
    line.productId !== storedLine?.productId ||
    line.productName !== storedLine.productName
  );
}

function createAddedLine(values: LineValues): ReceiptLine {
  return receiptLineSchema.parse({
    ...values,
    rawText: "",
    code: null,
    barcode: null,
    lineTotalCents: getLineTotalCents(values, undefined),
    discountCents: 0,
    confidence: 1,
    category: guessCategory(values.productName),
    candidates: [],
    edited: true,
    isAdded: true,
  });
}

/** Returns `storedLine` with the user's values, or a new line when it is undefined. */
export function applyLineValues(
  values: LineValues,
  storedLine: ReceiptLine | undefined,
  chosenProducts: ChosenProducts = new Map(),
): ReceiptLine {
  const baseLine = storedLine ?? createAddedLine(values);
  const originalLine = getOriginalLine(baseLine);
  const line: ReceiptLine = {
    ...baseLine,
    ...values,
    lineTotalCents: getLineTotalCents(values, originalLine),
    candidates: [],
    original: pick(originalLine, ORIGINAL_LINE_FIELDS),
  };
  if (!isProductChanged(values, storedLine)) return line;

  const { productId, productName } = values;
  const product = chosenProducts.get(productId ?? "") ?? {
    canonicalName: productName,
    barcode: null,
    category: guessCategory(productName),
  };
  return {
    ...line,
    category: product.category,
    isRenamed: true,
    isReplaced: !line.isAdded && contradictsPrint(line, product),
  };
}

/** Like `applyLineValues`, and keeps private what can never be shared. */
export function applyReviewedLine(
  { amountsConfirmed, ...values }: ReviewedLine,
  detail: ReceiptDetail,
  chosenProducts: ChosenProducts,
): ReceiptLine {
  const storedLine = detail.lines.find(({ id }) => id === values.id);
  const line = applyLineValues(values, storedLine, chosenProducts);
  if (!line.shared) return line;
  if (isBlockingReason(getPrivateReason(line, detail.businessType)))
    return { ...line, shared: false };
  if (!amountsConfirmed && hasDoubtfulAmounts(getOriginalLine(line)))
    throw new AppError(
      "invalidInput",
      `Line ${line.id} has doubtful amounts and requires amountsConfirmed to be shared`,
    );
  return line;
}

/** An original that is itself edited was typed under an earlier release, which did not keep the reading. */
function getAmountSource(line: ReceiptLine): "print" | "repair" | "user" {
  const originalLine = getOriginalLine(line);
  if (line.isAdded) return "user";
  if (originalLine.edited) return "repair";
  if (!isRepriced(line, originalLine)) return "print";
  return hasDoubtfulAmounts(originalLine) ? "repair" : "user";
}

/** Sets `edited` on each line that is neither as printed nor a correction. */
export function markEditedLines(
  lines: ReceiptLine[],
  { receipt, detail }: ReadReceipt,
): ReceiptLine[] {
  const keptIds = new Set(lines.map(({ id }) => id));
  // An amount of the user's own, or the removal of a clear line, could make any repair add up.
  const areRepairsReconciled =
    detail.lines.every(
      (line) => keptIds.has(line.id) || hasDoubtfulAmounts(line),
    ) &&
    !lines.some((line) => getAmountSource(line) === "user") &&
    reconcileLines(
      lines,
      { ...detail, lines: lines.map(getOriginalLine) },
      receipt.totalCents,
    ).matchesTotal;
  return lines.map((line) => {
    const source = getAmountSource(line);
    const isAmountEdited =
      source === "user" || (source === "repair" && !areRepairsReconciled);
    return { ...line, edited: isAmountEdited || line.isReplaced };
  });
}

/** Returns the print that a product may be found by, named from and remembered under. It must not override the user's choice. */
export function getProductPrint(
  line: ReceiptLine,
): Pick<ReceiptLine, "rawText" | "code" | "barcode"> {
  const originalLine = getOriginalLine(line);
  if (line.isReplaced) return { rawText: "", code: null, barcode: null };
  const isMatchRejected =
    line.unit !== originalLine.unit ||
    (originalLine.productId !== null && line.productId === null);
  return {
    rawText: line.rawText,
    code: line.code,
    barcode: isMatchRejected ? null : line.barcode,
  };
}
