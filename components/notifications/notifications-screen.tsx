import { partition } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  useMarkReadOnLeave,
  useNotifications,
} from "@/hooks/notifications/use-notifications";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { NotificationRow } from "./notification-row";
import { PushPermissionBanner } from "./push-permission-banner";
import { EmptyState } from "../ui/empty-state";
import { ListScreen } from "../ui/list-screen";

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation("notifications");
  const openTab = useOpenTab();
  const notifications = useNotifications();
  useMarkReadOnLeave(notifications.data);
  const [earlier, unread] = partition(
    notifications.data ?? [],
    ({ read }) => read,
  );

  return (
    <ListScreen
      title={t("title")}
      remote={notifications}
      listHeader={<PushPermissionBanner />}
      sections={[
        { key: "unread", title: t("unread"), items: unread },
        { key: "earlier", title: t("earlier"), items: earlier },
      ]}
      getKey={({ id }) => id}
      renderItem={(notification) => (
        <NotificationRow notification={notification} />
      )}
      empty={
        <EmptyState
          illustration="receipt"
          icon="bell"
          title={t("empty.title")}
          message={t("empty.message")}
          action={{
            label: t("empty.action"),
            icon: "line-scan",
            onPress: () => openTab("/scan"),
          }}
        />
      }
    />
  );
}
