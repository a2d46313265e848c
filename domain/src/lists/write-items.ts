import { sortBy, takeRight } from "es-toolkit";

import { AppError } from "../errors";
import { getItemId, type ItemContent } from "./list-item";
import { MAX_LIST_ITEM_COUNT, type ShoppingList } from "./shopping-list";

/** Enough for a full list to be cleared twice while a member is offline. */
export const MAX_TOMBSTONE_COUNT = 2 * MAX_LIST_ITEM_COUNT;

/** Writes and removes items. For each item the later `editedAt` wins, and the later arrival breaks a tie. */
export function writeItems(
  list: ShoppingList,
  writtenItems: ItemContent[],
  removedItemIds: string[],
  editedAt: number,
): ShoppingList {
  const items = new Map(list.items.map((item) => [item.id, item]));
  const tombstones = new Map(
    list.tombstones.map((tombstone) => [tombstone.id, tombstone]),
  );
  const isLatestWrite = (id: string): boolean =>
    editedAt >= ((items.get(id) ?? tombstones.get(id))?.editedAt ?? 0);

  for (const id of removedItemIds.filter(isLatestWrite)) {
    items.delete(id);
    tombstones.set(id, { id, editedAt });
  }
  for (const item of writtenItems) {
    const id = getItemId(item.subject);
    if (!isLatestWrite(id)) continue;
    tombstones.delete(id);
    items.set(id, { ...item, id, editedAt });
  }
  if (items.size > MAX_LIST_ITEM_COUNT) {
    throw new AppError(
      "listItemLimitReached",
      `A list holds at most ${MAX_LIST_ITEM_COUNT} items`,
    );
  }
  return {
    ...list,
    items: [...items.values()],
    tombstones: takeRight(
      sortBy([...tombstones.values()], ["editedAt"]),
      MAX_TOMBSTONE_COUNT,
    ),
  };
}
