import {
  createLocationSettings,
  NO_LOCATION_SETTINGS,
} from "@notinha/domain/accounts/location-settings";
import { AppError } from "@notinha/domain/errors";
import type { City, Coordinates } from "@notinha/domain/geography/area";
import { useMutation } from "@tanstack/react-query";
import { withTimeout } from "es-toolkit";
import { useAtom } from "jotai";
import { z } from "zod";

import { REQUEST_TIMEOUT_MS } from "@/api/request";
import { createPersistedAtom } from "@/libs/storage/persisted-atom";
import { useServices } from "@/services/services-context";
import type { LocationService, PositionOptions } from "@/services/shell/types";

import { useUpdateSettings } from "../accounts/use-profile";
import { useUser } from "../accounts/use-user";
import { useErrorToast, useRunWithErrorToast } from "../ui/use-error-message";

/** True from a refusal until the user grants the permission or dismisses the banner. */
export const isLocationDeniedAtom = createPersistedAtom(
  "location-denied",
  z.boolean(),
  false,
);

export async function findPosition(
  location: LocationService,
  options: PositionOptions,
): Promise<Coordinates> {
  try {
    return await withTimeout(
      () => location.getPosition(options),
      REQUEST_TIMEOUT_MS,
    );
  } catch (cause) {
    throw new AppError("locationUnavailable", "The device gave no position", {
      cause,
    });
  }
}

type LocationControls = {
  isDenied: boolean;
  isLocating: boolean;
  /** Asks for the permission and centres the user's area on the device. Resolves to whether it did. */
  locateUser: () => Promise<boolean>;
  /** Withdraws consent, which also erases the stored location. */
  stopUsingLocation: () => void;
  /** Centres the user's area on `city`, in place of the device. */
  selectCity: (city: City) => void;
  dismissDenial: () => void;
};

export function useLocation(): LocationControls {
  const { location } = useServices();
  const { homeCity } = useUser();
  const updateSettings = useUpdateSettings();
  const [isDenied, setIsDenied] = useAtom(isLocationDeniedAtom);
  const runWithErrorToast = useRunWithErrorToast();

  const locateMutation = useMutation({
    async mutationFn() {
      const isGranted = (await location.requestPermission()) === "granted";
      setIsDenied(!isGranted);
      updateSettings(
        isGranted
          ? createLocationSettings(
              await findPosition(location, { shouldPrompt: true }),
              homeCity,
            )
          : NO_LOCATION_SETTINGS,
      );
      return isGranted;
    },
    onError: useErrorToast(),
  });

  return {
    isDenied,
    isLocating: locateMutation.isPending,
    locateUser: () => locateMutation.mutateAsync().catch(() => false),
    stopUsingLocation: () => updateSettings(NO_LOCATION_SETTINGS),
    selectCity: (city) =>
      updateSettings({ homeCity: city, ...NO_LOCATION_SETTINGS }),
    dismissDenial: () => runWithErrorToast(() => setIsDenied(false)),
  };
}
