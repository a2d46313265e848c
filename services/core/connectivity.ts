import { noop } from "es-toolkit";
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import { AppState } from "react-native";

import type { Connectivity } from "./types";

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = ({ isConnected }: NetworkState): void =>
      listener(isConnected !== false);
    const refreshState = (): void =>
      void getNetworkStateAsync().then(reportState, noop);

    refreshState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android reports no network while it restricts a background app, and sends no event when that ends.
      AppState.addEventListener("change", (state) => {
        if (state === "active") refreshState();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
