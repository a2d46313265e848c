import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useUnreadNotificationCount } from "@/hooks/notifications/use-notifications";
import { createStyleHook } from "@/libs/theme/theme";
import {
  ICON_SIZES,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
} from "@/libs/theme/tokens";

import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";

/** A bell with the unread count, which opens the notification list. */
export function NotificationButton(): ReactNode {
  const { t } = useTranslation("notifications");
  const styles = useStyles();
  const router = useRouter();
  const count = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t("unreadCount", { count }) : t("title")}
        onPress={() => router.push("/notifications")}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text
            variant="badge"
            color="onHighlight"
            maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
          >
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    position: "absolute",
    top: -SPACING.xxs,
    right: -SPACING.xxs,
    minWidth: ICON_SIZES.sm,
    minHeight: ICON_SIZES.sm,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.highlight,
    pointerEvents: "none",
  },
}));
