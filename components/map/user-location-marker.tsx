import type { Coordinates } from "@notinha/domain/geography/area";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyleHook } from "@/libs/theme/theme";
import {
  OPACITIES,
  RADII,
  SIZES,
  SPACING,
  TILE_SIZES,
} from "@/libs/theme/tokens";
import { useServices } from "@/services/services-context";

export function UserLocationMarker({
  coordinates,
}: {
  coordinates: Coordinates;
}): ReactNode {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const { MapMarker } = useServices();
  return (
    <MapMarker
      coordinates={coordinates}
      anchor="center"
      accessibilityLabel={t("yourLocation")}
      zIndex={0}
    >
      <View style={styles.marker}>
        <View style={styles.halo} />
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
}

const useStyles = createStyleHook((colors) => ({
  marker: {
    width: TILE_SIZES.md,
    height: TILE_SIZES.md,
    alignItems: "center",
    justifyContent: "center",
  },
  halo: {
    position: "absolute",
    inset: 0,
    borderRadius: RADII.full,
    backgroundColor: colors.userLocation,
    opacity: OPACITIES.halo,
  },
  dot: {
    width: SPACING.lg + SPACING.xs,
    height: SPACING.lg + SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: SIZES.thickBorder + SIZES.border,
    borderColor: colors.onAccent,
    backgroundColor: colors.userLocation,
  },
}));
