import { applyListEdit } from "@notinha/domain/lists/apply-list-edit";
import { getEditTime, type ListEdit } from "@notinha/domain/lists/list-edit";
import {
  type ListEditor,
  requireListCapacity,
} from "@notinha/domain/lists/membership";
import { applyLocalEdits } from "@notinha/domain/lists/optimistic-lists";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type { Store } from "jotai/vanilla/store";

import { listEditQueue, localEditsAtom, serverListsAtom } from "./list-state";

/** Returns the lists as `editor` sees them: the last snapshot, with the local edits applied. */
export function getOptimisticLists(
  store: Store,
  editor: ListEditor,
): ShoppingList[] {
  return applyLocalEdits(
    store.get(serverListsAtom) ?? [],
    store.get(localEditsAtom),
    editor,
  );
}

/** Queues `edit`, whose `editedAt` is the phone's time. Throws the `AppError` of a rule that the optimistic lists already violate. */
export function queueListEdit(
  store: Store,
  editor: ListEditor,
  edit: ListEdit,
): void {
  const lists = getOptimisticLists(store, editor);
  const list = lists.find(({ id }) => id === edit.listId) ?? null;
  if (edit.change.type === "create") requireListCapacity(lists.length);
  const orderedEdit = { ...edit, editedAt: getEditTime(list, edit.editedAt) };
  // Called for its validation only.
  applyListEdit(list, orderedEdit, editor);
  store.set(listEditQueue.addEntryAtom, orderedEdit);
}
