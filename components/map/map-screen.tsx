import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LocationDeniedBanner } from "@/components/location/location-denied-banner";
import { IconButton } from "@/components/ui/icon-button";
import { CachedDataBanner } from "@/components/ui/remote-content";
import { useLocation } from "@/hooks/location/use-location";
import { useMapContent } from "@/hooks/map/use-map-content";
import { useMapRegion } from "@/hooks/map/use-map-region";
import { useArea, useUser } from "@/hooks/session/use-user";
import { useAndroidBackAction } from "@/hooks/ui/use-android-back-action";
import type { MapParams } from "@/libs/map/map-params";
import { type PinCluster, zoomRegion } from "@/libs/map/pin-clusters";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import { RADII, SHADOWS, SIZES, SPACING } from "@/libs/theme/tokens";
import { useServices } from "@/services/services-context";

import { AreaChips } from "./area-chips";
import { BaseMap } from "./base-map";
import { FilterResults } from "./filter-results";
import { MapCard, StackedStoresCard } from "./map-card";
import { ActiveFilter, FilterField } from "./map-filter";
import { UserLocationDot } from "./pins";
import { StoreMarkers } from "./store-markers";

/** With large text the card scrolls, so that some of the map stays visible. */
const MAX_CARD_HEIGHT_RATIO = 0.42;
const NO_FOCUS_PARAMS = { storeId: undefined, lat: undefined, lng: undefined };

export function MapScreen({ productId, focus }: MapParams): ReactNode {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const { colors } = useTheme();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { MapMarker } = useServices();
  const area = useArea();
  const { lastLocation } = useUser();
  const { isLocating, locateUser } = useLocation();
  const remote = useMapContent(productId, focus?.storeId ?? null);
  const { mapRef, initialRegion, region, onRegionChange, showArea } =
    useMapRegion({ productId, focus }, () => router.setParams(NO_FOCUS_PARAMS));
  const [filterText, setFilterText] = useState("");
  const [stackedCluster, setStackedCluster] = useState<PinCluster | null>(null);
  const isSearching = !productId && filterText.trim() !== "";
  useAndroidBackAction(isSearching, () => setFilterText(""));
  // A new filter or area replaces the pins, which closes the list.
  const stackedPins =
    stackedCluster?.pins.filter((pin) => remote.data?.pins.includes(pin)) ?? [];

  function setFilter(newProductId?: string): void {
    Keyboard.dismiss();
    setFilterText("");
    router.setParams({
      productId: newProductId,
      ...NO_FOCUS_PARAMS,
    });
  }

  function openCluster(cluster: PinCluster): void {
    if (cluster.splitZoom === null) setStackedCluster(cluster);
    else
      mapRef.current?.moveTo(
        zoomRegion(region, width, cluster, cluster.splitZoom),
      );
  }

  async function centerOnUser(): Promise<void> {
    if (await locateUser()) showArea();
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden={isSearching} style={styles.map}>
        <BaseMap
          ref={mapRef}
          initialRegion={initialRegion}
          insets={insets}
          circle={{
            center: area,
            radiusKm: area.radiusKm,
            strokeColor: colors.radiusStroke,
            fillColor: colors.radiusFill,
          }}
          onRegionChange={onRegionChange}
        >
          {lastLocation && (
            <MapMarker
              coordinates={lastLocation}
              anchor="center"
              accessibilityLabel={t("yourLocation")}
              zIndex={0}
            >
              <UserLocationDot />
            </MapMarker>
          )}
          {remote.data && (
            <StoreMarkers
              content={remote.data}
              region={region}
              onStorePress={({ id }) => router.push(`/store/${id}`)}
              onClusterPress={openCluster}
            />
          )}
        </BaseMap>
      </View>

      <View
        style={[
          styles.overlay,
          { paddingTop: Math.max(insets.top, SPACING.md) + SPACING.xs },
          isSearching && styles.searchOverlay,
        ]}
      >
        <View style={styles.controls}>
          {productId ? (
            <ActiveFilter
              product={remote.data?.product ?? null}
              hasError={remote.error !== null}
              onClear={() => setFilter()}
            />
          ) : (
            <FilterField text={filterText} onChangeText={setFilterText} />
          )}
          {!isSearching && (
            <>
              <AreaChips />
              <LocationDeniedBanner />
              <CachedDataBanner remote={remote} />
            </>
          )}
        </View>
        {isSearching ? (
          <FilterResults
            text={filterText}
            bottomInset={insets.bottom}
            onSelect={setFilter}
          />
        ) : (
          // The margin below keeps the map's attribution visible.
          <View
            style={[
              styles.controls,
              { marginBottom: insets.bottom + SPACING.xl },
            ]}
          >
            <View style={styles.locateButton}>
              <IconButton
                icon="crosshairs-gps"
                label={t("useMyLocation")}
                isLoading={isLocating}
                onPress={centerOnUser}
              />
            </View>
            <View style={styles.card}>
              {stackedPins.length > 0 ? (
                <StackedStoresCard
                  pins={stackedPins}
                  onClose={() => setStackedCluster(null)}
                />
              ) : (
                <ScrollView
                  bounces={false}
                  style={{ maxHeight: height * MAX_CARD_HEIGHT_RATIO }}
                >
                  <MapCard remote={remote} />
                </ScrollView>
              )}
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { position: "absolute", inset: 0 },
  overlay: {
    flex: 1,
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  searchOverlay: { backgroundColor: colors.background, pointerEvents: "auto" },
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    pointerEvents: "box-none",
  },
  locateButton: { alignSelf: "flex-end" },
  // A shadow does not show on the dark map, and the border does.
  card: {
    borderRadius: RADII.card + SIZES.border,
    borderWidth: SIZES.border,
    borderColor: colors.separator,
    boxShadow: SHADOWS.floating,
  },
}));
