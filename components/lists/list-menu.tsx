import { formatListText } from "@notinha/domain/lists/list-text";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { compact } from "es-toolkit";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { IconButton } from "@/components/ui/icon-button";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { useMembershipActions } from "@/hooks/lists/use-membership-actions";
import { useUser } from "@/hooks/accounts/use-user";
import { useErrorToast } from "@/hooks/ui/use-error-message";
import { useServices } from "@/services/services-context";

type ListMenuProps = {
  list: ShoppingList;
  variant: "glass" | "plain";
  /** Runs after the user has deleted or left the list. */
  onListRemoved?: () => void;
};

/** The button that opens a list's actions, on its card and on its screen. */
export function ListMenu({
  list,
  variant,
  onListRemoved,
}: ListMenuProps): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const { shareText } = useServices();
  const showError = useErrorToast();
  const isOwner = useUser().id === list.ownerId;
  const { setItemsChecked, removeItems } = useItemActions();
  const { deleteList, leaveList } = useMembershipActions(list);
  const [isVisible, setIsVisible] = useState(false);
  const checkedItems = list.items.filter(({ checked }) => checked);

  async function removeList(): Promise<void> {
    if (await (isOwner ? deleteList() : leaveList())) onListRemoved?.();
  }

  const actions = compact<MenuAction | false>([
    {
      label: t("menu.rename"),
      onPress: () => router.push(`/list-name?listId=${list.id}`),
    },
    {
      label: t("menu.members"),
      onPress: () => router.push(`/list-members?listId=${list.id}`),
    },
    list.items.length > 0 && {
      label: t("shopping.start"),
      onPress: () => router.push(`/shop/${list.id}`),
    },
    list.items.length > 0 && {
      label: t("menu.copyAsText"),
      onPress: () => shareText(formatListText(list)).catch(showError),
    },
    checkedItems.length > 0 && {
      label: t("menu.uncheckAll"),
      onPress: () => setItemsChecked(list.id, checkedItems, false),
    },
    checkedItems.length > 0 && {
      label: t("menu.removeChecked"),
      onPress: () => removeItems(list.id, checkedItems),
    },
    {
      label: t(isOwner ? "menu.delete" : "menu.leave"),
      isDestructive: true,
      onPress: removeList,
    },
  ]);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t("menu.open", { name: list.name })}
        variant={variant}
        color={variant === "plain" ? "secondaryText" : "text"}
        onPress={() => setIsVisible(true)}
      />
      <ActionMenu
        isVisible={isVisible}
        title={list.name}
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
