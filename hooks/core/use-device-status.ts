import { focusManager, onlineManager } from "@tanstack/react-query";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "@/services/services-context";

/** Tells the queries, the queues and Firestore when the device goes online or the app returns to the foreground. */
export function useDeviceStatus(): void {
  const { connectivity, firebase } = useServices();

  useEffect(() => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      // Without this, Firestore reconnects only when its own backoff of up to a minute ends.
      void (isOnline ? enableNetwork : disableNetwork)(firebase.firestore);
    });
    onlineManager.setEventListener(connectivity.subscribe);
    return unsubscribe;
  }, [connectivity, firebase]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);
}
