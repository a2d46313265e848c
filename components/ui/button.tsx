import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import type { ColorName } from "@/libs/theme/palette";
import { useTheme } from "@/libs/theme/theme";
import { OPACITIES, RADII, SIZES, SPACING } from "@/libs/theme/tokens";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "primaryContainer", foreground: "primary" },
  surface: { background: "surface", foreground: "text" },
  inverse: { background: "text", foreground: "surface" },
  destructive: { background: "surface", foreground: "error" },
  danger: { background: "error", foreground: "surface" },
  text: { background: null, foreground: "primary" },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "compact";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === "compact" && styles.compact,
        background
          ? { backgroundColor: colors[background] }
          : styles.withoutBackground,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text
        variant="row"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
  },
  compact: { minHeight: SIZES.touchTarget },
  withoutBackground: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
  },
  disabled: { opacity: OPACITIES.disabled },
  label: { flexShrink: 1 },
});
