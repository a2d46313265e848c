import { milliseconds } from "date-fns";

import { deleteMatchingDocuments } from "../core/delete-documents";
import type { MaintenanceTask } from "../core/feature";
import { getInviteCollection } from "./collections";

/** Equals a notification's retention, because account deletion finds an invite's notification through the invite. */
const INVITE_RETENTION_MS = milliseconds({ days: 90 });

export const deleteOldInvites: MaintenanceTask = ({ firestore, clock }) =>
  deleteMatchingDocuments(
    getInviteCollection(firestore).where(
      "createdAt",
      "<=",
      clock.getTime() - INVITE_RETENTION_MS,
    ),
  );
