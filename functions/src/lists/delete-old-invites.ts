import { millisecondsInDay } from "date-fns/constants";

import { deleteMatchingDocuments } from "../core/delete-documents";
import type { MaintenanceTask } from "../core/feature";
import { getInviteCollection } from "./collections";

/** As long as its notification, which account deletion finds through the invite. */
const INVITE_RETENTION_MS = 90 * millisecondsInDay;

export const deleteOldInvites: MaintenanceTask = ({ firestore, clock }) =>
  deleteMatchingDocuments(
    getInviteCollection(firestore).where(
      "createdAt",
      "<=",
      clock.getTime() - INVITE_RETENTION_MS,
    ),
  );
