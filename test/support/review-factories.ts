import {
  createQueuedReceipt,
  type Receipt,
  type ReceiptDetail,
  type ReceiptLine,
} from "@notinha/domain/receipts/receipt";

import { buildLineReading } from "./reading-factories";
import { buildStore } from "./store-factories";

export const REVIEW_TIME = Date.parse("2027-03-20T12:00:00-03:00");

export function buildReceiptLine(
  overrides: Partial<ReceiptLine> = {},
): ReceiptLine {
  return {
    ...buildLineReading({
      rawText: "CAFE SERRA ALTA 500G",
      unitPriceCents: 1000,
      ...overrides,
    }),
    id: "coffee",
    productId: "coffee",
    productName: "Café Serra Alta 500 g",
    category: "coffee",
    candidates: [],
    shared: false,
    edited: false,
    original: null,
    isAdded: false,
    isRenamed: false,
    isReplaced: false,
    ...overrides,
  };
}

export function buildReadyReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    ...createQueuedReceipt("receipt", "user", [], REVIEW_TIME),
    status: "ready",
    store: buildStore({ id: "boa-vista", name: "Mercado Boa Vista" }),
    purchasedAt: "2027-03-20",
    totalCents: 1000,
    lineCount: 1,
    ...overrides,
  };
}

export function buildReceiptDetail(
  overrides: Partial<ReceiptDetail> = {},
): ReceiptDetail {
  return {
    id: "receipt",
    userId: "user",
    taxId: null,
    printedStore: null,
    purchaseTime: null,
    accessKeyMonth: null,
    adjustmentCents: 0,
    hasMissingSection: false,
    businessType: "grocery",
    replacesPart: false,
    isRedated: false,
    lines: [buildReceiptLine()],
    ...overrides,
  };
}
