import type { CartLine } from "@notinha/domain/estimates/cart-line";
import { milliseconds } from "date-fns";

import { useServices } from "@/services/services-context";

import { useNotifications } from "../notifications/use-notifications";

const MAX_NOTIFICATION_AGE_MS = milliseconds({ weeks: 1 });

/** Returns a function that tells whether a price-drop alert of the last week announced `offer`. */
export function usePriceDropCheck(): (offer: CartLine) => boolean {
  const { clock } = useServices();
  const notifications = useNotifications().data ?? [];
  return ({ product, unitPriceCents }) =>
    notifications.some(
      (notification) =>
        notification.type === "priceDrop" &&
        notification.targetId === product.id &&
        notification.unitPriceCents === unitPriceCents &&
        clock.getTime() - notification.sentAt < MAX_NOTIFICATION_AGE_MS,
    );
}
