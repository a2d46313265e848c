import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useIsOnline } from "@/hooks/core/use-is-online";
import { useEditStatus } from "@/hooks/lists/use-edit-status";
import { useLists } from "@/hooks/lists/use-lists";
import { useSubjectName } from "@/hooks/lists/use-subject-name";

const MAX_NAMED_ITEM_COUNT = 5;

/** `listId` is null for the edits of all lists. */
type EditStatusProps = { listId: string | null };

function ConnectionBanner({ listId }: EditStatusProps): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const { error, refetch } = useLists();
  const isOnline = useIsOnline();
  const editCount = useEditStatus(listId).delayedEdits.length;
  if (isOnline && !error && editCount === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      title={t(isOnline ? "sync.weakConnection" : "sync.offline")}
      message={
        editCount > 0
          ? t("sync.unsent", { count: editCount })
          : t("sync.editable")
      }
      action={
        isOnline && error
          ? { label: t("common:retry"), onPress: refetch }
          : undefined
      }
    />
  );
}

export function RejectedEditsBanner({ listId }: EditStatusProps): ReactNode {
  const { t } = useTranslation(["lists", "common", "errors"]);
  const getSubjectName = useSubjectName();
  const { rejectedEdits, retryRejectedEdits, dismissRejectedEdits } =
    useEditStatus(listId);
  const [firstRejection] = rejectedEdits;
  if (!firstRejection) return null;

  const names = rejectedEdits.flatMap(({ edit: { change } }) => {
    if ("name" in change) return [change.name];
    if (change.type !== "writeItems") return [];
    return change.items.map(({ subject }) => getSubjectName(subject));
  });
  const nameList = uniq(names).slice(0, MAX_NAMED_ITEM_COUNT).join(", ");
  const title = t("sync.rejected", { count: rejectedEdits.length });
  const isRetryable = firstRejection.code !== "listUnavailable";
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={nameList ? `${title}: ${nameList}` : title}
      message={t(`errors:${firstRejection.code}`)}
      action={
        isRetryable
          ? { label: t("common:retry"), onPress: retryRejectedEdits }
          : undefined
      }
      onDismiss={dismissRejectedEdits}
    />
  );
}

export function EditStatusBanners({ listId }: EditStatusProps): ReactNode {
  return (
    <>
      <RejectedEditsBanner listId={listId} />
      <ConnectionBanner listId={listId} />
    </>
  );
}
