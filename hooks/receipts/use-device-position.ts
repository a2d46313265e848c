import type { Coordinates } from "@notinha/domain/geography/area";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useServices } from "@/services/services-context";

import { findPosition } from "../location/use-location";

/** Finds the device once, without storing its position or changing the user's location consent. */
export function useDevicePosition(
  onFound: (position: Coordinates) => void,
  { isPrecise } = { isPrecise: false },
): {
  locateDevice: () => void;
  isLocating: boolean;
} {
  const { t } = useTranslation("receipts");
  const { location } = useServices();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const permission = await location.requestPermission();
      if (permission !== "granted")
        throw new Error(`The location permission is ${permission}`);
      return findPosition(location, { shouldPrompt: true, isPrecise });
    },
    onSuccess: onFound,
    onError: () =>
      toast.error(
        t(isPrecise ? "pin.locationImprecise" : "pin.locationUnavailable"),
      ),
  });
  return { locateDevice: () => mutate(), isLocating: isPending };
}
