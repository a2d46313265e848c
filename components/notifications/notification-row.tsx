import type { Notification } from "@notinha/domain/notifications/notification";
import { getNotificationLink } from "@notinha/domain/notifications/notification-link";
import { formatNotificationText } from "@notinha/domain/notifications/notification-text";
import type { ReactNode } from "react";

import { useOpenNotification } from "@/hooks/notifications/use-notifications";
import { useFormat } from "@/hooks/ui/use-format";
import { useLanguage } from "@/hooks/ui/use-language";

import { IconTile } from "../ui/icon-tile";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

const TILES = {
  receiptReady: { icon: "receipt-text-check-outline", accent: "blue" },
  priceDrop: { icon: "trending-down", accent: "green" },
  listInvite: { icon: "account-multiple-plus-outline", accent: "purple" },
} as const;

export function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactNode {
  const { formatTimestamp } = useFormat();
  const openNotification = useOpenNotification();
  const { title, body } = formatNotificationText(notification, useLanguage());
  return (
    <Row
      hasChevron
      leading={<IconTile {...TILES[notification.type]} />}
      title={title}
      subtitle={body}
      onPress={() =>
        openNotification(notification.id, getNotificationLink(notification))
      }
    >
      <Text
        variant="badge"
        color={notification.read ? "secondaryText" : "primary"}
      >
        {formatTimestamp(notification.sentAt)}
      </Text>
    </Row>
  );
}
