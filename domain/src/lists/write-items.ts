import { sortBy, takeRight } from "es-toolkit";

import { AppError } from "../errors";
import { getItemId, getVersion1ItemId, type ItemWrite } from "./list-item";
import {
  type ListItem,
  MAX_LIST_ITEM_COUNT,
  type ShoppingList,
} from "./shopping-list";

/** Enough for a full list to be cleared twice while a member is offline. */
export const MAX_TOMBSTONE_COUNT = 2 * MAX_LIST_ITEM_COUNT;

type Check = Pick<ListItem, "checked" | "checkedAt" | "checkedBy">;

/** `checked` has its own time, so that checking an item and changing it do not undo each other. */
function applyCheck(item: ListItem, check: Required<Check>): ListItem {
  return check.checkedAt >= (item.checkedAt ?? item.editedAt)
    ? { ...item, ...check }
    : item;
}

function applyWrite(
  existing: ListItem | undefined,
  { checked, ...content }: ItemWrite,
  editedAt: number,
): ListItem {
  const item =
    existing && existing.editedAt > editedAt
      ? existing
      : {
          ...content,
          id: getItemId(content.subject),
          editedAt,
          checked: existing?.checked ?? false,
          checkedAt: existing?.checkedAt ?? existing?.editedAt ?? editedAt,
          checkedBy: existing?.checkedBy ?? null,
        };
  return checked === undefined
    ? item
    : applyCheck(item, { checked, checkedAt: editedAt, checkedBy: null });
}

/** Changes only `checked`. An item that is no longer on the list stays removed. */
export function checkItems(
  list: ShoppingList,
  itemIds: string[],
  check: Required<Check>,
): ShoppingList {
  const items = list.items.map((item) =>
    itemIds.includes(item.id) ? applyCheck(item, check) : item,
  );
  return { ...list, items };
}

/** Writes and removes items. For each item the later `editedAt` wins, and the later arrival breaks a tie. */
export function writeItems(
  list: ShoppingList,
  writtenItems: ItemWrite[],
  removedItemIds: string[],
  editedAt: number,
): ShoppingList {
  const items = new Map(list.items.map((item) => [item.id, item]));
  const tombstones = new Map(
    list.tombstones.map((tombstone) => [tombstone.id, tombstone]),
  );
  const isLatestWrite = (id: string): boolean =>
    editedAt >= ((items.get(id) ?? tombstones.get(id))?.editedAt ?? 0);
  const idsByVersion1Id = new Map(
    list.items.map(({ id, subject }) => [getVersion1ItemId(subject), id]),
  );

  for (const removedId of removedItemIds) {
    const id = idsByVersion1Id.get(removedId) ?? removedId;
    if (!isLatestWrite(id)) continue;
    items.delete(id);
    tombstones.set(id, { id, editedAt });
  }
  for (const write of writtenItems) {
    const id = getItemId(write.subject);
    const existing = items.get(id);
    const isRemovedLater =
      !existing && ![id, getVersion1ItemId(write.subject)].every(isLatestWrite);
    if (isRemovedLater) continue;
    tombstones.delete(id);
    items.set(id, applyWrite(existing, write, editedAt));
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
