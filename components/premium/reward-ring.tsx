import { REWARD_RECEIPT_GOAL } from "@notinha/domain/premium/reward";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";

import { useTheme } from "@/libs/theme/theme";
import { SIZES, TILE_SIZES } from "@/libs/theme/tokens";

import { Text } from "../ui/text";

export function RewardRing({
  receiptCount,
  size,
}: {
  receiptCount: number;
  size: "lg" | "xl";
}): ReactNode {
  const { t } = useTranslation("premium");
  const { colors } = useTheme();
  const goal = REWARD_RECEIPT_GOAL;
  const count = Math.min(receiptCount, goal);
  return (
    <View
      accessible
      role="img"
      aria-label={t("reward.progress", { receiptCount: count, goal })}
    >
      <CircularProgress
        size={TILE_SIZES[size]}
        width={SIZES.progressBar}
        fill={(100 * count) / goal}
        rotation={0}
        lineCap="round"
        tintColor={colors.primary}
        backgroundColor={colors.fill}
      >
        {() => (
          <Text
            variant={size === "xl" ? "headline" : "badge"}
            allowFontScaling={false}
          >
            {count}/{goal}
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}
