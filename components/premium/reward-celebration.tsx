import { getMonth } from "@notinha/domain/calendar";
import { range, upperFirst } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { useToday } from "@/hooks/core/use-today";
import { usePremium } from "@/hooks/premium/use-premium";
import { useRewardLabels } from "@/hooks/premium/use-reward-labels";
import { playSuccessHaptic } from "@/libs/haptics";
import { createStyleHook } from "@/libs/theme/theme";
import { DURATIONS_MS, RADII, SPACING, TILE_SIZES } from "@/libs/theme/tokens";

import { PremiumEmblem } from "./premium-emblem";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

const RAY_COUNT = 12;
const RAY_DISTANCE = TILE_SIZES.xl / 2 + SPACING.lg;

/** Shown after the publication that earned the reward. */
export function RewardCelebration(): ReactNode {
  const { t } = useTranslation("premium");
  const styles = useStyles();
  const labels = useRewardLabels(getMonth(useToday()));
  const isSubscribed = Boolean(usePremium().entitlement?.subscription);
  useEffect(playSuccessHaptic, []);

  return (
    <Card tone="brand" role="status" aria-live="polite" style={styles.card}>
      <Animated.View
        entering={ZoomIn.delay(DURATIONS_MS.fast).springify()}
        style={styles.emblem}
      >
        {range(RAY_COUNT).map((index) => (
          <View
            key={index}
            style={[
              styles.ray,
              index % 2 === 1 && styles.shortRay,
              {
                transform: [
                  { rotate: `${(360 * index) / RAY_COUNT}deg` },
                  { translateY: -RAY_DISTANCE },
                ],
              },
            ]}
          />
        ))}
        <PremiumEmblem size="xl" />
      </Animated.View>
      <Text role="heading" variant="heading" color="onBrand" align="center">
        {isSubscribed
          ? t("reward.earned")
          : upperFirst(t("reward.celebration", labels))}
      </Text>
      <Text color="onBrandSecondary" align="center">
        {t("reward.celebrationDetail", labels)}
      </Text>
      <Text variant="label" color="highlight" align="center">
        {t(
          isSubscribed ? "reward.subscriberDetail" : "reward.earnedDetail",
          labels,
        )}
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { alignItems: "center", padding: SPACING.xl },
  emblem: {
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xl,
  },
  ray: {
    position: "absolute",
    width: SPACING.xs,
    height: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.highlight,
  },
  shortRay: { height: SPACING.xs, backgroundColor: colors.onBrand },
}));
