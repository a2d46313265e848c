import { randomInt } from "node:crypto";

import { parseGlobalGtin } from "@notinha/domain/fiscal/gtin";
import type { City } from "@notinha/domain/geography/area";
import { STATES } from "@notinha/domain/geography/states";
import type { LocalDate } from "@notinha/domain/primitives";
import type { ReceiptReading } from "@notinha/domain/reading/receipt-reading";

import { createAccessKey, createCnpj } from "../receipt-generator/identifiers";
import {
  getLineTotalCents,
  getTotalCents,
  type SampleItem,
  type SampleReceipt,
  type SampleStore,
} from "../receipt-generator/sample-receipt";

const MAX_RECEIPT_NUMBER = 999_999_999;
const MAX_STORES_PER_CITY = 10;

/** The tax id and the street number derive from `city` and `storeIndex`. */
export function createSampleStore(
  city: City,
  name: string,
  storeIndex = 0,
): SampleStore {
  return {
    name,
    taxId: createCnpj(Number(city.id) * MAX_STORES_PER_CITY + storeIndex),
    address: `Rua das Araucárias, ${410 + 300 * storeIndex}, Centro, ${city.name} - ${city.stateCode}`,
  };
}

/** Each call gives a new access key, so that no purchase is a duplicate of another. */
export function createPurchase(
  store: SampleStore,
  date: LocalDate,
  items: SampleItem[],
): SampleReceipt {
  const receiptNumber = randomInt(MAX_RECEIPT_NUMBER);
  // The key's state outranks the printed one, so the two must agree.
  const state = STATES.find(({ code }) => store.address.endsWith(code));
  const accessKey = createAccessKey(
    store.taxId,
    date,
    receiptNumber,
    state?.id,
  );
  return { store, date, time: "09:40:12", accessKey, items };
}

/** Returns the error-free reading of `purchase`. */
export function createSampleReading(purchase: SampleReceipt): ReceiptReading {
  return {
    storeName: purchase.store.name,
    businessType: "grocery",
    taxId: purchase.store.taxId,
    address: purchase.store.address,
    purchaseDate: purchase.date,
    purchaseTime: purchase.time,
    totalCents: getTotalCents(purchase),
    adjustmentCents: 0,
    accessKey: purchase.accessKey,
    hasMissingSection: false,
    lines: purchase.items.map((item) => ({
      rawText: item.description,
      code: item.code,
      barcode: parseGlobalGtin(item.code),
      qty: item.qty,
      unit: item.unit === "KG" ? "kg" : "un",
      unitPriceCents: item.unitPriceCents,
      lineTotalCents: getLineTotalCents(item),
      printedUnit: item.unit.toUpperCase(),
      region: null,
      discountCents: item.discountCents ?? 0,
      confidence: 1,
    })),
  };
}
