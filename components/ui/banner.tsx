import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/libs/theme/theme";
import { RADII, SIZES, SPACING } from "@/libs/theme/tokens";

import { type Tone, TONES } from "./badge";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type BannerProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
};

export function Banner({
  icon,
  title,
  message,
  tone = "warning",
  action,
  trailing,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="label"
            color={foreground}
            align="right"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  texts: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: "35%",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});
