import { followProducts } from "@notinha/domain/lists/follow-products";
import type { listOperations } from "@notinha/domain/lists/operations";
import { advanceRevision } from "@notinha/domain/lists/shopping-list";

import { syncListAlerts } from "./list-alerts";
import type { OperationHandler } from "../core/feature";
import { loadCatalogIndex } from "../products/load-catalog";
import { requireMemberList, saveList } from "./collections";

/** Makes a list's rows follow renamed and merged products. The members receive the result as a snapshot. */
export const syncListProducts: OperationHandler<
  typeof listOperations.syncListProducts
> = async (services, user, { listId }) => {
  const { firestore, clock } = services;
  const catalog = await loadCatalogIndex(services);
  const isChanged = await firestore.runTransaction(async (transaction) => {
    const list = await requireMemberList(
      firestore,
      listId,
      user.id,
      transaction,
    );
    const now = clock.getTime();
    const currentList = followProducts(
      list,
      (id) => catalog.getProduct(id),
      now,
    );
    if (currentList !== list)
      saveList(firestore, transaction, advanceRevision(currentList, now));
    return currentList !== list;
  });
  if (isChanged) await syncListAlerts(services, listId);
  return {};
};
