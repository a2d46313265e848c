import { atom } from "jotai";

import { generateId } from "@/libs/id";
import type { NotificationServices } from "@/services/notifications/types";

import { createDevAtom, devStore } from "../../dev-store";
import { getSwitches, requestPermission } from "../../switches";

type PushData = { notificationId: string; link: string };

export const pushTokenAtom = createDevAtom<string | null>("pushToken", null);

/** A tap that the app has not taken yet. It survives a reload, as a tap that launches the app does. */
const pendingTapAtom = createDevAtom<PushData | null>("pendingPushTap", null);
const receivedPushAtom = atom<PushData | null>(null);

export function simulatePushArrival(data: PushData): void {
  devStore.set(receivedPushAtom, data);
}

export function simulatePushTap(data: PushData): void {
  devStore.set(pendingTapAtom, data);
}

export function createFakeNotificationServices(): NotificationServices {
  return {
    push: {
      async register({ shouldPrompt }) {
        if (shouldPrompt) requestPermission("pushPermission");
        if (getSwitches().pushPermission !== "granted") return null;
        const token = devStore.get(pushTokenAtom) ?? generateId();
        devStore.set(pushTokenAtom, token);
        return { platform: "ios", token };
      },
      onReceive: (listener) =>
        devStore.sub(receivedPushAtom, () =>
          listener(devStore.get(receivedPushAtom)),
        ),
      onOpen(listener) {
        function reportPendingTap(): void {
          const data = devStore.get(pendingTapAtom);
          if (!data) return;
          devStore.set(pendingTapAtom, null);
          listener(data);
        }
        reportPendingTap();
        return devStore.sub(pendingTapAtom, reportPendingTap);
      },
    },
    getPushPermission: async () => getSwitches().pushPermission,
    revokePushToken: async () => devStore.set(pushTokenAtom, null),
  };
}
