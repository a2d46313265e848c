import { getErrorCode } from "@notinha/domain/errors";
import {
  type OperationInput,
  type OperationName,
  operations,
} from "@notinha/domain/operations";

import { type Role, ROLES } from "../../support/roles";
import { type AccessFixture, createAccessFixture } from "./access-fixture";
import { OPERATION_ROWS } from "./operation-rows";

/** The collections that only the owner's own requests may change. */
const PRIVATE_COLLECTION_IDS = [
  "receipts",
  "receiptUploads",
  "entitlements",
  "subscriptions",
  "passkeys",
  "notifications",
];

let fixture: AccessFixture;

beforeAll(async () => {
  fixture = await createAccessFixture();
});

afterAll(() => fixture.backend.dispose());

async function readOwnerData() {
  const { backend, user } = fixture;
  const { firestore } = backend.services;
  const [profile, ...results] = await Promise.all([
    firestore.doc(`users/${user.id}`).get(),
    // An editor's change to a list updates the products of its alert, and nothing else.
    firestore
      .collection("alerts")
      .where("userId", "==", user.id)
      .select("active", "condition")
      .get(),
    ...PRIVATE_COLLECTION_IDS.map((id) =>
      firestore.collection(id).where("userId", "==", user.id).get(),
    ),
  ]);
  return [profile, ...results.flatMap(({ docs }) => docs)].map((snapshot) =>
    snapshot.data(),
  );
}

test("every operation has a row", () => {
  expect(Object.keys(OPERATION_ROWS).sort()).toEqual(
    Object.keys(operations).sort(),
  );
});

describe.each(Object.keys(OPERATION_ROWS) as OperationName[])("%s", (name) => {
  const [expectedOutcomes, createInput] = OPERATION_ROWS[name];
  const outcomes: Partial<Record<Role, string>> = {};
  const responses: Partial<Record<Role, unknown>> = {};
  let ownerDataBefore: unknown;
  let ownerDataAfterOthers: unknown;

  beforeAll(async () => {
    const input = await createInput(fixture);
    ownerDataBefore = await readOwnerData();
    for (const role of ROLES) {
      if (role === "owner") ownerDataAfterOthers = await readOwnerData();
      try {
        responses[role] = await fixture.backend.callOperation(
          fixture.callers[role],
          name,
          input as OperationInput<typeof name>,
        );
        outcomes[role] = "ok";
      } catch (error) {
        outcomes[role] = getErrorCode(error);
      }
    }
  });

  test("answers each role as the table says", () => {
    expect(outcomes).toEqual(expectedOutcomes);
  });

  test("lets nobody else change the owner's data", () => {
    expect(ownerDataAfterOthers).toEqual(ownerDataBefore);
  });

  test("tells nobody else the owner's ids", () => {
    const text = JSON.stringify({ ...responses, owner: null });

    expect(
      [fixture.user.id, fixture.passkeyId, fixture.publishedReceiptId].filter(
        (id) => text.includes(id),
      ),
    ).toEqual([]);
  });
});
