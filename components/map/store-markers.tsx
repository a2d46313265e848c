import type { StoreSummary } from "@notinha/domain/stores/store";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { MapContent } from "@/hooks/map/use-map-content";
import { useFormat } from "@/hooks/ui/use-format";
import { getClusterPositions } from "@/libs/map/cluster-positions";
import {
  createPinIndex,
  getZoom,
  listVisibleMarkers,
  type PinCluster,
} from "@/libs/map/pin-clusters";
import type { MapRegion } from "@/libs/map/region";
import type { StorePin as Pin } from "@/libs/map/store-pins";
import { useTheme } from "@/libs/theme/theme";
import { useServices } from "@/services/services-context";

import { ClusterPin, PricePin, StorePin } from "./pins";

const MIN_ZOOM_FOR_NAMES = 14;
const Z_INDEXES = { stale: 1, pin: 2, cluster: 3, highlighted: 4 };

type StoreMarkersProps = {
  content: MapContent;
  region: MapRegion;
  onStorePress: (store: StoreSummary) => void;
  onClusterPress: (cluster: PinCluster) => void;
};

export function StoreMarkers({
  content: { pins, highlightedPin },
  region,
  onStorePress,
  onClusterPress,
}: StoreMarkersProps): ReactNode {
  const { t } = useTranslation(["map", "common", "prices"]);
  const { MapMarker } = useServices();
  const { colorScheme } = useTheme();
  const { formatAge, formatPrice } = useFormat();
  const { width } = useWindowDimensions();
  const highlightedStoreId = highlightedPin?.store.id;
  const index = useMemo(
    () =>
      createPinIndex(
        pins.filter(({ store }) => store.id !== highlightedStoreId),
      ),
    [pins, highlightedStoreId],
  );
  const markers = useMemo(
    () => listVisibleMarkers(index, region, width),
    [index, region, width],
  );
  const clusterPositions = getClusterPositions(
    markers.clusters,
    highlightedPin?.store ?? null,
    region,
    width,
  );

  function describePin({ store, price }: Pin): string {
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

  function renderPin(pin: Pin): ReactNode {
    const { store, price } = pin;
    const isHighlighted = pin === highlightedPin;
    const showsName =
      !price && (isHighlighted || getZoom(region, width) >= MIN_ZOOM_FOR_NAMES);
    const label = describePin(pin);
    const ordinaryZIndex =
      price?.level === "stale" ? Z_INDEXES.stale : Z_INDEXES.pin;
    return (
      <MapMarker
        key={[store.id, label, price?.level, showsName, colorScheme].join()}
        coordinates={store}
        anchor="bottom"
        accessibilityLabel={label}
        zIndex={isHighlighted ? Z_INDEXES.highlighted : ordinaryZIndex}
        onPress={() => onStorePress(store)}
      >
        {price ? (
          <PricePin store={store} price={price} />
        ) : (
          <StorePin store={store} showsName={showsName} />
        )}
      </MapMarker>
    );
  }

  function renderCluster(cluster: PinCluster, clusterIndex: number): ReactNode {
    const { lat, lng, lowestPrice } = cluster;
    const storeCount = cluster.pins.length;
    const label = lowestPrice
      ? t("pin.clusterFrom", {
          storeCount,
          price: formatPrice(lowestPrice.unitPriceCents),
        })
      : t("pin.cluster", { storeCount });
    return (
      <MapMarker
        key={[
          lat,
          lng,
          label,
          lowestPrice?.level,
          cluster.pins[0]?.price?.level,
        ].join()}
        coordinates={clusterPositions[clusterIndex] ?? cluster}
        anchor="center"
        accessibilityLabel={label}
        zIndex={Z_INDEXES.cluster}
        onPress={() => onClusterPress(cluster)}
      >
        <ClusterPin cluster={cluster} />
      </MapMarker>
    );
  }

  return (
    <>
      {markers.pins.map(renderPin)}
      {markers.clusters.map(renderCluster)}
      {highlightedPin && renderPin(highlightedPin)}
    </>
  );
}
