import { getUserArea } from "@notinha/domain/accounts/user-area";
import { type Alert, isConditionMet } from "@notinha/domain/alerts/alert";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import { type Area, MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import { listCellIds } from "@notinha/domain/geography/cells";
import { findCheapestPrice } from "@notinha/domain/prices/price";
import { isStoreInArea } from "@notinha/domain/stores/store-area";
import { memoize, once } from "es-toolkit";
import { Filter, type Firestore, type Query } from "firebase-admin/firestore";

import { findUser } from "../core/require-user";
import { iteratePages } from "../core/iterate-pages";
import type { FunctionServices } from "../core/services";
import { hasPremium } from "../premium/premium-status";
import { getAreaPrices } from "../prices/area-prices";
import { requireProduct } from "../products/get-products";
import { getAlertCollection } from "./collections";
import { fireAlert } from "./fire-alert";
import type { PriceChange } from "./price-change";

/** The alerts of one page are evaluated concurrently. */
const PAGE_SIZE = 50;

/** Selects the product's alerts whose users could have the store in their area, at any radius. */
function queryNearbyAlerts(
  firestore: Firestore,
  { productId, store }: PriceChange,
): Query<Alert> {
  const isNear = Filter.where(
    "cellId",
    "in",
    listCellIds(store, MAX_RADIUS_KM),
  );
  return getAlertCollection(firestore)
    .where("productIds", "array-contains", productId)
    .where("active", "==", true)
    .where(
      store.locationPrecision === "city"
        ? Filter.or(isNear, Filter.where("cityId", "==", store.cityId))
        : isNear,
    );
}

/** The index already holds `change`, so the store's entry is replaced with the price that it had before. */
async function getPreviousLowestCents(
  services: FunctionServices,
  { productId, store, previousPrice }: PriceChange,
  area: Area,
): Promise<number | null> {
  const prices =
    (await getAreaPrices(services, [productId], area)).get(productId) ?? [];
  const otherPrices = prices.filter((price) => price.store.id !== store.id);
  const previousPrices = previousPrice
    ? [previousPrice, ...otherPrices]
    : otherPrices;
  const today = getBrasiliaDate(services.clock.getTime());
  return findCheapestPrice(previousPrices, today)?.unitPriceCents ?? null;
}

/** Notifies the users whose alerts `change` meets. Replayed and concurrent calls notify once. */
export async function evaluateAlerts(
  services: FunctionServices,
  change: PriceChange,
): Promise<void> {
  const { firestore } = services;
  const getProduct = once(() => requireProduct(services, change.productId));
  // Most users of a city have the same area: its centre and the default radius.
  const getLowestCents = memoize(
    (area: Area) => getPreviousLowestCents(services, change, area),
    {
      getCacheKey: JSON.stringify,
    },
  );

  async function evaluateAlert(alert: Alert): Promise<void> {
    const user = await findUser(firestore, alert.userId);
    const area = user && getUserArea(user);
    if (!area || !isStoreInArea(change.store, area)) return;
    const previousLowestCents =
      alert.condition.mode === "anyDrop" ? await getLowestCents(area) : null;
    if (
      !isConditionMet(
        alert.condition,
        change.unitPriceCents,
        previousLowestCents,
      )
    )
      return;
    if (!(await hasPremium(services, alert.userId))) return;
    await fireAlert(
      services,
      alert,
      change,
      (await getProduct()).canonicalName,
    );
  }

  for await (const page of iteratePages(
    queryNearbyAlerts(firestore, change),
    PAGE_SIZE,
  ))
    await Promise.all(page.map((snapshot) => evaluateAlert(snapshot.data())));
}
