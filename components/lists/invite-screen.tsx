import type { InvitePreview, InviteStatus } from "@notinha/domain/lists/invite";
import { useRouter } from "expo-router";
import { type ReactNode, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { Illustration } from "@/components/ui/illustration";
import { RemoteFallback } from "@/components/ui/remote-content";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useReceivedInvite } from "@/hooks/lists/use-invites";
import { useList } from "@/hooks/lists/use-lists";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { SPACING } from "@/libs/theme/tokens";

type RefusalStatus = Exclude<InviteStatus, "valid">;

const REFUSAL_ICONS: Record<RefusalStatus, IconName> = {
  expired: "clock-alert-outline",
  used: "ticket-confirmation-outline",
  full: "account-group",
  alreadyMember: "check-bold",
};

function InviteSummary({ preview }: { preview: InvitePreview }): ReactNode {
  const { t } = useTranslation("lists");
  const name = preview.inviterName || t("unnamedMember");
  return (
    <View style={styles.summary}>
      <Illustration name="list" icon="account-plus" />
      <Text variant="lead" color="secondaryText" align="center">
        {t("invitation.from", { name })}
      </Text>
      <Text role="heading" variant="title" align="center">
        {preview.listName}
      </Text>
      <View style={styles.badges}>
        <Badge
          icon="account-multiple"
          label={t("memberCount", { count: preview.memberCount })}
        />
        <Badge
          icon="format-list-checks"
          label={t("itemCount", { count: preview.itemCount })}
        />
      </View>
      <Text color="secondaryText" align="center">
        {t("invitation.benefit")}
      </Text>
    </View>
  );
}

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
  const { t } = useTranslation("lists");
  const router = useRouter();
  const goBack = useGoBack();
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
      <Screen
        footer={
          <>
            <Button
              label={t("invitation.accept")}
              isLoading={isAccepting || isAccepted}
              onPress={acceptInvite}
            />
            <Button
              variant="text"
              label={t("invitation.decline")}
              onPress={goBack}
            />
          </>
        }
      >
        <InviteSummary preview={preview} />
      </Screen>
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

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
