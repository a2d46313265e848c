import { MAX_RECEIVED_INVITE_COUNT } from "@notinha/domain/lists/invite";
import type { listOperations } from "@notinha/domain/lists/operations";
import { uniqBy } from "es-toolkit";

import { requireAccount } from "../accounts/require-account";
import { listData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { getInviteCollection } from "./collections";
import { describeInvite } from "./invite-records";

async function listAddressedLinks(
  { firestore, auth }: FunctionServices,
  userId: string,
): Promise<{ listId: string; code: string }[]> {
  const { email, emailVerified } = await requireAccount(auth, userId);
  if (!email || !emailVerified) return [];
  const { docs } = await getInviteCollection(firestore)
    .where("recipient.email", "==", email.toLowerCase())
    .limit(MAX_RECEIVED_INVITE_COUNT)
    .get();
  return listData(docs).flatMap(({ listId, recipient }) =>
    recipient ? { listId, code: recipient.code } : [],
  );
}

/** Returns the invites that the caller can still accept, among `links` and those sent to the account's address. */
export const listReceivedInvites: OperationHandler<
  typeof listOperations.listReceivedInvites
> = async (services, user, { links }) => {
  const addressedLinks = await listAddressedLinks(services, user.id);
  const invites = await Promise.all(
    uniqBy([...addressedLinks, ...links], ({ code }) => code).map(
      async (link) => {
        const { preview } = await describeInvite(services, link, user.id);
        return preview ? [{ ...link, preview }] : [];
      },
    ),
  );
  return { invites: invites.flat() };
};
