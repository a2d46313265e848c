import type { StoreSelection } from "@notinha/domain/receipts/review/review-draft";
import type { LocationPrecision } from "@notinha/domain/stores/store";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDevicePosition } from "@/hooks/receipts/use-device-position";
import { useFormatStoreAddress } from "@/hooks/receipts/use-format-store-address";
import type { ReadReceipt } from "@/hooks/receipts/use-receipt";
import { useSavePin } from "@/hooks/receipts/use-store-pin";
import {
  type StoreSelector,
  useStoreSelector,
} from "@/hooks/receipts/use-store-selection";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { createRegion } from "@/libs/map/region";
import { createStyleHook } from "@/libs/theme/theme";
import { ICON_SIZES, SPACING } from "@/libs/theme/tokens";
import type { MapHandle } from "@/services/map/types";

import { BaseMap } from "../../map/base-map";
import { StoreAvatar } from "../../ui/avatar";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chip";
import { NotFoundState } from "../../ui/error-state";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/row";
import { Screen } from "../../ui/screen";
import { ScreenHeader } from "../../ui/screen-header";
import { Footnote } from "../../ui/section";

const VIEW_RADIUS_KM: Record<LocationPrecision, number> = {
  exact: 0.2,
  street: 0.3,
  neighborhood: 1,
  city: 3,
};

/** In a wider view the pin covers several blocks, too many for the precision `exact`. */
const MAX_CONFIRMED_RADIUS_KM = 0.6;

function PinEditor({
  selection: { store, pin },
  selector,
}: {
  selection: StoreSelection;
  selector: StoreSelector;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const formatStoreAddress = useFormatStoreAddress();
  const savePin = useSavePin(selector);
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(
    createRegion(
      pin ?? store,
      VIEW_RADIUS_KM[pin ? "exact" : store.locationPrecision],
    ),
  );
  const [region, setRegion] = useState(initialRegion);
  const center = { lat: region.lat, lng: region.lng };
  const isZoomedIn =
    region.lngDelta <= createRegion(center, MAX_CONFIRMED_RADIUS_KM).lngDelta;
  const zoomToPosition = (position: typeof center): void =>
    mapRef.current?.moveTo(createRegion(position, VIEW_RADIUS_KM.exact));
  const { locateDevice, isLocating } = useDevicePosition(zoomToPosition);

  return (
    <View style={styles.screen}>
      <ScreenHeader variant="compact" title={t("pin.title")} />
      <View style={styles.map}>
        <BaseMap
          ref={mapRef}
          initialRegion={initialRegion}
          onRegionChange={setRegion}
        />
        <View style={styles.pin}>
          <Icon name="map-marker" size="xl" color="primary" />
        </View>
        <View style={styles.locateButton}>
          <Chip
            variant="glass"
            icon={isLocating ? "crosshairs" : "crosshairs-gps"}
            label={t("pin.useMyLocation")}
            onPress={locateDevice}
          />
        </View>
      </View>
      <View
        style={[
          styles.panel,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}
      >
        <Row
          title={store.name}
          subtitle={formatStoreAddress(store)}
          leading={<StoreAvatar name={store.name} />}
        />
        <Footnote>{t("pin.hint")}</Footnote>
        {isZoomedIn ? (
          <Button
            label={t("pin.confirm")}
            isLoading={selector.isSaving}
            style={styles.button}
            onPress={() => savePin(center, goBack)}
          />
        ) : (
          <Button
            variant="secondary"
            icon="magnify-plus-outline"
            label={t("pin.zoomIn")}
            style={styles.button}
            onPress={() => zoomToPosition(center)}
          />
        )}
      </View>
    </View>
  );
}

/** Places the store's pin by moving the map under it. */
export function PinScreen({ content }: { content: ReadReceipt }): ReactNode {
  const selector = useStoreSelector(content);
  if (selector.selection)
    return <PinEditor selection={selector.selection} selector={selector} />;
  return (
    <Screen variant="compact">
      <NotFoundState />
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1, overflow: "hidden" },
  pin: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    // Raises the glyph by half its height, so that its tip marks the centre.
    paddingBottom: ICON_SIZES.xl,
    pointerEvents: "none",
  },
  locateButton: { position: "absolute", top: SPACING.sm, alignSelf: "center" },
  panel: { paddingTop: SPACING.xs, backgroundColor: colors.surface },
  button: { marginTop: SPACING.md, marginHorizontal: SPACING.gutter },
}));
