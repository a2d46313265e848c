import { REWARD_RECEIPT_GOAL } from "@notinha/domain/premium/reward";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/libs/theme/theme";
import {
  DURATIONS_MS,
  MAX_FONT_SCALES,
  SIZES,
  TILE_SIZES,
} from "@/libs/theme/tokens";

import { Text } from "../ui/text";

export function RewardRing({
  receiptCount,
}: {
  receiptCount: number;
}): ReactNode {
  const { t } = useTranslation("premium");
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const goal = REWARD_RECEIPT_GOAL;
  const count = Math.min(receiptCount, goal);
  return (
    <View
      accessible
      role="img"
      aria-label={t("reward.progress", { receiptCount: count, goal })}
    >
      <AnimatedCircularProgress
        size={TILE_SIZES.xl}
        width={SIZES.progressBar}
        fill={(100 * count) / goal}
        rotation={0}
        lineCap="round"
        duration={isMotionReduced ? 0 : DURATIONS_MS.medium}
        tintColor={colors.primary}
        backgroundColor={colors.fill}
      >
        {() => (
          <Text
            variant="headline"
            maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
          >
            {count}/{goal}
          </Text>
        )}
      </AnimatedCircularProgress>
    </View>
  );
}
