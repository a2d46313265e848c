import type { OpenInvite } from "@notinha/domain/lists/invite";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { RowGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { useUser } from "@/hooks/accounts/use-user";
import {
  useOperationMutation,
  useOperationQuery,
} from "@/hooks/core/use-operation";
import { useErrorMessage, useErrorToast } from "@/hooks/ui/use-error-message";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";
import { useServices } from "@/services/services-context";

function OpenInviteRow({
  list,
  invite,
}: {
  list: ShoppingList;
  invite: OpenInvite;
}): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const { requestConfirmation } = useServices();
  const { formatTimestamp } = useFormat();
  const user = useUser();
  const showError = useErrorToast();
  const revocation = useOperationMutation("revokeInvite");
  const title = invite.email ?? t("openInvites.link");
  const inviter = list.members.find(
    ({ userId }) => userId === invite.inviterId && userId !== user.id,
  );

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("openInvites.revokeTitle"),
      message: t("openInvites.revokeMessage"),
      confirmLabel: t("openInvites.revoke"),
      cancelLabel: t("openInvites.keep"),
      isDestructive: true,
    });
    if (isConfirmed)
      revocation.mutate(
        { listId: list.id, inviteId: invite.id },
        { onError: showError },
      );
  }

  return (
    <Row
      leading={
        <IconTile
          icon={invite.email ? "email-outline" : "link-variant"}
          accent="purple"
        />
      }
      title={title}
      subtitle={joinDetails(
        inviter?.displayName,
        formatTimestamp(invite.createdAt),
      )}
      trailingControl={
        <IconButton
          variant="plain"
          icon="close-circle-outline"
          color="error"
          label={t("openInvites.revokeNamed", { name: title })}
          isLoading={revocation.isPending || revocation.isSuccess}
          onPress={revokeInvite}
        />
      }
    />
  );
}

/** The invites that nobody has accepted yet: all of them for the owner, and an editor's own. */
export function OpenInvites({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const getErrorMessage = useErrorMessage();
  // Another person can accept an invite at any time, so the result is not cached.
  const { data, error, refetch } = useOperationQuery(
    "listOpenInvites",
    list.revision > 0 ? { listId: list.id } : null,
    { gcTime: 0 },
  );
  if (!data?.invites.length)
    return (
      error && (
        <Banner
          icon="alert-circle-outline"
          title={t("openInvites.failed")}
          message={getErrorMessage(error)}
          action={{ label: t("common:retry"), onPress: refetch }}
        />
      )
    );
  return (
    <Section title={t("openInvites.title")}>
      <RowGroup>
        {data.invites.map((invite) => (
          <OpenInviteRow key={invite.id} list={list} invite={invite} />
        ))}
      </RowGroup>
    </Section>
  );
}
