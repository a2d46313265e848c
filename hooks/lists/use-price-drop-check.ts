import type { Offer } from "@notinha/domain/lists/comparison";
import { milliseconds } from "date-fns";

import { useServices } from "@/services/services-context";

import { useNotifications } from "../notifications/use-notifications";

const MAX_NOTIFICATION_AGE_MS = milliseconds({ weeks: 1 });

/** Returns a function that tells whether a price-drop alert of the last week announced `offer`. */
export function usePriceDropCheck(): (offer: Offer) => boolean {
  const { clock } = useServices();
  const notifications = useNotifications().data ?? [];
  return ({ productId, unitPriceCents }) =>
    notifications.some(
      (notification) =>
        notification.type === "priceDrop" &&
        notification.targetId === productId &&
        notification.unitPriceCents === unitPriceCents &&
        clock.getTime() - notification.sentAt < MAX_NOTIFICATION_AGE_MS,
    );
}
