import fc from "fast-check";

import {
  mergeSubscriptionStates,
  type SubscriptionState,
} from "../subscription";

function createState(overrides: Partial<SubscriptionState>): SubscriptionState {
  return {
    platform: "appStore",
    purchaseKey: "1",
    replacedPurchaseKey: null,
    accountToken: null,
    planId: "monthly",
    reportedAt: 10,
    purchasedAt: 10,
    paidUntil: 40,
    isRevoked: false,
    renewal: { willRenew: true, graceUntil: null },
    refreshAt: null,
    ...overrides,
  };
}

test("reports give the same state in any order", () => {
  const latest = createState({
    purchasedAt: 40,
    reportedAt: 50,
    paidUntil: 70,
    renewal: { willRenew: false, graceUntil: null },
  });
  const reports = [
    createState({}),
    createState({ purchasedAt: 40, reportedAt: 40, paidUntil: 70 }),
    latest,
    createState({ reportedAt: 60, isRevoked: true }),
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(reports, { minLength: reports.length }),
      (shuffled) => {
        expect(shuffled.reduce(mergeSubscriptionStates)).toEqual(latest);
      },
    ),
    { seed: 20270320 },
  );
});

test("a transaction from the phone keeps a reported cancellation", () => {
  const cancelled = createState({
    renewal: { willRenew: false, graceUntil: null },
  });

  const merged = mergeSubscriptionStates(
    cancelled,
    createState({ reportedAt: 20, renewal: null }),
  );

  expect(merged.renewal?.willRenew).toBe(false);
});
