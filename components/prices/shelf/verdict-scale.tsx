import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/libs/theme/theme";
import { ICON_SIZES, RADII, SIZES, SPACING } from "@/libs/theme/tokens";

const MARKER_SIZE = ICON_SIZES.sm;

/** Good, typical and high as thirds, with a marker at `position` from 0 to 1. The verdict's text says the same. */
export function VerdictScale({
  position,
}: {
  position: number | null;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.segment, styles.good]} />
      <View style={[styles.segment, styles.typical]} />
      <View style={[styles.segment, styles.high]} />
      {position !== null && (
        <View style={styles.markerTrack}>
          <View style={[styles.marker, { left: `${position * 100}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scale: {
    height: MARKER_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xxs,
  },
  segment: { flex: 1, height: SPACING.sm, borderRadius: RADII.full },
  good: { backgroundColor: colors.primary },
  typical: { backgroundColor: colors.highlight },
  high: { backgroundColor: colors.error },
  markerTrack: { position: "absolute", top: 0, left: 0, right: MARKER_SIZE },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.full,
    borderWidth: SIZES.thickBorder,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
