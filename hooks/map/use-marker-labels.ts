import { countDaysBetween } from "@notinha/domain/calendar";
import { useTranslation } from "react-i18next";

import { joinDetails } from "@/libs/format/join-details";
import { getMarkerPrice, type StoreMarker } from "@/libs/map/store-marker";
import type { StorePin } from "@/libs/map/store-pins";

import { useToday } from "../core/use-today";
import { useFormat } from "../ui/use-format";

type MarkerLabels = {
  /** Returns the marker's price, its store's name, or an empty string. */
  getMarkerLabel: (marker: StoreMarker) => string;
  /** Returns what a screen reader says for the marker. */
  describeMarker: (marker: StoreMarker) => string;
};

export function useMarkerLabels(): MarkerLabels {
  const { t } = useTranslation(["map", "common", "prices"]);
  const { formatAge, formatAmount, formatPrice } = useFormat();
  const today = useToday();

  function getMarkerLabel(marker: StoreMarker): string {
    const price = getMarkerPrice(marker);
    if (!price)
      return marker.pin && marker.showsName ? marker.pin.store.name : "";
    const dayCount = countDaysBetween(price.observedAt, today);
    return joinDetails(
      formatAmount(price.unitPriceCents),
      price.level === "stale" && t("pin.dayCount", { dayCount }),
    );
  }

  function describePin({ store, price }: StorePin): string {
    return [
      store.name,
      price && formatPrice(price.unitPriceCents),
      price?.level === "cheapest" && t("common:cheapest"),
      price?.level === "stale" && t("prices:stalePrice"),
      price && formatAge(price.observedAt),
      store.locationPrecision !== "exact" && t("pin.approximate"),
    ]
      .filter(Boolean)
      .join(", ");
  }

  function describeCluster(marker: StoreMarker): string {
    const storeCount = marker.pins.length;
    const price = getMarkerPrice(marker);
    if (!price) return t("pin.cluster", { storeCount });
    return t("pin.clusterFrom", {
      storeCount,
      price: formatPrice(price.unitPriceCents),
    });
  }

  return {
    getMarkerLabel,
    describeMarker: (marker) =>
      marker.pin ? describePin(marker.pin) : describeCluster(marker),
  };
}
