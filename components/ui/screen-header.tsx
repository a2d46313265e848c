import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGoBack } from "@/hooks/ui/use-go-back";
import { SPACING } from "@/libs/theme/tokens";
import type { NavigationBarProps } from "@/services/controls/types";
import { useServices } from "@/services/services-context";

import { IconButton } from "./icon-button";
import { Text } from "./text";

export type HeaderProps = {
  /**
   * - `stack`: the platform's bar, with a large title where it has one.
   * - `compact`: the platform's bar.
   * - `tab`: a large title beside the actions.
   * - `sheet`: a heading beside a close button.
   * - `modal`: the actions on the left and a close button on the right.
   */
  variant?: "stack" | "compact" | "tab" | "sheet" | "modal";
  title?: string;
  actions?: ReactNode;
};

export function ScreenHeader({
  variant = "stack",
  title,
  actions,
  hasLargeTitle = false,
  isScrolled = false,
}: HeaderProps & Partial<NavigationBarProps>): ReactNode {
  const { controls } = useServices();
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  // A sheet, and a modal on iOS, start below the status bar.
  const isBelowStatusBar =
    variant === "sheet" || (variant === "modal" && Platform.OS === "ios");
  const paddingTop = isBelowStatusBar
    ? SPACING.xl
    : Math.max(insets.top, SPACING.md) + SPACING.xs;
  const closeButton = (
    <IconButton icon="close" label={t("close")} onPress={goBack} />
  );

  if (variant === "tab" || variant === "sheet") {
    return (
      <View style={[styles.bar, { paddingTop }]}>
        <Text
          role="heading"
          variant={variant === "tab" ? "title" : "heading"}
          numberOfLines={2}
          style={styles.leadingTitle}
        >
          {title}
        </Text>
        {actions}
        {variant === "sheet" && closeButton}
      </View>
    );
  }

  if (variant === "modal")
    return (
      <View style={[styles.bar, styles.modalBar, { paddingTop }]}>
        <View>{actions}</View>
        {closeButton}
      </View>
    );

  return (
    <controls.NavigationBar
      title={title}
      actions={actions}
      hasLargeTitle={hasLargeTitle}
      isScrolled={isScrolled}
    />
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
  modalBar: { justifyContent: "space-between" },
  leadingTitle: { flex: 1 },
});
