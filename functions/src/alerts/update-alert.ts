import type { alertOperations } from "@notinha/domain/alerts/operations";

import { requireOwnData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { requirePremium } from "../premium/premium-status";
import { getAlertCollection } from "./collections";

export const setAlertActive: OperationHandler<
  typeof alertOperations.setAlertActive
> = async (services, user, { alertId, active }) => {
  if (active) await requirePremium(services, user.id);
  const reference = getAlertCollection(services.firestore).doc(alertId);
  await services.firestore.runTransaction(async (transaction) => {
    const alert = requireOwnData(await transaction.get(reference), user.id);
    transaction.set(reference, { ...alert, active });
  });
  return {};
};

/** A missing alert is not an error, so that a replay succeeds. */
export const deleteAlert: OperationHandler<
  typeof alertOperations.deleteAlert
> = async ({ firestore }, user, { alertId }) => {
  const reference = getAlertCollection(firestore).doc(alertId);
  if ((await reference.get()).data()?.userId === user.id)
    await reference.delete();
  return {};
};
