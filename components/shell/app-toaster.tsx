import type { ReactNode } from "react";
import { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { createStyleHook, useTheme } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
} from "@/libs/theme/tokens";

import { Icon } from "../ui/icon";

const ICONS = {
  success: <Icon name="check-circle" color="primary" />,
  error: <Icon name="alert-circle" color="error" />,
  warning: <Icon name="alert" color="warning" />,
  info: <Icon name="information" color="secondaryText" />,
};

const ANIMATION = { enter: FadeInUp, exit: FadeOutUp };

/** Toasts in the app's theme, with their action beside the message. */
export function AppToaster(): ReactNode {
  const { colorScheme } = useTheme();
  const styles = useStyles();
  // Below the header, so that a toast does not cover the back button.
  const offset =
    Math.max(useSafeAreaInsets().top, SPACING.md) +
    SIZES.touchTarget +
    SPACING.md;
  return (
    <Toaster
      offset={offset}
      theme={colorScheme}
      icons={ICONS}
      animation={ANIMATION}
      maxFontSizeMultiplier={MAX_FONT_SCALES.large}
      toastOptions={{
        style: styles.toast,
        toastContentStyle: styles.content,
        textContainerStyle: styles.texts,
        titleStyle: styles.title,
        buttonsStyle: styles.buttons,
        actionButtonStyle: styles.action,
        actionButtonTextStyle: styles.actionLabel,
      }}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    paddingVertical: SPACING.sm,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
    borderWidth: SIZES.border,
    borderColor: colors.separator,
  },
  content: { minHeight: SIZES.touchTarget, gap: SPACING.md },
  texts: { flexDirection: "row", alignItems: "center" },
  title: { ...TYPOGRAPHY.label, flex: 1, color: colors.text },
  buttons: { marginTop: 0 },
  action: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    marginLeft: SPACING.sm,
    borderWidth: 0,
    backgroundColor: colors.primaryContainer,
  },
  actionLabel: { ...TYPOGRAPHY.label, color: colors.primary },
}));
