import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { useTheme } from "@/libs/theme/theme";
import { RADII, SIZES, SPACING } from "@/libs/theme/tokens";

import { type Tone, TONES } from "./badge";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { Touchable } from "./touchable";

type BannerProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({
  icon,
  title,
  message,
  tone = "warning",
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === "error" ? title : null);
  const isStacked = useIsLayoutNarrow();
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[
        styles.action,
        isStacked ? styles.stackedAction : styles.sideAction,
      ]}
    >
      <View style={[styles.actionPill, { backgroundColor: colors.surface }]}>
        <Text variant="captionStrong" color={foreground} align="center">
          {action.label}
        </Text>
      </View>
    </Touchable>
  );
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
        {isStacked && actionButton}
      </View>
      {!isStacked && actionButton}
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            variant="plain"
            icon="close"
            color={foreground}
            label={t("close")}
            onPress={onDismiss}
          />
        </View>
      )}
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
    justifyContent: "center",
  },
  sideAction: { maxWidth: "40%" },
  stackedAction: { alignSelf: "flex-start", paddingTop: SPACING.sm },
  dismiss: { marginHorizontal: -SPACING.md },
  actionPill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.card,
  },
});
