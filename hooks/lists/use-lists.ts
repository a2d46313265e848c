import { applyLocalEdits } from "@notinha/domain/lists/optimistic-lists";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { orderBy } from "es-toolkit";
import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { localEditsAtom, serverListsAtom } from "@/libs/lists/list-state";

import type { RemoteData } from "../core/use-subscription";
import { useUser } from "../accounts/use-user";
import { listenerStatusAtom } from "./use-list-sync";

/** The user's lists with every local edit applied, most recently changed first. */
export function useLists(): RemoteData<ShoppingList[]> {
  const user = useUser();
  const serverLists = useAtomValue(serverListsAtom);
  const localEdits = useAtomValue(localEditsAtom);
  const listenerStatus = useAtomValue(listenerStatusAtom);

  const data = useMemo(() => {
    const lists = applyLocalEdits(serverLists ?? [], localEdits, user);
    if (serverLists === null && lists.length === 0) return undefined;
    return orderBy(lists, ["updatedAt"], ["desc"]);
  }, [serverLists, localEdits, user]);
  return { ...listenerStatus, data };
}

/** `data` is null for a list that was deleted or is not the user's. */
export function useList(listId: string): RemoteData<ShoppingList | null> {
  const lists = useLists();
  return {
    ...lists,
    data: lists.data && (lists.data.find(({ id }) => id === listId) ?? null),
  };
}
