import type { ErrorCode } from "@notinha/domain/errors";
import type { ListEdit } from "@notinha/domain/lists/list-edit";
import { getItemId } from "@notinha/domain/lists/list-item";
import { useAtomValue, useSetAtom } from "jotai";

import { listEditQueue } from "@/libs/lists/list-state";

import { useIsOnline } from "../core/use-is-online";

type RejectedEdit = { edit: ListEdit; code: ErrorCode };

type EditStatus = {
  /** The queued edits while the device is offline or sending fails. Empty otherwise, so that no indicator flickers. */
  delayedEdits: ListEdit[];
  rejectedEdits: RejectedEdit[];
  retryRejectedEdits: () => void;
  dismissRejectedEdits: () => void;
};

/** The state of the queued edits of one list, or of all lists when `listId` is null. */
export function useEditStatus(listId: string | null): EditStatus {
  const isOnline = useIsOnline();
  const failureCode = useAtomValue(listEditQueue.failureCodeAtom);
  const updateEntry = useSetAtom(listEditQueue.updateEntryAtom);
  const removeEntry = useSetAtom(listEditQueue.removeEntryAtom);
  const entries = useAtomValue(listEditQueue.entriesAtom).filter(
    ({ payload }) => listId === null || payload.listId === listId,
  );
  const isDelayed = !isOnline || failureCode !== null;
  const rejectedEntries = entries.filter(({ rejectionCode }) => rejectionCode);

  return {
    delayedEdits: entries
      .filter(({ rejectionCode }) => isDelayed && rejectionCode === null)
      .map(({ payload }) => payload),
    rejectedEdits: entries.flatMap(({ payload, rejectionCode }) =>
      rejectionCode ? [{ edit: payload, code: rejectionCode }] : [],
    ),
    retryRejectedEdits() {
      for (const { sequence } of rejectedEntries)
        updateEntry(sequence, { rejectionCode: null });
    },
    dismissRejectedEdits() {
      for (const { sequence } of rejectedEntries) removeEntry(sequence);
    },
  };
}

export function useUnsentItemIds(listId: string): Set<string> {
  const itemIds = useEditStatus(listId).delayedEdits.flatMap(({ change }) => {
    if (change.type === "checkItems") return change.itemIds;
    return "items" in change
      ? change.items.map(({ subject }) => getItemId(subject))
      : [];
  });
  return new Set(itemIds);
}

/** The edits that signing out would erase. */
export function useUnsentEditCount(): number {
  return useAtomValue(listEditQueue.entriesAtom).filter(
    ({ rejectionCode }) => rejectionCode === null,
  ).length;
}
