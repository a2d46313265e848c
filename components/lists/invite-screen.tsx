import type { InviteStatus } from "@notinha/domain/lists/invite";
import { useRouter } from "expo-router";
import { type ReactNode, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { RemoteFallback } from "@/components/ui/remote-content";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useReceivedInvite } from "@/hooks/lists/use-invites";
import { useList } from "@/hooks/lists/use-lists";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { InviteAcceptance } from "./invite-acceptance";

type RefusalStatus = Exclude<InviteStatus, "valid">;

const REFUSAL_ICONS: Record<RefusalStatus, IconName> = {
  expired: "clock-alert-outline",
  used: "ticket-confirmation-outline",
  revoked: "cancel",
  listDeleted: "trash-can-outline",
  full: "account-group",
  alreadyMember: "check-bold",
};

type InviteRefusalProps = {
  status: RefusalStatus;
  /** Null for a user who is not a member of the list. */
  onOpenList: (() => void) | null;
};

function InviteRefusal({ status, onOpenList }: InviteRefusalProps): ReactNode {
  const { t } = useTranslation("lists");
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration="list"
      icon={REFUSAL_ICONS[status]}
      title={t(`invitation.${status}Title`)}
      message={t(
        onOpenList && status === "used"
          ? "invitation.usedByMemberMessage"
          : `invitation.${status}Message`,
      )}
      action={
        onOpenList
          ? { label: t("invitation.openList"), onPress: onOpenList }
          : {
              label: t("invitation.seeLists"),
              onPress: () => openTab("/lists"),
            }
      }
    />
  );
}

export function InviteScreen({
  listId,
  code,
}: {
  listId: string;
  code: string;
}): ReactNode {
  const router = useRouter();
  const isMember = Boolean(useList(listId).data);
  const { invite, acceptInvite, isAccepting, isAccepted } = useReceivedInvite(
    listId,
    code,
  );
  const openList = useCallback(
    () => router.setParams({ invite: undefined }),
    [router],
  );

  // The response can arrive before the snapshot that has the list.
  useEffect(() => {
    if (isAccepted && isMember) openList();
  }, [isAccepted, isMember, openList]);

  const { status, preview } = invite.data ?? {};
  if (preview) {
    return (
      <InviteAcceptance
        preview={preview}
        isAccepting={isAccepting || isAccepted}
        onAccept={acceptInvite}
      />
    );
  }
  return (
    <Screen>
      {status && status !== "valid" ? (
        <InviteRefusal
          status={status}
          onOpenList={isMember ? openList : null}
        />
      ) : (
        <RemoteFallback
          remote={invite}
          skeleton={<SkeletonRows rowCount={2} />}
        />
      )}
    </Screen>
  );
}
