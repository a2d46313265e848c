import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotificationRow } from "@/components/notifications/notification-row";
import { RowGroup } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { usePendingInvites } from "@/hooks/lists/use-pending-invites";

/** A new user has not been asked for the push permission yet, so their invite arrives without a push. */
export function PendingInvites(): ReactNode {
  const { t } = useTranslation("lists");
  const invites = usePendingInvites();
  if (invites.length === 0) return null;
  return (
    <Section title={t("overview.invites")}>
      <RowGroup>
        {invites.map((invite) => (
          <NotificationRow key={invite.id} notification={invite} />
        ))}
      </RowGroup>
    </Section>
  );
}
