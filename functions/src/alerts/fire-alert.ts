import type { Alert } from "@notinha/domain/alerts/alert";
import { milliseconds } from "date-fns";

import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import {
  prepareNotification,
  pushNotification,
} from "../notifications/send-notification";
import { getAlertCollection, getAlertCooldownCollection } from "./collections";
import type { PriceChange } from "./price-change";

const COOLDOWN_MS = milliseconds({ hours: 24 });

/** Notifies the alert's user, unless they were notified of the product within 24 h, or of `change` at any time. */
export async function fireAlert(
  services: FunctionServices,
  alert: Alert,
  change: PriceChange,
  productName: string,
): Promise<void> {
  const { firestore, clock } = services;
  const { userId } = alert;
  const alertReference = getAlertCollection(firestore).doc(alert.id);
  const cooldownReference = getAlertCooldownCollection(firestore).doc(
    createHashId(userId, change.productId),
  );

  const delivery = await firestore.runTransaction(async (transaction) => {
    const now = clock.getTime();
    const cooldown = (await transaction.get(cooldownReference)).data();
    if (cooldown && cooldown.expiresAt > now) return null;
    if (!(await transaction.get(alertReference)).data()?.active) return null;
    const notification = await prepareNotification(services, transaction, {
      id: createHashId("priceDrop", userId, change.observationId),
      userId,
      type: "priceDrop",
      targetId: change.productId,
      productName,
      storeName: change.store.name,
      unitPriceCents: change.unitPriceCents,
      listName: alert.target.type === "list" ? alert.target.name : null,
    });
    if (!notification) return null;

    notification.write();
    transaction.set(cooldownReference, {
      userId,
      expiresAt: now + COOLDOWN_MS,
    });
    transaction.update(alertReference, { lastNotifiedAt: now });
    return notification.result;
  });
  if (delivery) await pushNotification(services, delivery);
}
