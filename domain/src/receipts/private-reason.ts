import { z } from "zod";

import { classifyDescription } from "../products/classify-description";
import type { BusinessType } from "../reading/business-type";
import type { ReceiptLine } from "./receipt";

const MAX_TOKEN_PRICE_CENTS = 5;

/** The user cannot share such a line as it is. */
const blockingReasonSchema = z.enum(["fee", "tokenPrice", "illegible"]);

export const privateReasonSchema = z.enum([
  ...blockingReasonSchema.options,
  "health",
  "unknownKind",
  "notGrocer",
  "privateBefore",
]);
export type PrivateReason = z.infer<typeof privateReasonSchema>;

type AssessedLine = Pick<
  ReceiptLine,
  | "rawText"
  | "barcode"
  | "productId"
  | "productName"
  | "category"
  | "unitPriceCents"
  | "lineTotalCents"
  | "discountCents"
  | "isRenamed"
>;

export function isBlockingReason(reason: PrivateReason | null): boolean {
  return blockingReasonSchema.safeParse(reason).success;
}

export function hasTokenPrice(line: AssessedLine): boolean {
  return (
    line.unitPriceCents <= MAX_TOKEN_PRICE_CENTS ||
    line.discountCents >= line.lineTotalCents
  );
}

/** Returns why a line starts private, or null. An unknown `businessType` is not taken for a grocer's. */
export function getPrivateReason(
  line: AssessedLine,
  businessType: BusinessType | null,
): PrivateReason | null {
  const printed = classifyDescription(line.rawText);
  const named = classifyDescription(line.productName);
  if (printed.isFee || named.isFee) return "fee";
  if (hasTokenPrice(line)) return "tokenPrice";
  // The operator's catalogue gives a barcode a legible name, whatever the print.
  const hasOtherName =
    line.productId !== null ||
    line.isRenamed ||
    (line.barcode !== null && !named.isIllegible);
  if (printed.isIllegible && !hasOtherName) return "illegible";
  if (
    printed.isHealthItem ||
    named.isHealthItem ||
    line.category === "pharmacy"
  )
    return "health";
  if (businessType === "foodService" || businessType === "fuel")
    return "notGrocer";
  if (businessType !== "grocery" && !named.isGroceryKind) return "unknownKind";
  return null;
}

/** Keeps private what the user kept private in a published part of the same receipt. A line is recognised by its total. */
export function inheritPrivateLines(
  lines: ReceiptLine[],
  partLines: ReceiptLine[],
): ReceiptLine[] {
  const privateTotals = partLines
    .filter(({ shared }) => !shared)
    .map((line) => (line.original ?? line).lineTotalCents);
  return lines.map((line) =>
    !line.privateReason && privateTotals.includes(line.lineTotalCents)
      ? { ...line, shared: false, privateReason: "privateBefore" }
      : line,
  );
}
