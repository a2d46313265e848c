export const EXPO_SCRIPT = "expo/bin/cli";

/** Keeps the Expo CLI from using the network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};
