import { parseNotificationLink } from "@notinha/domain/notifications/notification-link";
import { idSchema } from "@notinha/domain/primitives";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import { useServices } from "@/services/services-context";

import { useOpenNotification } from "./use-notifications";
import { useRegisterPushToken } from "./use-push-registration";
import { useInvalidateResources } from "../core/use-invalidate-resources";
import { useIsOnline } from "../core/use-is-online";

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
  const invalidateResources = useInvalidateResources();
  const openNotification = useOpenNotification();

  // Cached prices predate a price drop.
  const refreshPrices = useEffectEvent((data: unknown) => {
    if (pushDataSchema.safeParse(data).data?.link?.screen !== "product") return;
    void invalidateResources(["prices"]);
  });

  const openPush = useEffectEvent((data: unknown) => {
    const pushData = pushDataSchema.safeParse(data).data;
    if (!pushData?.link) return;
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
