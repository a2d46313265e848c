import type { moderationOperations } from "@notinha/domain/moderation/operations";
import { uniq } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { getActionCollection } from "./collections";
import { readPage } from "./read-page";

export const listModerationActions: OperationHandler<
  typeof moderationOperations.listModerationActions
> = async ({ firestore, auth }, _moderator, { cursor }) => {
  const collection = getActionCollection(firestore);
  const { documents, nextCursor } = await readPage(
    collection,
    collection.orderBy("createdAt", "desc"),
    cursor,
  );
  // Addresses are looked up, not stored, so that deleting an account removes its address from the record.
  const { users: accounts } = await auth.getUsers(
    uniq(documents.map(({ moderatorId }) => moderatorId)).map((uid) => ({
      uid,
    })),
  );
  const emailsById = new Map(accounts.map(({ uid, email }) => [uid, email]));
  return {
    actions: documents.map((action) => ({
      ...action,
      moderatorName: emailsById.get(action.moderatorId) ?? null,
    })),
    nextCursor,
  };
};
