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
/** Indoors a phone is accurate to tens of metres; with only the approximate permission, to kilometres. */
const MAX_PRECISE_ERROR_METERS = 100;

export const deviceLocation: LocationService = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () =>
    (await requestForegroundPermissionsAsync()).status,
  async getPosition({ shouldPrompt, isPrecise }) {
    const recentPosition = isPrecise
      ? null
      : await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    const { coords } =
      recentPosition ??
      (await getCurrentPositionAsync({
        accuracy: isPrecise ? Accuracy.High : Accuracy.Balanced,
        mayShowUserSettingsDialog: shouldPrompt,
      }));
    if (isPrecise && (coords.accuracy ?? Infinity) > MAX_PRECISE_ERROR_METERS)
      throw new Error(`The position's accuracy is ${coords.accuracy} m`);
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
