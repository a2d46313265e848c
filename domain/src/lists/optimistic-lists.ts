import { milliseconds } from "date-fns";
import { attempt } from "es-toolkit";
import { z } from "zod";

import { timestampSchema } from "../primitives";
import { applyListEdit } from "./apply-list-edit";
import { type ListEdit, listEditSchema } from "./list-edit";
import type { ListEditor } from "./membership";
import { isListMember, type ShoppingList } from "./shopping-list";

/** After this long, a snapshot that lacks a confirmed edit's list means that the list is gone. */
const MAX_SNAPSHOT_DELAY_MS = milliseconds({ minutes: 1 });

/** An edit that the server wrote as `revision`. The response can arrive before the snapshot that contains it. */
export const confirmedEditSchema = z.object({
  edit: listEditSchema,
  revision: z.int(),
  confirmedAt: timestampSchema,
});
type ConfirmedEdit = z.infer<typeof confirmedEditSchema>;

/** Returns the confirmed edits that `serverLists` does not contain yet. */
export function filterAwaitedEdits(
  confirmedEdits: ConfirmedEdit[],
  serverLists: ShoppingList[],
  now: number,
): ConfirmedEdit[] {
  return confirmedEdits.filter(({ edit, revision, confirmedAt }) => {
    const list = serverLists.find(({ id }) => id === edit.listId);
    return list
      ? list.revision < revision
      : now - confirmedAt < MAX_SNAPSHOT_DELAY_MS;
  });
}

/** Returns the lists as they will be when the server has applied `edits`. An edit that it would refuse is skipped. */
export function applyLocalEdits(
  serverLists: ShoppingList[],
  edits: ListEdit[],
  editor: ListEditor,
): ShoppingList[] {
  const lists = new Map(serverLists.map((list) => [list.id, list]));
  for (const edit of edits) {
    const [error, list] = attempt(() =>
      applyListEdit(lists.get(edit.listId) ?? null, edit, editor),
    );
    if (error) continue;
    if (list && isListMember(list, editor.id)) lists.set(list.id, list);
    else lists.delete(edit.listId);
  }
  return [...lists.values()];
}
