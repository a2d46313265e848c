import { isNotNil, uniqBy } from "es-toolkit";
import { z } from "zod";

import {
  type EstimateInput,
  fitOptionLevels,
} from "../estimates/estimate-carts";
import type { ItemOption } from "../estimates/item-estimator";
import { isPriceSample } from "../estimates/price-sample";
import type { Area } from "../geography/area";
import { priceSchema } from "../prices/price";
import type { LocalDate } from "../primitives";
import {
  findProductHistory,
  type ProductHistory,
  type PurchaseHistory,
} from "../purchases/purchase-history";
import { purchasedProductSchema } from "../purchases/purchase-month";
import {
  type AreaStore,
  type StoreMatch,
  storeMatchSchema,
} from "../stores/store";
import { isStoreInArea } from "../stores/store-area";
import { normalizeText } from "../text";
import type { ComparisonItem } from "./comparison";
import { getPurchaseQuantity } from "./item-amount";
import { isKindIncluded } from "./item-kind";
import type { ComparableSubject } from "./list-item";

const MAX_ITEM_PRODUCT_COUNT = 5;
const MAX_PRODUCT_STORE_COUNT = 5;
const MAX_ID_TEXT_LENGTH = 190;

/** For one item, the products that the user bought, with the latest price paid at each store. */
export const ownPricesSchema = z
  .array(
    z.object({
      product: purchasedProductSchema,
      prices: z
        .array(
          priceSchema
            .pick({ unitPriceCents: true, observedAt: true })
            .extend({ store: storeMatchSchema }),
        )
        .max(MAX_PRODUCT_STORE_COUNT),
    }),
  )
  .max(MAX_ITEM_PRODUCT_COUNT);
export type OwnPrices = z.infer<typeof ownPricesSchema>;

/** A store or product that was never shared has no id. */
function createPrivateId(text: string): string {
  const words = normalizeText(text).slice(0, MAX_ID_TEXT_LENGTH);
  return `private-${words.replaceAll(" ", "-")}`;
}

function toAreaStore(store: StoreMatch): AreaStore {
  const id = store.id ?? createPrivateId(`${store.name} ${store.address}`);
  return { ...store, id, chainId: null };
}

function listHistories(
  history: PurchaseHistory,
  subject: ComparableSubject,
): ProductHistory[] {
  if (subject.type === "anyBrand")
    return history.products.filter(({ product }) =>
      isKindIncluded(subject.kind, product.kind),
    );
  const { productId: id, name: canonicalName, unit } = subject;
  return [
    findProductHistory(history, { id, canonicalName, unit, barcode: null }),
  ].filter(isNotNil);
}

/** Selects on the phone the purchases that an estimate of `subject` can use, the most recent first. */
export function selectOwnPrices(
  history: PurchaseHistory,
  subject: ComparableSubject,
  today: LocalDate,
): OwnPrices {
  return listHistories(history, subject)
    .map(({ product, purchases }) => {
      const prices = purchases.flatMap(({ store, unitPriceCents, date }) =>
        store && isPriceSample({ observedAt: date, isEdited: false }, today)
          ? { store, unitPriceCents, observedAt: date }
          : [],
      );
      const latestPrices = uniqBy(prices, ({ store }) => toAreaStore(store).id);
      return {
        product,
        prices: latestPrices.slice(0, MAX_PRODUCT_STORE_COUNT),
      };
    })
    .filter(({ prices }) => prices.length > 0)
    .slice(0, MAX_ITEM_PRODUCT_COUNT);
}

/** Makes the user's own prices in `area` the whole input of an estimate. `ownPrices` is in the order of `items`. */
export function createOwnEstimateInput(
  items: ComparisonItem[],
  ownPrices: OwnPrices[],
  area: Area,
  today: LocalDate,
): EstimateInput<AreaStore> {
  const optionsByItem = items.map(({ subject, qty }, index) =>
    (ownPrices[index] ?? []).flatMap(({ product, prices }) => {
      const quantity = getPurchaseQuantity(subject, qty, product);
      if (!quantity) return [];
      const id = product.id ?? createPrivateId(product.canonicalName);
      return {
        product: { ...product, id, brand: null, imageUrl: null },
        quantity,
        prices: prices
          .map((price) => ({
            ...price,
            store: toAreaStore(price.store),
            discountCents: 0,
            isEdited: false,
          }))
          .filter(({ store }) => isStoreInArea(store, area)),
      } satisfies ItemOption;
    }),
  );
  const options = optionsByItem.flat();
  const stores = uniqBy(
    options.flatMap(({ prices }) => prices.map(({ store }) => store)),
    ({ id }) => id,
  );
  const levels = fitOptionLevels(options, stores, today);
  return { optionsByItem, stores, levels, today };
}
