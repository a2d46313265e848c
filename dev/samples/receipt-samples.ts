import type { LocalDate } from "@notinha/domain/primitives";

import type {
  SampleItem,
  SampleStore,
} from "../receipt-generator/sample-receipt";
import { SEED_PRODUCTS, type SeedProduct } from "../seed/products";
import { SEED_STORES } from "../seed/stores";

/** What the camera stand-in photographs. Each photo is a new purchase, with a time and an access key of its own. */
export type ReceiptSample = {
  title: string;
  store: SampleStore;
  /** Null means today. */
  date: LocalDate | null;
  items: SampleItem[];
  photo: "clear" | "sections" | "blurry" | "summary" | "paymentSlip";
};

const SAMPLE_WEIGHT_KG = 0.845;

export function createSampleItem(product: SeedProduct): SampleItem {
  return {
    code: product.code,
    description: product.description,
    qty: product.unit === "kg" ? SAMPLE_WEIGHT_KG : 1,
    unit: product.unit.toUpperCase(),
    unitPriceCents: product.typicalPriceCents,
  };
}

function createSample(
  title: string,
  storeIndex: number,
  products: SeedProduct[],
  photo: ReceiptSample["photo"] = "clear",
): ReceiptSample {
  const store = SEED_STORES[storeIndex];
  if (!store) throw new RangeError(`No seed store has index ${storeIndex}`);
  const items = products.map(createSampleItem);
  return { title, store, date: null, items, photo };
}

export const DEFAULT_RECEIPT_SAMPLE = createSample(
  "Weekly shopping",
  0,
  SEED_PRODUCTS.slice(0, 10),
);

export const RECEIPT_SAMPLES: ReceiptSample[] = [
  DEFAULT_RECEIPT_SAMPLE,
  createSample("Three items", 12, SEED_PRODUCTS.slice(12, 15)),
  createSample("Monthly shopping", 3, SEED_PRODUCTS.slice(10, 34)),
  createSample(
    "Long receipt (3 photos)",
    4,
    SEED_PRODUCTS.slice(34, 79),
    "sections",
  ),
  createSample("Blurry photo", 6, SEED_PRODUCTS.slice(0, 5), "blurry"),
  createSample(
    "Summary without items",
    6,
    SEED_PRODUCTS.slice(0, 5),
    "summary",
  ),
  createSample("Card slip", 6, SEED_PRODUCTS.slice(0, 5), "paymentSlip"),
];
