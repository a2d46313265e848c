import { millisecondsInDay } from "date-fns/constants";

import type { MaintenanceTask } from "../core/feature";
import { getInviteCollection } from "./collections";

/** As long as its notification, which account deletion finds through the invite. */
const INVITE_RETENTION_MS = 90 * millisecondsInDay;
const DELETE_BATCH_SIZE = 500;

export const deleteOldInvites: MaintenanceTask = async ({
  firestore,
  clock,
}) => {
  const invites = await getInviteCollection(firestore)
    .where("createdAt", "<=", clock.getTime() - INVITE_RETENTION_MS)
    .limit(DELETE_BATCH_SIZE)
    .get();
  const batch = firestore.batch();
  invites.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
};
