import type { Offer } from "@notinha/domain/lists/comparison";
import { millisecondsInWeek } from "date-fns/constants";

import { useServices } from "@/services/services-context";

import { useNotifications } from "../notifications/use-notifications";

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
        clock.getTime() - notification.sentAt < millisecondsInWeek,
    );
}
