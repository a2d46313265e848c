import {
  createAddedItem,
  getItemId,
  type ItemContent,
  type ListSubject,
} from "@notinha/domain/lists/list-item";
import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { useStore } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { getOptimisticLists } from "@/libs/lists/queue-list-edit";

import { useUser } from "../accounts/use-user";
import { useChangeList } from "./use-change-list";

type ItemActions = {
  /** Returns the item with its total quantity, or null when it was refused. */
  addItem: (
    listId: string,
    subject: ListSubject,
    qty: number,
  ) => ItemContent | null;
  /** When `subject` is already another row of the list, the two rows become one. */
  updateItem: (
    listId: string,
    item: ListItem,
    subject: ListSubject,
    qty: number,
  ) => boolean;
  setItemsChecked: (
    listId: string,
    items: ListItem[],
    checked: boolean,
  ) => void;
  /** Offers Undo in a toast. */
  removeItems: (listId: string, items: ListItem[]) => void;
};

/** The actions keep their identity while the list changes, so that they re-render no row. */
export function useItemActions(): ItemActions {
  const { t } = useTranslation(["lists", "common"]);
  const store = useStore();
  const user = useUser();
  const changeList = useChangeList();

  return useMemo(() => {
    function getItems(listId: string): ListItem[] {
      const lists = getOptimisticLists(store, user);
      return lists.find(({ id }) => id === listId)?.items ?? [];
    }

    function writeItems(
      listId: string,
      items: ItemContent[],
      removedItemIds: string[] = [],
    ): boolean {
      return changeList(listId, { type: "writeItems", items, removedItemIds });
    }

    return {
      addItem(listId, subject, qty) {
        const item = createAddedItem(getItems(listId), subject, qty);
        return writeItems(listId, [item]) ? item : null;
      },
      updateItem(listId, { id, checked }, subject, qty) {
        if (getItemId(subject) === id)
          return writeItems(listId, [{ subject, qty, checked }]);
        const item = createAddedItem(getItems(listId), subject, qty);
        return writeItems(listId, [item], [id]);
      },
      setItemsChecked(listId, items, checked) {
        writeItems(
          listId,
          items.map(({ subject, qty }) => ({ subject, qty, checked })),
        );
      },
      removeItems(listId, items) {
        const itemIds = items.map(({ id }) => id);
        if (!writeItems(listId, [], itemIds)) return;
        const toastId = toast(t("detail.removed", { count: items.length }), {
          action: {
            label: t("common:undo"),
            onClick() {
              writeItems(listId, items);
              toast.dismiss(toastId);
            },
          },
        });
      },
    };
  }, [t, store, user, changeList]);
}
