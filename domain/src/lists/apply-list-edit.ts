import { takeRight } from "es-toolkit";

import { AppError } from "../errors";
import type { ListEdit } from "./list-edit";
import { type ListEditor, removeListEditor } from "./membership";
import { isListMember, type ShoppingList } from "./shopping-list";
import { checkItems, writeItems } from "./write-items";

/** A queue replays only its first entry, so this covers the other members' edits during one retry. */
const MAX_RECENT_EDIT_COUNT = 50;

function createEmptyList(
  { listId, editedAt }: ListEdit,
  name: string,
  owner: ListEditor,
): ShoppingList {
  return {
    id: listId,
    ownerId: owner.id,
    name,
    renamedAt: editedAt,
    members: [
      { userId: owner.id, displayName: owner.displayName, role: "owner" },
    ],
    items: [],
    tombstones: [],
    recentEditIds: [],
    revision: 0,
    createdAt: editedAt,
    updatedAt: editedAt,
  };
}

function requireOwner(list: ShoppingList, editor: ListEditor): void {
  if (list.ownerId !== editor.id)
    throw new AppError("forbidden", "The change requires the owner role");
}

function applyChange(
  list: ShoppingList,
  { change, editedAt }: ListEdit,
  editor: ListEditor,
): ShoppingList | null {
  switch (change.type) {
    case "create":
      return list;
    case "rename":
      return editedAt >= list.renamedAt
        ? { ...list, name: change.name, renamedAt: editedAt }
        : list;
    case "writeItems":
      return writeItems(list, change.items, change.removedItemIds, editedAt);
    case "checkItems":
      return checkItems(list, change.itemIds, {
        checked: change.checked,
        checkedAt: editedAt,
        checkedBy: change.checked ? editor.id : null,
      });
    case "removeMember":
      requireOwner(list, editor);
      return removeListEditor(list, change.userId);
    case "leave":
      return removeListEditor(list, editor.id);
    case "delete":
      requireOwner(list, editor);
      return null;
  }
}

function recordEdit(
  list: ShoppingList,
  edit: ListEdit,
  editor: ListEditor,
): ShoppingList {
  return {
    ...list,
    // A member's name is a copy of the profile's, refreshed by `syncMemberName` and by each of that member's edits.
    members: list.members.map((member) =>
      member.userId === editor.id
        ? { ...member, displayName: editor.displayName }
        : member,
    ),
    recentEditIds: takeRight(
      [...list.recentEditIds, edit.id],
      MAX_RECENT_EDIT_COUNT,
    ),
  };
}

/**
 * Returns the list after `edit`, where null is a list that does not exist, or throws an `AppError`.
 * A replay returns `list` itself. The server and the phone's optimistic view both use this function.
 */
export function applyListEdit(
  list: ShoppingList | null,
  edit: ListEdit,
  editor: ListEditor,
): ShoppingList | null {
  const { change } = edit;
  if (!list && change.type === "create") {
    const emptyList = createEmptyList(edit, change.name, editor);
    return writeItems(emptyList, change.items, [], edit.editedAt);
  }
  if (!list || !isListMember(list, editor.id)) {
    if (change.type === "leave" || change.type === "delete") return list;
    throw new AppError(
      "listUnavailable",
      "The list does not exist or the user is not a member",
    );
  }
  if (list.recentEditIds.includes(edit.id)) return list;

  const changedList = applyChange(list, edit, editor);
  return changedList && recordEdit(changedList, edit, editor);
}
