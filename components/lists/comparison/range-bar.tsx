import type { TotalRange } from "@notinha/domain/lists/comparison";
import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/ui/use-format";
import type { ColorName } from "@/libs/theme/palette";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import { OPACITIES, RADII, SIZES, SPACING } from "@/libs/theme/tokens";

type RangeBarProps = {
  range: TotalRange;
  /** The amounts at the two ends of the track, the same for every store. */
  scale: [minCents: number, maxCents: number];
  color: ColorName;
  label: string;
};

/** Returns a function that gives "Entre R$ 229 e R$ 254". */
export function useRangeLabel(): (range: TotalRange) => string {
  const { t } = useTranslation("comparison");
  const { formatWholeReais } = useFormat();
  return ({ minTotalCents, maxTotalCents }) =>
    t("estimate.range", {
      min: formatWholeReais(minTotalCents),
      max: formatWholeReais(maxTotalCents),
    });
}

/** A store's range as a band on a track, with a dot at its estimate. */
export function RangeBar({
  range,
  scale: [minCents, maxCents],
  color,
  label,
}: RangeBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const getPercent = (cents: number): number =>
    clamp((100 * (cents - minCents)) / (maxCents - minCents || 1), 0, 100);
  return (
    <View accessible role="img" aria-label={label} style={styles.track}>
      <View
        style={[
          styles.band,
          {
            backgroundColor,
            left: `${getPercent(range.minTotalCents)}%`,
            right: `${100 - getPercent(range.maxTotalCents)}%`,
          },
        ]}
      />
      <View
        style={[
          styles.dot,
          { backgroundColor, left: `${getPercent(range.totalCents)}%` },
        ]}
      />
    </View>
  );
}

const DOT_SIZE = SIZES.progressBar + SPACING.xxs;

const useStyles = createStyleHook((colors) => ({
  track: {
    flex: 1,
    height: DOT_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  band: {
    position: "absolute",
    height: DOT_SIZE,
    borderRadius: RADII.full,
    opacity: OPACITIES.chartFill,
  },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: RADII.full,
  },
}));
