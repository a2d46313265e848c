import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { useLocation } from "@/hooks/location/use-location";
import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SHADOWS, SIZES, SPACING } from "@/libs/theme/tokens";

/** A taller card scrolls, so that some of the map stays visible. */
const MAX_CARD_HEIGHT_RATIO = 0.42;

type MapPanelProps = {
  onUserLocated: () => void;
  /** The card. */
  children: ReactNode;
};

/** The location button and the card that float over the bottom of the map. */
export function MapPanel({
  onUserLocated,
  children,
}: MapPanelProps): ReactNode {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isLocating, locateUser } = useLocation();

  async function requestLocation(): Promise<void> {
    if (await locateUser()) onUserLocated();
  }

  return (
    // The margin keeps the map's attribution visible.
    <View style={[styles.panel, { marginBottom: insets.bottom + SPACING.xl }]}>
      <View style={styles.locateButton}>
        <IconButton
          icon="crosshairs-gps"
          label={t("useMyLocation")}
          isLoading={isLocating}
          onPress={requestLocation}
        />
      </View>
      <View style={styles.card}>
        <ScrollView
          bounces={false}
          style={[
            styles.scrollView,
            { maxHeight: height * MAX_CARD_HEIGHT_RATIO },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    pointerEvents: "box-none",
  },
  locateButton: { alignSelf: "flex-end" },
  // The border separates the card from the dark map, where a shadow is invisible.
  card: {
    borderRadius: RADII.card + SIZES.border,
    borderWidth: SIZES.border,
    borderColor: colors.separator,
    boxShadow: SHADOWS.floating,
  },
  scrollView: { borderRadius: RADII.card },
}));
