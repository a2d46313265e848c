import type { Alert } from "@notinha/domain/alerts/alert";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteAlert } from "@/hooks/alerts/use-alerts";
import { useServices } from "@/services/services-context";

import { ActionMenu, type MenuAction } from "../ui/action-menu";

type AlertMenuProps = { alert: Alert; isVisible: boolean; onClose: () => void };

export function AlertMenu({
  alert,
  isVisible,
  onClose,
}: AlertMenuProps): ReactNode {
  const { t } = useTranslation(["alerts", "common"]);
  const { requestConfirmation } = useServices();
  const router = useRouter();
  const deleteAlert = useDeleteAlert();
  const { type, id, name } = alert.target;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("deleteTitle"),
      message: t("deleteMessage", { name }),
      confirmLabel: t("common:delete"),
      cancelLabel: t("common:cancel"),
      isDestructive: true,
    });
    if (isConfirmed) deleteAlert(alert);
  }

  const targetActions: MenuAction[] =
    type === "list"
      ? [
          {
            label: t("viewList"),
            icon: "format-list-checks",
            onPress: () => router.push(`/list/${id}`),
          },
        ]
      : [
          {
            label: t("viewProduct"),
            icon: "tag-outline",
            onPress: () => router.push(`/product/${id}`),
          },
          {
            label: t("edit"),
            icon: "pencil-outline",
            onPress: () => router.push(`/set-alert?productId=${id}`),
          },
        ];
  return (
    <ActionMenu
      isVisible={isVisible}
      title={name}
      onClose={onClose}
      actions={[
        ...targetActions,
        {
          label: t("delete"),
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
