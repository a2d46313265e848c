import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";

import type { Connectivity } from "./types";

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = ({ isConnected }: NetworkState): void =>
      listener(isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
