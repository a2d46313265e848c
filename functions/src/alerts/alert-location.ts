import type { User } from "@notinha/domain/accounts/user";
import { getUserArea } from "@notinha/domain/accounts/user-area";
import type { AlertLocation } from "@notinha/domain/alerts/alert";
import { getCellId } from "@notinha/domain/geography/cells";

import { updateDocument } from "../core/collection";
import { findUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { queryUserAlerts } from "./collections";

export function getAlertLocation(user: User): AlertLocation {
  const area = getUserArea(user);
  return { cellId: area && getCellId(area), cityId: area?.cityId ?? null };
}

/** Moves the user's alerts to their current area. It reads the profile itself, so triggers may arrive in any order. */
export async function syncAlertLocations(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const user = await findUser(firestore, userId, transaction);
    if (!user) return;
    const location = getAlertLocation(user);
    const alerts = await transaction.get(queryUserAlerts(firestore, userId));
    for (const snapshot of alerts.docs) {
      const { cellId, cityId } = snapshot.data();
      if (cellId !== location.cellId || cityId !== location.cityId)
        updateDocument(transaction, snapshot, location);
    }
  });
}
