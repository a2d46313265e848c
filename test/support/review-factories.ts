import {
  createQueuedReceipt,
  type Receipt,
  type ReceiptDetail,
  type ReceiptLine,
} from "@notinha/domain/receipts/receipt";
import type { StoreSummary } from "@notinha/domain/stores/store";

export const REVIEW_TIME = Date.parse("2027-03-20T12:00:00-03:00");

export function createReceiptStore(
  overrides: Partial<StoreSummary> = {},
): StoreSummary {
  return {
    id: "boa-vista",
    name: "Mercado Boa Vista",
    address: "Rua das Araucárias, 410",
    cityId: "4106902",
    lat: -25.43,
    lng: -49.27,
    locationPrecision: "exact",
    ...overrides,
  };
}

export function createReceiptLine(
  overrides: Partial<ReceiptLine> = {},
): ReceiptLine {
  const { qty = 1, unitPriceCents = 1000 } = overrides;
  return {
    id: "coffee",
    rawText: "CAFE SERRA ALTA 500G",
    code: null,
    barcode: null,
    qty,
    unit: "un",
    unitPriceCents,
    lineTotalCents: Math.round(qty * unitPriceCents),
    discountCents: 0,
    confidence: 0.99,
    productId: "coffee",
    productName: "Café Serra Alta 500 g",
    category: "coffee",
    candidates: [],
    shared: false,
    edited: false,
    ...overrides,
  };
}

export function createReadyReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    ...createQueuedReceipt("receipt", "user", [], REVIEW_TIME),
    status: "ready",
    store: createReceiptStore(),
    purchasedAt: "2027-03-20",
    totalCents: 1000,
    lineCount: 1,
    ...overrides,
  };
}

export function createReceiptDetail(
  overrides: Partial<ReceiptDetail> = {},
): ReceiptDetail {
  return {
    id: "receipt",
    userId: "user",
    taxId: null,
    purchaseTime: null,
    accessKeyMonth: null,
    adjustmentCents: 0,
    hasMissingSection: false,
    lines: [createReceiptLine()],
    ...overrides,
  };
}
