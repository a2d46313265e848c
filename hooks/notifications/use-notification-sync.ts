import { parseNotificationLink } from "@notinha/domain/notifications/notification-link";
import { idSchema } from "@notinha/domain/primitives";
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import { useServices } from "@/services/services-context";

import { useOpenNotification } from "./use-notifications";
import { useRegisterPushToken } from "./use-push-registration";
import { cacheKeys } from "../core/cache-keys";
import { useIsOnline } from "../core/use-is-online";
import { PRICE_OPERATION_NAMES } from "../prices/price-operations";

const pushDataSchema = z.object({
  notificationId: idSchema,
  link: z.string().transform(parseNotificationLink),
});

/** The system can replace the token, and the user can grant the permission in Settings. */
function usePushTokenSync(): void {
  const registerPushToken = useRegisterPushToken();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    registerPushToken({ shouldPrompt: false });
    return focusManager.subscribe((isFocused) => {
      if (isFocused) registerPushToken({ shouldPrompt: false });
    });
  }, [isOnline, registerPushToken]);
}

function usePushListeners(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();

  // Cached prices predate a price drop.
  const refreshPrices = useEffectEvent((data: unknown) => {
    if (pushDataSchema.safeParse(data).data?.link?.screen !== "product") return;
    for (const name of PRICE_OPERATION_NAMES)
      void queryClient.invalidateQueries({
        queryKey: cacheKeys.operation(name),
      });
  });

  const openPush = useEffectEvent((data: unknown) => {
    const pushData = pushDataSchema.safeParse(data).data;
    if (!pushData?.link) return;
    refreshPrices(data);
    openNotification(pushData.notificationId, pushData.link);
  });

  useEffect(() => push.onReceive((data) => refreshPrices(data)), [push]);
  useEffect(() => push.onOpen((data) => openPush(data)), [push]);
}

/** Keeps this device's push token on the signed-in account, and opens what a tapped push links to. */
export function useNotificationSync(): void {
  usePushTokenSync();
  usePushListeners();
}
