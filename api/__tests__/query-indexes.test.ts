import { collection, limit, orderBy, where } from "firebase/firestore";

import type { FirebaseClient } from "@/services/core/types";
import {
  findMissingIndex,
  type QueryShape,
} from "@/test/support/query-indexes";

import { createAlertsSubscription } from "../alerts";
import { createListsSubscription } from "../lists";
import { createNotificationsSubscription } from "../notifications";
import {
  createEntitlementsSubscription,
  createRewardProgressSubscription,
} from "../premium";
import { createReceiptListSubscription } from "../receipts";

const API_OPERATORS: Record<string, string> = {
  "==": "EQUAL",
  in: "IN",
  "array-contains": "ARRAY_CONTAINS",
};

jest.mock("firebase/firestore", () => ({
  collection: jest.fn(),
  query: jest.fn(),
  where: jest.fn(),
  orderBy: jest.fn(),
  limit: jest.fn(),
  onSnapshot: jest.fn(),
}));

const firebase = {} as FirebaseClient;

/** Describes the one query that the test built, from the arguments of the mocked builders. */
function getQueryShape(): QueryShape {
  const [, collectionId = ""] = jest.mocked(collection).mock.lastCall ?? [];
  return {
    collectionId,
    isCollectionGroup: false,
    filters: jest.mocked(where).mock.calls.map(([fieldPath, operator]) => ({
      fieldPath: String(fieldPath),
      operator: API_OPERATORS[operator] ?? "RANGE",
    })),
    orders: jest.mocked(orderBy).mock.calls.map(([fieldPath, direction]) => ({
      fieldPath: String(fieldPath),
      order: direction === "desc" ? "DESCENDING" : "ASCENDING",
    })),
  };
}

describe.each([
  ["alerts", () => createAlertsSubscription(firebase, "user")],
  ["lists", () => createListsSubscription(firebase, "user")],
  ["notifications", () => createNotificationsSubscription(firebase, "user")],
  ["entitlements", () => createEntitlementsSubscription(firebase, "user")],
  [
    "reward progress",
    () => createRewardProgressSubscription(firebase, "user", "2027-03"),
  ],
  [
    "pending receipts",
    () => createReceiptListSubscription(firebase, "user", "pending", 20),
  ],
  [
    "published receipts",
    () => createReceiptListSubscription(firebase, "user", "published", 20),
  ],
])("the query for %s", (_name, createSubscription) => {
  beforeEach(() => {
    jest.clearAllMocks();
    createSubscription()({ onData: jest.fn(), onError: jest.fn() });
  });

  test("has a limit", () => {
    expect(limit).toHaveBeenCalledWith(expect.any(Number));
  });

  test("has its index", () => {
    expect(findMissingIndex(getQueryShape())).toBeNull();
  });
});
