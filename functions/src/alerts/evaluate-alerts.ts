import { getUserArea } from "@notinha/domain/accounts/user-area";
import { type Alert, isBelowThreshold } from "@notinha/domain/alerts/alert";
import { MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import { listCellIds } from "@notinha/domain/geography/cells";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { isStoreInArea } from "@notinha/domain/stores/store-area";
import { chunk, compact, intersection, uniq } from "es-toolkit";
import { Filter, type Firestore } from "firebase-admin/firestore";

import { listData } from "../core/collection";
import { iteratePages } from "../core/iterate-pages";
import { findUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { hasPremium } from "../premium/premium-status";
import { getProductFamily } from "../prices/kind-cells";
import type { PriceChange } from "../prices/price-change";
import { MAX_IN_VALUE_COUNT } from "../prices/queries";
import { loadCatalogIndex } from "../products/load-catalog";
import { getAlertCollection } from "./collections";
import { createDropDetector, type DropDetector } from "./detect-drop";
import { fireAlert } from "./fire-alert";

/** The alerts of one page are evaluated concurrently. */
const PAGE_SIZE = 50;

const WATCH_FIELDS = ["productIds", "kindFamilies"] as const;
type WatchField = (typeof WATCH_FIELDS)[number];

/** A change, with the values by which an alert's watch fields select it. */
type WatchedChange = Record<WatchField, string[]> & {
  change: PriceChange;
  product: ProductSummary;
  isDrop: DropDetector;
};

/** Yields the active alerts whose `field` has one of `values`, and whose users could have the store in their area at any radius. */
async function* iterateNearbyAlerts(
  firestore: Firestore,
  store: StoreSummary,
  field: WatchField,
  values: string[],
): AsyncGenerator<Alert[]> {
  const locationFilters = compact([
    ...listCellIds(store, MAX_RADIUS_KM).map((cellId) =>
      Filter.where("cellId", "==", cellId),
    ),
    store.locationPrecision === "city" &&
      Filter.where("cityId", "==", store.cityId),
  ]);
  const query = getAlertCollection(firestore)
    .where("active", "==", true)
    .where(Filter.or(...locationFilters));
  // Firestore's limit applies to the product of a query's disjunctions.
  const valueCount = Math.floor(MAX_IN_VALUE_COUNT / locationFilters.length);
  for (const chunkValues of chunk(uniq(values), valueCount)) {
    const chunkQuery = query.where(field, "array-contains-any", chunkValues);
    for await (const page of iteratePages(chunkQuery, PAGE_SIZE))
      yield listData(page);
  }
}

async function evaluateAlert(
  services: FunctionServices,
  alert: Alert,
  store: StoreSummary,
  watchedChanges: WatchedChange[],
): Promise<void> {
  const { userId, condition } = alert;
  const user = await findUser(services.firestore, userId);
  const area = user && getUserArea(user);
  if (!area || !isStoreInArea(store, area)) return;
  for (const { change, product, isDrop } of watchedChanges) {
    // The buyer knows the price, and its notification would use up the day's one.
    if (change.userId === userId) continue;
    const isConditionMet =
      condition.mode === "anyDrop"
        ? await isDrop(alert, area)
        : isBelowThreshold(condition, change.unitPriceCents);
    if (!isConditionMet) continue;
    if (!(await hasPremium(services, userId))) return;
    await fireAlert(services, alert, { ...change, product, store });
  }
}

/** Notifies the users whose alerts the store's `changes` meet. Replayed and concurrent calls notify once. */
export async function evaluateAlerts(
  services: FunctionServices,
  store: StoreSummary,
  changes: PriceChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const catalog = await loadCatalogIndex(services);
  const watchedChanges = changes.flatMap((change): WatchedChange[] => {
    const product = catalog.getProduct(change.productId);
    if (!product) return [];
    return [
      {
        change,
        product,
        productIds: [change.productId],
        kindFamilies: compact([getProductFamily(product)]),
        isDrop: createDropDetector(services, change, product),
      },
    ];
  });

  // A list's alert can be in the results of several queries.
  const evaluatedIds = new Set<string>();
  async function evaluateOnce(alert: Alert): Promise<void> {
    if (evaluatedIds.has(alert.id)) return;
    evaluatedIds.add(alert.id);
    const alertChanges = watchedChanges.filter((watched) =>
      WATCH_FIELDS.some(
        (field) => intersection(alert[field], watched[field]).length > 0,
      ),
    );
    await evaluateAlert(services, alert, store, alertChanges);
  }

  for (const field of WATCH_FIELDS) {
    const values = watchedChanges.flatMap((watched) => watched[field]);
    const pages = iterateNearbyAlerts(services.firestore, store, field, values);
    for await (const alerts of pages)
      await Promise.all(alerts.map(evaluateOnce));
  }
}
