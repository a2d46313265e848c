import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { MAX_FONT_SCALES, SIZES, SPACING } from "@/libs/theme/tokens";
import type { NavigationBarProps } from "@/services/controls/types";

export function DrawnNavigationBar({
  title,
  actions,
  hasLargeTitle,
  isScrolled,
}: NavigationBarProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const paddingTop = Math.max(useSafeAreaInsets().top, SPACING.md) + SPACING.xs;
  return (
    <View style={[styles.bar, { paddingTop }]}>
      <View style={styles.side}>
        <IconButton icon="chevron-left" label={t("back")} onPress={goBack} />
      </View>
      {title !== undefined && (isScrolled || !hasLargeTitle) && (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.large}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailingSide]}>{actions}</View>
    </View>
  );
}

export function DrawnLargeTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="title">
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  side: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  trailingSide: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
});
