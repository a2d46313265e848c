import { getInvitePath } from "@notinha/domain/lists/invite";
import { type Href, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import {
  usePendingInvites,
  useSaveSeenInvite,
} from "@/hooks/lists/use-pending-invites";

export function PendingInvites(): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const invites = usePendingInvites();
  const saveSeenInvite = useSaveSeenInvite();
  if (invites.length === 0) return null;
  return (
    <Section title={t("overview.invites")}>
      <RowGroup>
        {invites.map(({ preview, ...link }) => (
          <Row
            key={link.code}
            leading={
              <IconTile icon="account-multiple-plus-outline" accent="purple" />
            }
            title={preview.listName}
            subtitle={t("overview.invitedBy", {
              name: preview.inviterName || t("unnamedMember"),
            })}
            trailingControl={
              <IconButton
                variant="plain"
                icon="close"
                color="secondaryText"
                label={t("overview.dismissInvite")}
                onPress={() => saveSeenInvite(link, true)}
              />
            }
            onPress={() => router.push(getInvitePath(link) as Href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
