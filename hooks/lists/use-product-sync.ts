import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useEffect } from "react";

import { useIsOnline } from "../core/use-is-online";
import { useOperationMutation } from "../core/use-operation";

/** Has the server bring an opened list's products up to date. After a failure the old names stay until the next time. */
export function useProductSync({
  id: listId,
  items,
  revision,
}: ShoppingList): void {
  const isOnline = useIsOnline();
  const { mutate } = useOperationMutation("syncListProducts");
  const canSync =
    isOnline &&
    revision > 0 &&
    items.some(({ subject }) => subject.type === "product");
  useEffect(() => {
    if (canSync) mutate({ listId });
  }, [canSync, listId, mutate]);
}
