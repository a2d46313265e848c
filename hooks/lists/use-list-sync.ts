import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { noop } from "es-toolkit";
import { atom, useSetAtom, useStore } from "jotai";
import { useEffect, useMemo } from "react";

import { createListsSubscription } from "@/api/lists";
import { callOperation } from "@/api/operations";
import { createListEditSender } from "@/libs/lists/list-edit-sender";
import { listEditQueue, receiveSnapshotAtom } from "@/libs/lists/list-state";
import { useServices } from "@/services/services-context";

import { useQueueProcessor } from "../core/use-queue-processor";
import { type RemoteData, useSubscription } from "../core/use-subscription";
import { useUser } from "../accounts/use-user";

/** The state of the one listener that all list screens share. */
export const listenerStatusAtom = atom<
  Omit<RemoteData<ShoppingList[]>, "data">
>({ error: null, refetch: noop });

/** Keeps all the user's lists on the device, and sends the queued edits. */
export function useListSync(): void {
  const { firebase, clock } = useServices();
  const store = useStore();
  const { id: userId } = useUser();
  const setListenerStatus = useSetAtom(listenerStatusAtom);

  // Snapshots go to the lists' own file: the query cache is written with a delay, and it expires.
  const { error, refetch } = useSubscription<null>(
    "lists",
    [userId],
    ({ onData, onError }) =>
      createListsSubscription(
        firebase,
        userId,
      )({
        onData(lists) {
          store.set(receiveSnapshotAtom, lists, clock.getTime());
          onData(null);
        },
        onError,
      }),
  );
  useEffect(
    () => setListenerStatus({ error, refetch }),
    [error, refetch, setListenerStatus],
  );

  const sender = useMemo(
    () =>
      createListEditSender(store, clock, (edit) =>
        callOperation(firebase, "editList", edit),
      ),
    [store, clock, firebase],
  );
  useQueueProcessor(listEditQueue, sender);
}
