import {
  getItemId,
  type ItemContent,
  type ItemWrite,
  type ListSubject,
  mergeAllItems,
  mergeItems,
} from "@notinha/domain/lists/list-item";
import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { difference, omit } from "es-toolkit";
import { useStore } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { getOptimisticLists } from "@/libs/lists/queue-list-edit";

import { useUser } from "../accounts/use-user";
import { useChangeList } from "./use-change-list";
import { useUndoToast } from "./use-undo-toast";

/** `items` are the rows with their total quantities. */
export type Addition = { items: ItemContent[]; undo: () => void };

type ItemActions = {
  /** Adds all of `items` and removes `replacedItems` in one edit, or returns null when it was refused. */
  addItems: (
    listId: string,
    items: ItemContent[],
    replacedItems?: ListItem[],
  ) => Addition | null;
  addItem: (
    listId: string,
    subject: ListSubject,
    qty: number,
  ) => Addition | null;
  /** When `content` is already another row of the list, the two rows become one. */
  updateItem: (listId: string, item: ListItem, content: ItemContent) => boolean;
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
  const { t } = useTranslation("lists");
  const store = useStore();
  const user = useUser();
  const changeList = useChangeList();
  const showUndoToast = useUndoToast();

  return useMemo(() => {
    function getItems(listId: string): ListItem[] {
      const lists = getOptimisticLists(store, user);
      return lists.find(({ id }) => id === listId)?.items ?? [];
    }

    function writeItems(
      listId: string,
      items: ItemWrite[],
      removedItemIds: string[] = [],
    ): boolean {
      return changeList(listId, { type: "writeItems", items, removedItemIds });
    }

    function addItems(
      listId: string,
      addedItems: ItemContent[],
      replacedItems: ListItem[] = [],
    ): Addition | null {
      const previousItems = getItems(listId);
      const items = mergeAllItems(previousItems, addedItems);
      const replacedIds = replacedItems.map(({ id }) => id);
      if (!writeItems(listId, items, replacedIds)) return null;
      const itemIds = items.map(({ subject }) => getItemId(subject));
      const raisedItems = previousItems.filter(({ id }) =>
        itemIds.includes(id),
      );
      const newItemIds = difference(
        itemIds,
        raisedItems.map(({ id }) => id),
      );
      const restoredItems = [...raisedItems, ...replacedItems];
      return {
        items,
        undo: () => writeItems(listId, restoredItems, newItemIds),
      };
    }

    return {
      addItems,
      addItem: (listId, subject, qty) =>
        addItems(listId, [{ subject, qty, checked: false }]),
      updateItem(listId, { id }, content) {
        return getItemId(content.subject) === id
          ? writeItems(listId, [omit(content, ["checked"])])
          : writeItems(listId, [mergeItems(getItems(listId), content)], [id]);
      },
      setItemsChecked(listId, items, checked) {
        const itemIds = items.map(({ id }) => id);
        changeList(listId, { type: "checkItems", itemIds, checked });
      },
      removeItems(listId, items) {
        const itemIds = items.map(({ id }) => id);
        if (writeItems(listId, [], itemIds))
          showUndoToast(t("detail.removed", { count: items.length }), () =>
            writeItems(listId, items),
          );
      },
    };
  }, [t, store, user, changeList, showUndoToast]);
}
