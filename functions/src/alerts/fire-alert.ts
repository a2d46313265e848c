import type { Alert } from "@notinha/domain/alerts/alert";
import { createCooldown, isCoolingDown } from "@notinha/domain/alerts/cooldown";
import type { ProductSummary } from "@notinha/domain/products/product";
import { formatStoreLabel } from "@notinha/domain/stores/branch-label";
import type { StoreSummary } from "@notinha/domain/stores/store";

import { updateDocument } from "../core/collection";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import {
  prepareNotification,
  pushNotification,
} from "../notifications/send-notification";
import type { PriceChange } from "../prices/price-change";
import { getAlertCollection, getAlertCooldownCollection } from "./collections";

/** Notifies the alert's user, unless the product is cooling down for them, or they were notified of `change` at any time. */
export async function fireAlert(
  services: FunctionServices,
  { id: alertId, userId, condition, target }: Alert,
  change: PriceChange & { product: ProductSummary; store: StoreSummary },
): Promise<void> {
  const { firestore, clock } = services;
  const { productId, product, store, unitPriceCents } = change;
  const cooldownReference = getAlertCooldownCollection(firestore).doc(
    createHashId(userId, productId),
  );

  const delivery = await firestore.runTransaction(async (transaction) => {
    const now = clock.getTime();
    const cooldown = (await transaction.get(cooldownReference)).data();
    if (cooldown && isCoolingDown(cooldown, condition, unitPriceCents, now))
      return null;
    const alertSnapshot = await transaction.get(
      getAlertCollection(firestore).doc(alertId),
    );
    if (!alertSnapshot.data()?.active) return null;
    const notification = await prepareNotification(services, transaction, {
      id: createHashId("priceDrop", userId, change.id),
      userId,
      type: "priceDrop",
      targetId: productId,
      productName: product.canonicalName,
      storeName: formatStoreLabel(store),
      unitPriceCents,
      unit: product.unit,
      thresholdPriceCents: condition.thresholdPriceCents,
      listName: target.type === "list" ? target.name : null,
    });
    if (!notification) return null;

    notification.write();
    transaction.set(cooldownReference, createCooldown(userId, change, now));
    updateDocument(transaction, alertSnapshot, { lastNotifiedAt: now });
    return notification.result;
  });
  if (delivery) await pushNotification(services, delivery);
}
