import assert from "node:assert";

import type { OperationName } from "@notinha/domain/operations";
import type { Query } from "firebase-admin/firestore";

import type { Role } from "@/test/support/roles";

import type { AccessFixture } from "../access-fixture";

/** "ok", or the code of the refusal. */
type Outcomes = Record<Role, string>;

export type OperationRow = [
  outcomes: Outcomes,
  createInput: (fixture: AccessFixture) => unknown,
];

export type OperationRows = Partial<Record<OperationName, OperationRow>>;

export function createOutcomes(
  signedInOutcome: string,
  exceptions: Partial<Outcomes> = {},
): Outcomes {
  return {
    signedOut: "unauthenticated",
    otherUser: signedInOutcome,
    editor: signedInOutcome,
    moderator: signedInOutcome,
    owner: signedInOutcome,
    ...exceptions,
  };
}

/** The operation serves public data or the caller's own, whatever ids the input names. */
export const ANY_USER = createOutcomes("ok");
export const OWNER = createOutcomes("notFound", { owner: "ok" });
export const LIST_MEMBERS = createOutcomes("listUnavailable", {
  editor: "ok",
  owner: "ok",
});
export const PREMIUM = createOutcomes("premiumRequired", {
  otherUser: "ok",
  owner: "ok",
});
export const MODERATOR = createOutcomes("forbidden", { moderator: "ok" });

export function createEmptyInput(): object {
  return {};
}

/** Returns the id of one of the user's documents in `collection`. */
export async function findUserDocumentId(
  collection: Query<unknown>,
  userId: string,
): Promise<string> {
  const [snapshot] = (
    await collection.where("userId", "==", userId).limit(1).get()
  ).docs;
  assert(snapshot);
  return snapshot.id;
}
