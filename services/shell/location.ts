import { milliseconds } from "date-fns";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { LocationService } from "./types";

const MAX_POSITION_AGE_MS = milliseconds({ minutes: 2 });

export const deviceLocation: LocationService = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () =>
    (await requestForegroundPermissionsAsync()).status,
  async getPosition({ shouldPrompt }) {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({
        accuracy: Accuracy.Balanced,
        mayShowUserSettingsDialog: shouldPrompt,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
