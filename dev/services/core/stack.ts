import Constants from "expo-constants";
import { Platform } from "react-native";

import { createControlClient } from "../../control/control-client";
import type { StackAddress } from "../../stack/addresses";

const { hostname, port } =
  Platform.OS === "web"
    ? window.location
    : new URL(`http://${Constants.expoConfig?.hostUri}`);

/** The emulators run on the machine that served this bundle. */
export const stackAddress: StackAddress = {
  host: hostname,
  port: Number(port),
};

export const callControl = createControlClient(stackAddress);
