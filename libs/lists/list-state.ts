import { type ListEdit, listEditSchema } from "@notinha/domain/lists/list-edit";
import {
  confirmedEditSchema,
  filterAwaitedEdits,
} from "@notinha/domain/lists/optimistic-lists";
import {
  type ShoppingList,
  shoppingListSchema,
} from "@notinha/domain/lists/shopping-list";
import { replaceEqualDeep } from "@tanstack/react-query";
import { atom } from "jotai";
import { z } from "zod";

import { createOfflineQueue } from "../queue/offline-queue";
import { createPersistedAtom } from "../storage/persisted-atom";

export const listEditQueue = createOfflineQueue("list-edits", listEditSchema);

/**
 * What the server is known to have. Both parts share one file, so that a crash cannot drop a
 * confirmed edit and keep the snapshot that lacks it. `lists` is null until the first snapshot.
 */
const serverStateAtom = createPersistedAtom(
  "lists",
  z.object({
    lists: z.array(shoppingListSchema).nullable(),
    confirmedEdits: z.array(confirmedEditSchema),
  }),
  { lists: null, confirmedEdits: [] },
);

export const serverListsAtom = atom((get) => get(serverStateAtom).lists);

/** The edits that the last snapshot may lack, oldest first. */
export const localEditsAtom = atom((get): ListEdit[] => [
  ...get(serverStateAtom).confirmedEdits.map(({ edit }) => edit),
  ...get(listEditQueue.entriesAtom)
    .filter(({ rejectionCode }) => rejectionCode === null)
    .map(({ payload }) => payload),
]);

export const receiveSnapshotAtom = atom(
  null,
  (get, set, lists: ShoppingList[], now: number) => {
    const previous = get(serverStateAtom);
    const state = replaceEqualDeep(previous, {
      lists,
      confirmedEdits: filterAwaitedEdits(previous.confirmedEdits, lists, now),
    });
    if (state !== previous) set(serverStateAtom, state);
  },
);

/** Keeps `edit` in the optimistic view until a snapshot has `revision`. */
export const confirmEditAtom = atom(
  null,
  (get, set, edit: ListEdit, revision: number, now: number) => {
    const { lists, confirmedEdits } = get(serverStateAtom);
    const awaitedEdits = filterAwaitedEdits(
      [{ edit, revision, confirmedAt: now }],
      lists ?? [],
      now,
    );
    if (awaitedEdits.length === 0) return;
    set(serverStateAtom, {
      lists,
      confirmedEdits: [...confirmedEdits, ...awaitedEdits],
    });
  },
);
