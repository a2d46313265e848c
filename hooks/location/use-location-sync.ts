import {
  createLocationSettings,
  NO_LOCATION_SETTINGS,
} from "@notinha/domain/accounts/location-settings";
import type { Coordinates } from "@notinha/domain/geography/area";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import { focusManager } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useAtom } from "jotai";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/services/services-context";

import { findPosition, isLocationDeniedAtom } from "./use-location";
import { useUpdateSettings } from "../accounts/use-profile";
import { useUser } from "../accounts/use-user";

/** A new centre misses every cached query, so a short move keeps the old one. */
const MIN_MOVE_METERS = 250;

/** At launch and on each return to the app, updates the stored location and checks the permission. It never prompts. */
export function useLocationSync(): void {
  const { location } = useServices();
  const { locationConsent, lastLocation, homeCity } = useUser();
  const updateSettings = useUpdateSettings();
  const [isDenied, setIsDenied] = useAtom(isLocationDeniedAtom);

  // A denied request is completed once the user grants the permission in Settings.
  const isLocationRequested = locationConsent || isDenied;

  const savePosition = useEffectEvent((position: Coordinates) => {
    // Consent can be withdrawn while the position is being found.
    if (!isLocationRequested) return;
    if (isDenied) setIsDenied(false);
    if (
      !lastLocation ||
      getDistanceMeters(lastLocation, position) >= MIN_MOVE_METERS
    )
      updateSettings(createLocationSettings(position, homeCity));
  });

  const refreshLocation = useEffectEvent(async () => {
    if (!isLocationRequested) return;
    const permission = await location.getPermission();
    // Closing Android's prompt returns the focus to the app, which would prompt again in a loop.
    if (permission === "granted")
      savePosition(await findPosition(location, { shouldPrompt: false }));
    if (permission === "denied" && locationConsent) {
      setIsDenied(true);
      updateSettings(NO_LOCATION_SETTINGS);
    }
  });

  useEffect(() => {
    // The last centre stays when no position is found: the user did not ask for one now.
    refreshLocation().catch(noop);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) refreshLocation().catch(noop);
    });
  }, []);
}
