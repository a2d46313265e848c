import type { Alert } from "@notinha/domain/alerts/alert";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteAlert } from "@/hooks/alerts/use-alerts";
import { useServices } from "@/services/services-context";

import { ActionMenu, type MenuAction } from "../ui/action-menu";

type AlertMenuProps = { alert: Alert; isVisible: boolean; onClose: () => void };

export function useConfirmAlertDeletion(): (alert: Alert) => Promise<void> {
  const { t } = useTranslation(["alerts", "common"]);
  const { requestConfirmation } = useServices();
  const deleteAlert = useDeleteAlert();
  return async (alert) => {
    const isConfirmed = await requestConfirmation({
      title: t("deleteTitle"),
      message: t("deleteMessage", { name: alert.target.name }),
      confirmLabel: t("common:delete"),
      cancelLabel: t("common:cancel"),
      isDestructive: true,
    });
    if (isConfirmed) deleteAlert(alert);
  };
}

export function AlertMenu({
  alert,
  isVisible,
  onClose,
}: AlertMenuProps): ReactNode {
  const { t } = useTranslation(["alerts", "common"]);
  const router = useRouter();
  const confirmDeletion = useConfirmAlertDeletion();
  const { type, id, name } = alert.target;

  const targetActions: MenuAction[] =
    type === "list"
      ? [
          {
            label: t("viewList"),
            onPress: () => router.push(`/list/${id}`),
          },
        ]
      : [
          {
            label: t("viewProduct"),
            onPress: () => router.push(`/product/${id}`),
          },
          {
            label: t("edit"),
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
          isDestructive: true,
          onPress: () => confirmDeletion(alert),
        },
      ]}
    />
  );
}
