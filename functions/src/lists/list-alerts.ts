import {
  type AlertTargetFields,
  ANY_DROP,
  getKindFields,
} from "@notinha/domain/alerts/alert";
import type { listOperations } from "@notinha/domain/lists/operations";
import { AppError } from "@notinha/domain/errors";
import {
  isListMember,
  MAX_LIST_MEMBER_COUNT,
  type ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { uniq } from "es-toolkit";

import { updateDocument } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { getListCollection } from "./collections";
import { getProducts } from "../products/get-products";
import { getAlertCollection } from "../alerts/collections";
import { saveAlert } from "../alerts/save-alert";

async function getListAlertFields(
  services: FunctionServices,
  { id, name, items }: ShoppingList,
): Promise<AlertTargetFields> {
  const products = await getProducts(
    services,
    items.flatMap(({ subject }) =>
      subject.type === "product" ? subject.productId : [],
    ),
  );
  return {
    target: { type: "list", id, name },
    productIds: uniq([...products.values()].map((product) => product.id)),
    ...getKindFields(
      items.flatMap(({ subject }) =>
        subject.type === "anyBrand" ? subject.kind : [],
      ),
    ),
  };
}

export const setListAlert: OperationHandler<
  typeof listOperations.setListAlert
> = async (services, user, { listId }) => {
  const { firestore } = services;
  await firestore.runTransaction(async (transaction) => {
    const list = (
      await transaction.get(getListCollection(firestore).doc(listId))
    ).data();
    if (!list || !isListMember(list, user.id))
      throw new AppError("notFound", "The caller is not a member of listId");
    const fields = await getListAlertFields(services, list);
    await saveAlert(services, transaction, user.id, {
      ...fields,
      condition: ANY_DROP,
      active: true,
    });
  });
  return {};
};

/** Copies the list's name and items to its members' alerts, and deletes the alerts of former members. */
export async function syncListAlerts(
  services: FunctionServices,
  listId: string,
): Promise<void> {
  const { firestore } = services;
  const query = getAlertCollection(firestore)
    .where("target.type", "==", "list")
    .where("target.id", "==", listId)
    // Includes former members' alerts that an interrupted call did not delete.
    .limit(2 * MAX_LIST_MEMBER_COUNT);
  await firestore.runTransaction(async (transaction) => {
    const alerts = await transaction.get(query);
    if (alerts.empty) return;
    const list = (
      await transaction.get(getListCollection(firestore).doc(listId))
    ).data();
    const fields = list && (await getListAlertFields(services, list));
    for (const snapshot of alerts.docs) {
      if (fields && isListMember(list, snapshot.data().userId))
        updateDocument(transaction, snapshot, fields);
      else transaction.delete(snapshot.ref);
    }
  });
}
