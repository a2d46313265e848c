import { getCity } from "@notinha/domain/cities/cities";
import type { Coordinates } from "@notinha/domain/geography/area";
import { isPinNearCity } from "@notinha/domain/stores/pin-votes";
import { noop } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useDevicePosition } from "./use-device-position";
import type { StoreSelector } from "./use-store-selection";

/** Returns a function that saves the selected store's pin, or says that it is outside the store's city. */
export function useSavePin({
  selection,
  saveSelection,
}: StoreSelector): (pin: Coordinates, onSaved: () => void) => void {
  const { t } = useTranslation("receipts");
  return (pin, onSaved) => {
    const city = selection && getCity(selection.store.cityId);
    if (!city) return;
    if (isPinNearCity(pin, city)) saveSelection({ ...selection, pin }, onSaved);
    else toast.error(t("pin.outsideCity", { cityName: city.name }));
  };
}

export function useAtStorePin(selector: StoreSelector): {
  pinAtDevice: () => void;
  isLocating: boolean;
} {
  const savePin = useSavePin(selector);
  const { locateDevice, isLocating } = useDevicePosition(
    (position) => savePin(position, noop),
    { isPrecise: true },
  );
  return { pinAtDevice: locateDevice, isLocating };
}
