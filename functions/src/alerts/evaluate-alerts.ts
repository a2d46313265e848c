import { getUserArea } from "@notinha/domain/accounts/user-area";
import { type Alert, isConditionMet } from "@notinha/domain/alerts/alert";
import { MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import { listCellIds } from "@notinha/domain/geography/cells";
import { getAnyBrandItemId } from "@notinha/domain/lists/list-item";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { isStoreInArea } from "@notinha/domain/stores/store-area";
import { compact } from "es-toolkit";
import { Filter } from "firebase-admin/firestore";

import { iteratePages } from "../core/iterate-pages";
import { findUser } from "../core/require-user";
import type { FunctionServices } from "../core/services";
import { hasPremium } from "../premium/premium-status";
import { requireProduct } from "../products/get-products";
import { getAlertCollection } from "./collections";
import { createDropLimitReader } from "./drop-limit";
import { fireAlert } from "./fire-alert";
import type { PriceChange } from "./price-change";

/** The alerts of one page are evaluated concurrently. */
const PAGE_SIZE = 50;

/** One filter for the alerts that watch the product itself, and one for those that watch any brand of it. */
function listProductFilters(
  productId: string,
  { kind, size, unit }: ProductSummary,
): Filter[] {
  const itemId = kind && getAnyBrandItemId({ kind, size, unit });
  return compact([
    Filter.where("productIds", "array-contains", productId),
    itemId && Filter.where("anyBrandItemIds", "array-contains", itemId),
  ]);
}

/** Selects the alerts whose users could have the store in their area, at any radius. */
function createLocationFilter(store: StoreSummary): Filter {
  const isNear = Filter.where(
    "cellId",
    "in",
    listCellIds(store, MAX_RADIUS_KM),
  );
  return store.locationPrecision === "city"
    ? Filter.or(isNear, Filter.where("cityId", "==", store.cityId))
    : isNear;
}

/** Notifies the users whose alerts `change` meets. Replayed and concurrent calls notify once. */
export async function evaluateAlerts(
  services: FunctionServices,
  change: PriceChange,
): Promise<void> {
  const { firestore } = services;
  const { productId, store, unitPriceCents } = change;
  const product = await requireProduct(services, productId);
  const readDropLimitCents = createDropLimitReader(services, change, product);

  async function evaluateAlert(alert: Alert): Promise<void> {
    const { userId, condition } = alert;
    const user = await findUser(firestore, userId);
    const area = user && getUserArea(user);
    if (!area || !isStoreInArea(store, area)) return;
    const dropLimitCents =
      condition.mode === "anyDrop"
        ? await readDropLimitCents(alert, area)
        : null;
    if (!isConditionMet(condition, unitPriceCents, dropLimitCents)) return;
    if (!(await hasPremium(services, userId))) return;
    await fireAlert(services, alert, change, product.canonicalName);
  }

  const nearbyAlerts = getAlertCollection(firestore)
    .where("active", "==", true)
    .where(createLocationFilter(store));
  for (const filter of listProductFilters(productId, product)) {
    for await (const page of iteratePages(
      nearbyAlerts.where(filter),
      PAGE_SIZE,
    ))
      await Promise.all(page.map((snapshot) => evaluateAlert(snapshot.data())));
  }
}
