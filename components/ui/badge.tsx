import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ColorName } from "@/libs/theme/palette";
import { useTheme } from "@/libs/theme/theme";
import { RADII, SPACING } from "@/libs/theme/tokens";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export const TONES = {
  success: { background: "primaryContainer", foreground: "primary" },
  warning: { background: "warningContainer", foreground: "warning" },
  error: { background: "errorContainer", foreground: "error" },
  neutral: { background: "fill", foreground: "onFill" },
  highlight: { background: "highlight", foreground: "onHighlight" },
  onBrand: { background: "onBrand", foreground: "brand" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type Tone = keyof typeof TONES;

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

/** A status pill, as wide as its label. */
export function Badge({
  label,
  tone = "success",
  icon,
  style,
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={styles.wrapper}>
      <View
        style={[styles.badge, { backgroundColor: colors[background] }, style]}
      >
        {icon && <Icon name={icon} size="xs" color={foreground} />}
        <Text variant="badge" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** The yellow shelf tag. */
export function Tag({
  label,
  icon,
}: Pick<BadgeProps, "label" | "icon">): ReactNode {
  return (
    <Badge label={label} icon={icon} tone="highlight" style={styles.tag} />
  );
}

const styles = StyleSheet.create({
  // A row keeps the badge from stretching in a column, without overriding the parent's alignment.
  wrapper: { flexDirection: "row", flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs + 1,
    borderRadius: RADII.input,
  },
  tag: { borderRadius: RADII.tag },
  label: { flexShrink: 1 },
});
