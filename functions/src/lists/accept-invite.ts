import { AppError } from "@notinha/domain/errors";
import { getInviteStatus } from "@notinha/domain/lists/invite";
import {
  addListEditor,
  requireListCapacity,
} from "@notinha/domain/lists/membership";
import type { listOperations } from "@notinha/domain/lists/operations";
import { advanceRevision } from "@notinha/domain/lists/shopping-list";

import type { OperationHandler } from "../core/feature";
import { requireUser } from "../core/users";
import { countUserLists, saveList } from "./collections";
import { getInviteReference, readInviteRecords } from "./invite-records";

export const acceptInvite: OperationHandler<
  typeof listOperations.acceptInvite
> = async ({ firestore, clock }, user, link) => {
  await firestore.runTransaction(async (transaction) => {
    const { invite, list } = await readInviteRecords(
      firestore,
      transaction,
      link,
    );
    const now = clock.getTime();
    const status = getInviteStatus(invite, list, user.id, now);
    // The code stays unused, for the person that it was meant for.
    if (status === "alreadyMember") return;
    if (status === "used")
      throw new AppError("inviteUsed", "The invite code was already used");
    if (status === "revoked")
      throw new AppError("inviteRevoked", "The invite was revoked");
    if (status === "expired" || !invite)
      throw new AppError("inviteExpired", "The code is unknown or expired");
    if (!list) throw new AppError("listUnavailable", "The list was deleted");

    // Read in the transaction, because the name that the invite asked for may be saved at this moment.
    const currentUser = await requireUser(firestore, user.id, transaction);
    const joinedList = addListEditor(list, currentUser);
    requireListCapacity(await countUserLists(firestore, transaction, user.id));
    saveList(firestore, transaction, advanceRevision(joinedList, now));
    transaction.set(getInviteReference(firestore, link), {
      ...invite,
      usedBy: user.id,
      recipient: null,
    });
  });
  return {};
};
