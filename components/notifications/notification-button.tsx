import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useUnreadNotificationCount } from "@/hooks/notifications/use-notifications";
import { SPACING } from "@/libs/theme/tokens";

import { CountBadge } from "../ui/count-badge";
import { IconButton } from "../ui/icon-button";

/** A bell with the unread count, which opens the notification list. */
export function NotificationButton(): ReactNode {
  const { t } = useTranslation("notifications");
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
          <CountBadge count={count} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -SPACING.xs,
    right: -SPACING.xs,
    pointerEvents: "none",
  },
});
