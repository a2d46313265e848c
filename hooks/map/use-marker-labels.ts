import { countDaysBetween } from "@notinha/domain/calendar";
import type { SaleUnit } from "@notinha/domain/products/product";
import { useTranslation } from "react-i18next";

import { getShortStoreName } from "@/libs/format/initials";
import { joinDetails } from "@/libs/format/join-details";
import {
  getMarkerLevel,
  getMarkerPrice,
  type StoreMarker,
} from "@/libs/map/store-marker";
import type { StorePin } from "@/libs/map/store-pins";

import { useToday } from "../core/use-today";
import { useLevelLabels } from "./use-level-labels";
import { useFormat } from "../ui/use-format";

type MarkerLabels = {
  /** Returns the marker's price, its price level, its store's name, or an empty string. */
  getMarkerLabel: (marker: StoreMarker) => string;
  /** Returns what a screen reader says for the marker. */
  describeMarker: (marker: StoreMarker) => string;
};

/** `unit` is what the prices are for one of. */
export function useMarkerLabels(unit: SaleUnit = "un"): MarkerLabels {
  const { t } = useTranslation(["map", "common", "prices"]);
  const { formatAge, formatAmount, formatUnitPrice } = useFormat();
  const { formatLevel, describeLevel } = useLevelLabels();
  const today = useToday();
  const formatPrice = (cents: number): string => formatUnitPrice(cents, unit);

  function getStoreLabel(marker: StoreMarker): string {
    const name = marker.pin && marker.showsName ? marker.pin.store.name : "";
    const percent = getMarkerLevel(marker);
    return percent === null
      ? name
      : `${getShortStoreName(name)} ${formatLevel(percent)}`.trim();
  }

  function getMarkerLabel(marker: StoreMarker): string {
    const price = getMarkerPrice(marker);
    if (!price) return getStoreLabel(marker);
    const dayCount = countDaysBetween(price.observedAt, today);
    return joinDetails(
      formatAmount(price.unitPriceCents),
      price.level === "stale" && t("pin.dayCount", { dayCount }),
    );
  }

  function describePin({ store, price }: StorePin): string {
    return [
      store.name,
      !price && store.level && describeLevel(store.level.percent),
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
    const percent = getMarkerLevel(marker);
    if (percent !== null)
      return t("pin.clusterLevel", {
        storeCount,
        level: describeLevel(percent),
      });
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
