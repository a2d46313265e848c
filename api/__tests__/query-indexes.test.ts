import { findMissingIndex } from "@/test/support/query-indexes";

import { createAlertsSubscription } from "../alerts";
import { createListsSubscription } from "../lists";
import { createNotificationsSubscription } from "../notifications";
import {
  createEntitlementsSubscription,
  createRewardProgressSubscription,
} from "../premium";
import { createReceiptListSubscription } from "../receipts";

const OPERATORS = {
  "==": "EQUAL",
  in: "IN",
  "array-contains": "ARRAY_CONTAINS",
};

// Each builder returns its arguments, and a subscription returns its query in place of listening.
jest.mock("firebase/firestore", () => ({
  collection: (_firestore, collectionId) => collectionId,
  query: (collectionId, ...constraints) => ({ collectionId, constraints }),
  where: (fieldPath, operator) => ({ filter: { fieldPath, operator } }),
  orderBy: (fieldPath, direction) => ({
    order: {
      fieldPath,
      order: direction === "desc" ? "DESCENDING" : "ASCENDING",
    },
  }),
  limit: (limit) => ({ limit }),
  onSnapshot: (query) => query,
}));

describe.each([
  ["alerts", createAlertsSubscription({}, "user")],
  ["lists", createListsSubscription({}, "user")],
  ["notifications", createNotificationsSubscription({}, "user")],
  ["entitlements", createEntitlementsSubscription({}, "user")],
  ["reward progress", createRewardProgressSubscription({}, "user", "2027-03")],
  [
    "pending receipts",
    createReceiptListSubscription({}, "user", "pending", 20),
  ],
  [
    "published receipts",
    createReceiptListSubscription({}, "user", "published", 20),
  ],
])("the query for %s", (_name, subscribe) => {
  const { collectionId, constraints } = subscribe({});

  test("has a limit", () => {
    expect(constraints).toContainEqual({ limit: expect.any(Number) });
  });

  test("has its index", () => {
    const filters = constraints.flatMap(({ filter }) =>
      filter
        ? { ...filter, operator: OPERATORS[filter.operator] ?? "RANGE" }
        : [],
    );
    const orders = constraints.flatMap(({ order }) => order ?? []);

    expect(
      findMissingIndex({
        collectionId,
        isCollectionGroup: false,
        filters,
        orders,
      }),
    ).toBeNull();
  });
});
