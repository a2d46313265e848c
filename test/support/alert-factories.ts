import type { Alert, AlertCondition } from "@notinha/domain/alerts/alert";
import { queryUserAlerts } from "@notinha/functions/alerts/collections";
import type { FunctionServices } from "@notinha/functions/core/services";

import { listNotifications } from "./notification-factories";

export function buildThreshold(thresholdPriceCents: number): AlertCondition {
  return { mode: "belowThreshold", thresholdPriceCents };
}

export async function listAlerts(
  { firestore }: FunctionServices,
  userId: string,
): Promise<Alert[]> {
  const { docs } = await queryUserAlerts(firestore, userId).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Returns the prices that the user was notified of, lowest first. */
export async function listNotifiedPrices(
  services: FunctionServices,
  userId: string,
): Promise<number[]> {
  return (await listNotifications(services, userId))
    .filter((notification) => notification.type === "priceDrop")
    .map(({ unitPriceCents }) => unitPriceCents)
    .sort((first, second) => first - second);
}
