import type { ListSubject } from "@notinha/domain/lists/list-item";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { playSuccessHaptic } from "@/libs/haptics";

import { useCreateList } from "./use-change-list";
import { useItemActions } from "./use-item-actions";

/** Adds items from outside their list, to a new list when `list` is null. Returns false when one was refused. */
export function useAddToList(): (
  list: ShoppingList | null,
  items: { subject: ListSubject; qty: number }[],
) => boolean {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const createList = useCreateList();
  const { addItem } = useItemActions();

  return (list, items) => {
    const name = list?.name ?? t("addToList.defaultName");
    const listId = list?.id ?? createList(name);
    if (
      !listId ||
      !items.every(({ subject, qty }) => addItem(listId, subject, qty))
    )
      return false;

    playSuccessHaptic();
    const toastId = toast.success(t("addToList.added", { name }), {
      action: {
        label: t("addToList.open"),
        onClick() {
          toast.dismiss(toastId);
          router.push(`/list/${listId}`);
        },
      },
    });
    return true;
  };
}
