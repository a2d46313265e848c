import { milliseconds } from "date-fns";
import { atom, useAtom, useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

import { createDevAtom, devStore } from "../dev-store";
import type { RecordedPush } from "../functions/notifications";
import { callControl } from "../services/core/stack";
import {
  pushTokenAtom,
  simulatePushArrival,
  simulatePushTap,
} from "../services/notifications/push-fake";
import { PANEL_COLORS } from "./controls";
import { POLL_INTERVAL_MS } from "./panel-state";

const BANNER_DURATION_MS = milliseconds({ seconds: 8 });

const lastDeliveredIdAtom = createDevAtom<string | null>("lastPushId", null);
const bannerAtom = atom<RecordedPush | null>(null);

async function deliverNewestPush(token: string): Promise<void> {
  const push = (await callControl("listPushes", { token })).at(-1);
  if (!push || push.notificationId === devStore.get(lastDeliveredIdAtom))
    return;
  devStore.set(lastDeliveredIdAtom, push.notificationId);
  devStore.set(bannerAtom, push);
  simulatePushArrival(push);
}

/** Stands in for the system's banner: shows what the backend pushed to this device, and can be tapped. */
export function PushBanner(): ReactNode {
  const token = useAtomValue(pushTokenAtom, { store: devStore });
  const [push, setPush] = useAtom(bannerAtom, { store: devStore });

  useEffect(() => {
    if (!token) return;
    // A poll fails while the functions reload, and the next one retries.
    const timer = setInterval(
      () => deliverNewestPush(token).catch(() => undefined),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [token]);

  useEffect(() => {
    const timer = setTimeout(() => setPush(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push, setPush]);

  if (!push) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Push: ${push.title}`}
      style={styles.banner}
      onPress={() => {
        setPush(null);
        simulatePushTap(push);
      }}
    >
      <Text style={styles.title}>{push.title}</Text>
      <Text style={styles.body}>{push.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: 52,
    left: 8,
    right: 8,
    gap: 2,
    padding: 14,
    borderRadius: 20,
    backgroundColor: PANEL_COLORS.control,
  },
  title: { color: PANEL_COLORS.text, fontSize: 15, fontWeight: "700" },
  body: { color: PANEL_COLORS.text, fontSize: 14 },
});
