import { milliseconds } from "date-fns";

import { updateDocument } from "../core/collection";
import { deleteMatchingDocuments } from "../core/delete-documents";
import { drainQuery } from "../core/drain-query";
import type { MaintenanceTask } from "../core/feature";
import { getInviteCollection } from "./collections";

/** Equals a notification's retention, because account deletion finds an invite's notification through the invite. */
const INVITE_RETENTION_MS = milliseconds({ days: 90 });

/** Also erases the address and the code of each invite that has expired. */
export const deleteOldInvites: MaintenanceTask = async ({
  firestore,
  clock,
}) => {
  const invites = getInviteCollection(firestore);
  const now = clock.getTime();
  await deleteMatchingDocuments(
    invites.where("createdAt", "<=", now - INVITE_RETENTION_MS),
  );
  await drainQuery(
    invites.where("recipient.expiresAt", "<=", now),
    (transaction, snapshot) =>
      updateDocument(transaction, snapshot, { recipient: null }),
  );
};
