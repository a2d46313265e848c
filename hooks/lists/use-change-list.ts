import type { ListChange } from "@notinha/domain/lists/list-edit";
import type { ItemContent } from "@notinha/domain/lists/list-item";
import { useStore } from "jotai";
import { useCallback } from "react";

import { generateId } from "@/libs/id";
import { queueListEdit } from "@/libs/lists/queue-list-edit";
import { useServices } from "@/services/services-context";

import { useUser } from "../accounts/use-user";
import { useRunWithErrorToast } from "../ui/use-error-message";

/** The change shows at once, works offline and survives a restart. Returns false after showing why it was refused. */
export function useChangeList(): (
  listId: string,
  change: ListChange,
) => boolean {
  const { clock } = useServices();
  const store = useStore();
  const user = useUser();
  const runWithErrorToast = useRunWithErrorToast();

  return useCallback(
    (listId, change) => {
      const edit = {
        id: generateId(),
        listId,
        editedAt: clock.getTime(),
        change,
      };
      return runWithErrorToast(() => queueListEdit(store, user, edit));
    },
    [clock, store, user, runWithErrorToast],
  );
}

/** Returns the new list's id, or null when it was refused. */
export function useCreateList(): (
  name: string,
  items?: ItemContent[],
) => string | null {
  const changeList = useChangeList();
  return (name, items = []) => {
    const listId = generateId();
    return changeList(listId, { type: "create", name, items }) ? listId : null;
  };
}
