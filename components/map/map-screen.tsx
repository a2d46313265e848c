import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LocationDeniedBanner } from "@/components/location/location-denied-banner";
import { CachedDataBanner } from "@/components/ui/remote-content";
import { useMapContent } from "@/hooks/map/use-map-content";
import { useMapRegion } from "@/hooks/map/use-map-region";
import { useArea, useUser } from "@/hooks/accounts/use-user";
import { useAndroidBackAction } from "@/hooks/ui/use-android-back-action";
import type { MapFilter, MapParams } from "@/libs/map/map-params";
import { getExpansionRegion, type StoreMarker } from "@/libs/map/store-marker";
import type { StorePin } from "@/libs/map/store-pins";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import { SPACING } from "@/libs/theme/tokens";

import { BaseMap } from "./base-map";
import { FilterResults } from "./filter-results";
import { MapCard } from "./map-card";
import { MapChips } from "./map-chips";
import { ActiveFilter, FilterField } from "./map-filter";
import { MapPanel } from "./map-panel";
import { StoreListCard } from "./store-list-card";
import { StoreMarkers } from "./store-markers";
import { UserLocationMarker } from "./user-location-marker";

const NO_FOCUS_PARAMS = { storeId: undefined, lat: undefined, lng: undefined };

export function MapScreen(params: MapParams): ReactNode {
  const { productId, kind } = params;
  const hasFilter = productId !== null || kind !== null;
  const styles = useStyles();
  const { colors } = useTheme();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const area = useArea();
  const { lastLocation } = useUser();
  const remote = useMapContent(params);
  const content = remote.data;
  const priceContent = content?.type === "prices" ? content : null;
  const [controlsBottom, setControlsBottom] = useState(0);
  const { mapRef, initialRegion, region, onRegionChange, showArea } =
    useMapRegion({
      ...params,
      cheapestStore: priceContent?.highlightedPin?.store ?? null,
      controlsBottom,
      hasRanking:
        content?.type === "stores" &&
        !content.isFocused &&
        content.ranking.length > 0,
      onFocusLeave: () => router.setParams(NO_FOCUS_PARAMS),
    });
  const [filterText, setFilterText] = useState("");
  const [selectedPins, setSelectedPins] = useState<StorePin[]>([]);
  const isSearching = !hasFilter && filterText.trim() !== "";
  useAndroidBackAction(isSearching, () => setFilterText(""));
  // A new filter or area replaces the pins, which closes the list.
  const listedPins = content?.pins.filter((pin) => selectedPins.includes(pin));

  function setFilter(filter: MapFilter): void {
    Keyboard.dismiss();
    setFilterText("");
    router.setParams({
      productId: filter.productId,
      kind: filter.kind,
      ...NO_FOCUS_PARAMS,
    });
  }

  function openMarker({ pin, pins }: StoreMarker): void {
    if (pin) return router.push(`/store/${pin.store.id}`);
    const expansionRegion = getExpansionRegion(pins, region);
    if (expansionRegion) mapRef.current?.moveTo(expansionRegion);
    setSelectedPins(expansionRegion ? [] : pins);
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
          {lastLocation && <UserLocationMarker coordinates={lastLocation} />}
          {content && (
            <StoreMarkers
              content={content}
              region={region}
              onPress={openMarker}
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
        <View
          style={styles.controls}
          onLayout={({ nativeEvent: { layout } }) =>
            setControlsBottom(layout.y + layout.height)
          }
        >
          {hasFilter ? (
            <ActiveFilter
              product={priceContent?.product ?? null}
              kind={kind}
              unit={priceContent?.unit}
              hasError={remote.error !== null}
              onClear={() => setFilter({})}
            />
          ) : (
            <FilterField text={filterText} onChangeText={setFilterText} />
          )}
          {!isSearching && (
            <>
              <MapChips
                showsSearches={!hasFilter && Boolean(content?.pins.length)}
                onSelectKind={(chosenKind) => setFilter({ kind: chosenKind })}
              />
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
          <MapPanel onUserLocated={showArea}>
            {listedPins?.length ? (
              <StoreListCard
                pins={listedPins}
                unit={priceContent?.unit}
                onClose={() => setSelectedPins([])}
              />
            ) : (
              <MapCard remote={remote} />
            )}
          </MapPanel>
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
}));
