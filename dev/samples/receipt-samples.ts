import type { LocalDate } from "@notinha/domain/primitives";

import type {
  SampleItem,
  SampleStore,
} from "../receipt-generator/sample-receipt";
import { SEED_PRODUCTS } from "../seed/products";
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

/** Returns one unit, or a typical weight, of each of `itemCount` consecutive seeded products. */
export function listSampleItems(
  startIndex: number,
  itemCount: number,
): SampleItem[] {
  return SEED_PRODUCTS.slice(startIndex, startIndex + itemCount).map(
    (product) => ({
      code: product.code,
      description: product.description,
      qty: product.unit === "kg" ? SAMPLE_WEIGHT_KG : 1,
      unit: product.unit.toUpperCase(),
      unitPriceCents: product.typicalPriceCents,
    }),
  );
}

function createSample(
  title: string,
  storeIndex: number,
  items: SampleItem[],
  photo: ReceiptSample["photo"] = "clear",
): ReceiptSample {
  const store = SEED_STORES[storeIndex];
  if (!store) throw new RangeError(`No seed store has index ${storeIndex}`);
  return { title, store, date: null, items, photo };
}

export const DEFAULT_RECEIPT_SAMPLE = createSample(
  "Weekly shopping",
  0,
  listSampleItems(0, 10),
);

export const RECEIPT_SAMPLES: ReceiptSample[] = [
  DEFAULT_RECEIPT_SAMPLE,
  createSample("Three items", 12, listSampleItems(12, 3)),
  createSample("Monthly shopping", 3, listSampleItems(10, 24)),
  createSample(
    "Long receipt (3 photos)",
    4,
    listSampleItems(34, 45),
    "sections",
  ),
  createSample("Blurry photo", 6, listSampleItems(0, 5), "blurry"),
  createSample("Summary without items", 6, listSampleItems(0, 5), "summary"),
  createSample("Card slip", 6, listSampleItems(0, 5), "paymentSlip"),
];
