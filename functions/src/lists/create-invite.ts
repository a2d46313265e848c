import { INVITE_LIFETIME_MS } from "@notinha/domain/lists/invite";
import { requireMemberCapacity } from "@notinha/domain/lists/membership";
import type { listOperations } from "@notinha/domain/lists/operations";
import { isListMember } from "@notinha/domain/lists/shopping-list";
import { milliseconds } from "date-fns";
import type { Auth } from "firebase-admin/auth";

import { findAccount } from "../accounts/require-account";
import type { OperationHandler } from "../core/feature";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { requireUser } from "../core/users";
import { sendNotification } from "../notifications/send-notification";
import { requireMemberList } from "./collections";
import { sendInviteMail } from "./invite-mail";
import { getInviteReference } from "./invite-records";

const INVITE_RATE_LIMIT: RateLimit = {
  name: "createInvite",
  maxRequestCount: 30,
  windowMs: milliseconds({ days: 1 }),
};

async function findVerifiedUserId(
  auth: Auth,
  email: string,
): Promise<string | null> {
  const account = await findAccount(auth, { email });
  return account?.emailVerified ? account.uid : null;
}

/** The response is the same whether or not `email` belongs to an account. */
export const createInvite: OperationHandler<
  typeof listOperations.createInvite
> = async (services, user, { listId, code, email }) => {
  const { firestore, auth, clock } = services;
  await consumeRateLimit(services, INVITE_RATE_LIMIT, user.id);
  const inviteReference = getInviteReference(firestore, { listId, code });

  const { list, recipient } = await firestore.runTransaction(
    async (transaction) => {
      await requireUser(firestore, user.id, transaction);
      const storedList = await requireMemberList(
        firestore,
        listId,
        user.id,
        transaction,
      );
      const storedInvite = (await transaction.get(inviteReference)).data();
      if (storedInvite)
        return { list: storedList, recipient: storedInvite.recipient };

      requireMemberCapacity(storedList);
      const now = clock.getTime();
      const expiresAt = now + INVITE_LIFETIME_MS;
      const newRecipient = email ? { email, code, expiresAt } : null;
      transaction.create(inviteReference, {
        listId,
        userId: user.id,
        usedBy: null,
        isRevoked: false,
        excludedUserIds: [],
        recipient: newRecipient,
        createdAt: now,
        expiresAt,
      });
      return { list: storedList, recipient: newRecipient };
    },
  );

  // A retry delivers again, because the first attempt may have failed after the write.
  if (!recipient) return {};
  const recipientId = await findVerifiedUserId(auth, recipient.email);
  if (recipientId && !isListMember(list, recipientId)) {
    await sendNotification(services, {
      id: inviteReference.id,
      userId: recipientId,
      type: "listInvite",
      targetId: listId,
      inviteCode: code,
      inviterName: user.displayName,
      listName: list.name,
    });
  }
  // An account gets the mail too, or else a failing mail server would reveal which addresses have one.
  await sendInviteMail(services, {
    email: recipient.email,
    inviter: user,
    listName: list.name,
    link: { listId, code },
  });
  return {};
};
