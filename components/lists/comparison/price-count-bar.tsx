import type { EstimatedStore } from "@notinha/domain/lists/comparison";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { joinDetails } from "@/libs/format/join-details";
import { createStyleHook } from "@/libs/theme/theme";
import { OPACITIES, RADII, SIZES, SPACING } from "@/libs/theme/tokens";

const SEGMENTS = [
  { key: "current", opacity: 1 },
  { key: "older", opacity: OPACITIES.muted },
  { key: "estimated", opacity: OPACITIES.halo },
] as const;

type PriceCounts = EstimatedStore["priceCounts"];

/** Returns a function that gives "17 preços da semana · 4 antigos · 3 estimados". Only the first count names the noun. */
export function usePriceCountLabel(): (counts: PriceCounts) => string {
  const { t } = useTranslation("comparison");
  return (counts) =>
    joinDetails(
      ...SEGMENTS.filter(({ key }) => counts[key] > 0).map(({ key }, index) =>
        t(`estimate.${key}Count`, {
          count: counts[key],
          context: index === 0 ? "first" : undefined,
        }),
      ),
    );
}

/** Shows on the brand card how much of an estimate rests on the store's own prices. */
export function PriceCountBar({ counts }: { counts: PriceCounts }): ReactNode {
  const styles = useStyles();
  const getLabel = usePriceCountLabel();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {SEGMENTS.filter(({ key }) => counts[key] > 0).map(
          ({ key, opacity }) => (
            <View
              key={key}
              style={[styles.segment, { flex: counts[key], opacity }]}
            />
          ),
        )}
      </View>
      <Text variant="caption" color="onBrandSecondary">
        {getLabel(counts)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: SPACING.xs + SPACING.xxs, paddingTop: SPACING.xs },
  bar: { flexDirection: "row", gap: SPACING.xxs },
  segment: {
    height: SIZES.progressBar,
    borderRadius: RADII.full,
    backgroundColor: colors.onBrand,
  },
}));
