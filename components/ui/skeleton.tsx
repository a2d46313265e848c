import { range } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/libs/theme/theme";
import {
  DURATIONS_MS,
  OPACITIES,
  RADII,
  SPACING,
  TILE_SIZES,
} from "@/libs/theme/tokens";

import { RowGroup } from "./card";
import { Row } from "./row";

type SkeletonProps = {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof RADII;
};

/** A pulsing placeholder. Reanimated disables the animation when the system asks for reduced motion. */
export function Skeleton({
  width = "100%",
  height = SPACING.lg,
  radius = "tag",
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(OPACITIES.muted, { duration: DURATIONS_MS.pulse }),
        -1,
        true,
      ),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: RADII[radius],
          backgroundColor: colors.separator,
        },
        pulseStyle,
      ]}
    />
  );
}

type SkeletonRowsProps = {
  rowCount?: number;
  leadingShape?: "tile" | "circle";
};

export function SkeletonRows({
  rowCount = 5,
  leadingShape = "tile",
}: SkeletonRowsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup accessible aria-busy aria-label={t("loading")}>
      {range(rowCount).map((index) => (
        <Row
          key={index}
          leading={
            <Skeleton
              width={TILE_SIZES.md}
              height={TILE_SIZES.md}
              radius={leadingShape === "tile" ? "input" : "full"}
            />
          }
          title={<Skeleton width={index % 2 === 0 ? "70%" : "55%"} />}
          trailing={<Skeleton width={TILE_SIZES.lg} />}
        >
          <Skeleton width="40%" height={SPACING.md} />
        </Row>
      ))}
    </RowGroup>
  );
}
