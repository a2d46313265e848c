import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGoBack } from "@/hooks/ui/use-go-back";
import { MAX_FONT_SCALES, SIZES, SPACING } from "@/libs/theme/tokens";

import { IconButton } from "./icon-button";
import { Text } from "./text";

export type HeaderProps = {
  /**
   * - `stack`: a back button, and a large title that moves into the bar on scroll.
   * - `compact`: a back button and a title in the bar.
   * - `tab`: a large title beside the actions.
   * - `sheet`: a heading beside a close button.
   * - `modal`: the actions on the left and a close button on the right.
   */
  variant?: "stack" | "compact" | "tab" | "sheet" | "modal";
  title?: string;
  actions?: ReactNode;
  /** Replaces what the back or close button does. */
  onClose?: () => void;
};

export function ScreenHeader({
  variant = "stack",
  title,
  actions,
  onClose,
}: HeaderProps): ReactNode {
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
    <IconButton icon="close" label={t("close")} onPress={onClose ?? goBack} />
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

  const isModal = variant === "modal";
  return (
    <View style={[styles.bar, { paddingTop }]}>
      <View style={styles.side}>
        {isModal ? (
          actions
        ) : (
          <IconButton
            icon="chevron-left"
            label={t("back")}
            onPress={onClose ?? goBack}
          />
        )}
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.large}
          style={styles.centeredTitle}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailingSide]}>
        {isModal ? closeButton : actions}
      </View>
    </View>
  );
}

export function LargeTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="title">
      {children}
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
  leadingTitle: { flex: 1 },
  centeredTitle: { flexShrink: 1 },
});
