import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useErrorToast } from "@/hooks/ui/use-error-message";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import {
  ICON_SIZES,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
  TILE_SIZES,
} from "@/libs/theme/tokens";
import type { MapViewProps } from "@/services/map/types";
import { useServices } from "@/services/services-context";

const ATTRIBUTION_LINKS = [
  { labelKey: "attribution.mapbox", url: "https://www.mapbox.com/about/maps" },
  {
    labelKey: "attribution.openStreetMap",
    url: "https://www.openstreetmap.org/copyright",
  },
  {
    labelKey: "attribution.improve",
    url: "https://www.mapbox.com/map-feedback",
  },
] as const;

/** Mapbox's terms require the logo and these three links on every map. */
function MapboxAttribution({
  logoUrl,
  bottom,
}: {
  logoUrl: string;
  bottom: number;
}): ReactNode {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const showError = useErrorToast();
  return (
    <View style={[styles.attribution, { bottom }]}>
      <Image
        alt="Mapbox"
        source={logoUrl}
        contentFit="contain"
        cachePolicy="disk"
        style={styles.logo}
      />
      <View style={styles.links}>
        {ATTRIBUTION_LINKS.map(({ labelKey, url }) => (
          <Touchable
            key={url}
            role="link"
            hitSlop={{ top: SPACING.lg, bottom: SPACING.lg }}
            onPress={() => Linking.openURL(url).catch(showError)}
          >
            <Text
              variant="footnote"
              color="onFill"
              maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** The map in the current theme, with its attribution. It fills its parent. */
export function BaseMap(props: Omit<MapViewProps, "colorScheme">): ReactNode {
  const { MapView, mapboxLogoUrl } = useServices();
  const { colorScheme } = useTheme();
  return (
    <>
      <MapView colorScheme={colorScheme} {...props} />
      {mapboxLogoUrl && (
        <MapboxAttribution
          logoUrl={mapboxLogoUrl}
          bottom={(props.insets?.bottom ?? 0) + SPACING.xs}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  attribution: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  logo: { width: TILE_SIZES.xl, height: ICON_SIZES.sm },
  links: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tag,
    backgroundColor: colors.glass,
  },
}));
