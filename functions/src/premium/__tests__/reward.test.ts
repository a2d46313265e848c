import { setUpTestBackend } from "@/test/support/backend";
import {
  grantPremium,
  listEntitlements,
  setRewardProgress,
} from "@/test/support/premium-factories";

import { hasPremium } from "../premium-status";
import { prepareRewardProgress } from "../reward";

const USER_ID = "shopper";

const backend = setUpTestBackend();

function countReceipt(): Promise<boolean> {
  const { services } = backend;
  return services.firestore.runTransaction(async (transaction) => {
    const { result, write } = await prepareRewardProgress(
      services,
      transaction,
      USER_ID,
      1,
    );
    write();
    return result.rewardEarned;
  });
}

async function earnReward(): Promise<void> {
  await setRewardProgress(backend.services, USER_ID, 14);
  await countReceipt();
}

test("the 14th receipt grants nothing", async () => {
  await setRewardProgress(backend.services, USER_ID, 13);

  expect(await countReceipt()).toBe(false);
  expect(await listEntitlements(backend.services, USER_ID)).toEqual([]);
});

test.each([
  ["2027-03-31T23:59:59-03:00", false],
  ["2027-04-01T00:00:00-03:00", true],
  ["2027-04-30T23:59:59-03:00", true],
  ["2027-05-01T00:00:00-03:00", false],
])(
  "after the 15th receipt on 20 March, Premium at %s is %s",
  async (isoTime, expected) => {
    await earnReward();

    backend.setTime(isoTime);

    expect(await hasPremium(backend.services, USER_ID)).toBe(expected);
  },
);

test.each([
  ["2027-03-31T23:59:00-03:00", true],
  ["2027-04-01T00:00:00-03:00", false],
])(
  "after 14 receipts in March, one at %s earns the reward: %s",
  async (isoTime, expected) => {
    await setRewardProgress(backend.services, USER_ID, 14);
    backend.setTime(isoTime);

    expect(await countReceipt()).toBe(expected);
  },
);

test("December's receipts earn January", async () => {
  backend.setTime("2027-12-31T23:59:00-03:00");

  await earnReward();

  expect(await listEntitlements(backend.services, USER_ID)).toMatchObject([
    {
      period: "2028-01",
      activeFrom: Date.parse("2028-01-01T00:00:00-03:00"),
      activeUntil: Date.parse("2028-02-01T00:00:00-03:00"),
    },
  ]);
});

test("of two concurrent receipts after the 14th, one earns the reward", async () => {
  await setRewardProgress(backend.services, USER_ID, 14);

  const results = await Promise.all([countReceipt(), countReceipt()]);

  expect(results.sort()).toEqual([false, true]);
});

test("a subscriber's reward does not extend the subscription", async () => {
  await grantPremium(backend.services, USER_ID, {
    activeUntil: Date.parse("2027-05-10T00:00:00-03:00"),
  });
  await earnReward();

  backend.setTime("2027-05-10T00:00:00-03:00");

  expect(await hasPremium(backend.services, USER_ID)).toBe(false);
});

test("a subscriber whose subscription ends in the reward month keeps the rest of it", async () => {
  await grantPremium(backend.services, USER_ID, {
    activeUntil: Date.parse("2027-04-10T00:00:00-03:00"),
  });
  await earnReward();

  backend.setTime("2027-04-30T12:00:00-03:00");

  expect(await hasPremium(backend.services, USER_ID)).toBe(true);
});
