import type { User } from "@notinha/domain/accounts/user";

import { setUpTestBackend } from "@/test/support/backend";
import { setUpMockServer } from "@/test/support/mock-server";
import { listEntitlements } from "@/test/support/premium-factories";

import { createGooglePlayClient } from "../google-play-client";
import { hasPremium } from "../premium-status";
import { refreshPlaySubscriptions } from "../sync-play-subscription";

jest.mock("firebase-functions/logger");

const PURCHASES_PATH =
  "/androidpublisher/v3/applications/example.notinha/purchases";
const UNACKNOWLEDGED = {
  acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
};

const backend = setUpTestBackend();
const server = setUpMockServer("http1");
let buyer: User;
let accountToken: string;

beforeEach(async () => {
  backend.services.googlePlay = createGooglePlayClient({
    baseUrl: server.url,
    packageName: "example.notinha",
    getAccessToken: async () => "access-token",
  });
  buyer = await backend.addUser();
  ({ accountToken } = await backend.callOperation(
    buyer,
    "getBillingAccountToken",
    {},
  ));
});

function createSubscription({
  state = "ACTIVE",
  expiryTime = "2027-04-20T15:00:00.000Z",
  autoRenewEnabled = true,
  productId = "premium_monthly",
  ...overrides
}: Record<string, unknown> = {}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
    startTime: "2027-03-20T15:00:00.000Z",
    externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
    lineItems: [
      { productId, expiryTime, autoRenewingPlan: { autoRenewEnabled } },
    ],
    ...overrides,
  };
}

function serveSubscription(overrides?: Record<string, unknown>): void {
  server.getResponse = () => ({
    status: 200,
    body: createSubscription(overrides),
  });
}

function verifyPurchase(user = buyer, token = "token.1") {
  return backend.callOperation(user, "verifyPurchase", {
    platform: "googlePlay",
    token,
  });
}

async function addSubscription(
  overrides?: Record<string, unknown>,
): Promise<void> {
  serveSubscription(overrides);
  await verifyPurchase();
  server.requests = [];
}

async function refreshSubscriptionsAt(isoTime: string): Promise<void> {
  backend.setTime(isoTime);
  await refreshPlaySubscriptions(backend.services);
}

test("a verified purchase grants Premium", async () => {
  serveSubscription();

  expect(await verifyPurchase()).toEqual({ status: "active" });
  expect(await hasPremium(backend.services, buyer.id)).toBe(true);
});

test("a new purchase is read, then acknowledged", async () => {
  serveSubscription(UNACKNOWLEDGED);

  await verifyPurchase();

  const headers = { authorization: "Bearer access-token" };
  expect(server.requests).toMatchObject([
    {
      method: "GET",
      url: `${PURCHASES_PATH}/subscriptionsv2/tokens/token.1`,
      headers,
    },
    {
      method: "POST",
      url: `${PURCHASES_PATH}/subscriptions/premium_monthly/tokens/token.1:acknowledge`,
      headers,
    },
  ]);
});

test("a failed acknowledgement is repeated within the hour", async () => {
  server.getResponse = ({ method }) =>
    method === "GET"
      ? { status: 200, body: createSubscription(UNACKNOWLEDGED) }
      : { status: 503 };
  await verifyPurchase();
  server.requests = [];

  await refreshSubscriptionsAt("2027-03-20T13:00:00-03:00");

  expect(server.requests).toMatchObject([
    { method: "GET" },
    { method: "POST" },
  ]);
});

test.each([400, 404, 410])(
  "a token that Google answers with %i is refused",
  async (status) => {
    server.getResponse = () => ({ status });

    await expect(verifyPurchase()).rejects.toMatchObject({
      code: "purchaseInvalid",
    });
  },
);

test("a malformed token is refused without a request", async () => {
  await expect(verifyPurchase(buyer, "a/b")).rejects.toMatchObject({
    code: "purchaseInvalid",
  });
  expect(server.requests).toEqual([]);
});

test("an outage is not reported as an invalid purchase", async () => {
  server.getResponse = () => ({ status: 503 });

  await expect(verifyPurchase()).rejects.not.toHaveProperty(
    "code",
    "purchaseInvalid",
  );
});

test("another user's purchase is refused and not acknowledged", async () => {
  serveSubscription(UNACKNOWLEDGED);

  await expect(verifyPurchase(await backend.addUser())).rejects.toMatchObject({
    code: "purchaseOfAnotherUser",
  });
  expect(server.requests).toMatchObject([{ method: "GET" }]);
});

test("a pending payment grants nothing", async () => {
  serveSubscription({ state: "PENDING", startTime: undefined });

  expect(await verifyPurchase()).toEqual({ status: "pending" });
  expect(await hasPremium(backend.services, buyer.id)).toBe(false);
});

test("a pending payment that completes grants Premium without the app", async () => {
  await addSubscription({ state: "PENDING", startTime: undefined });
  serveSubscription(UNACKNOWLEDGED);

  await refreshSubscriptionsAt("2027-03-20T13:00:00-03:00");

  expect(await hasPremium(backend.services, buyer.id)).toBe(true);
});

test("Premium continues between expiry and the refresh that sees the renewal", async () => {
  await addSubscription();

  backend.setTime("2027-04-20T12:04:00-03:00");

  expect(await hasPremium(backend.services, buyer.id)).toBe(true);
});

test("a renewal extends Premium", async () => {
  await addSubscription();
  serveSubscription({ expiryTime: "2027-05-20T15:00:00.000Z" });

  await refreshSubscriptionsAt("2027-04-20T12:05:00-03:00");

  backend.setTime("2027-05-19T12:00:00-03:00");
  expect(await hasPremium(backend.services, buyer.id)).toBe(true);
});

test("a cancellation keeps exactly the paid period", async () => {
  await addSubscription();
  serveSubscription({ state: "CANCELED", autoRenewEnabled: false });

  await refreshSubscriptionsAt("2027-03-21T12:00:00-03:00");

  expect(await listEntitlements(backend.services, buyer.id)).toMatchObject([
    {
      activeUntil: Date.parse("2027-04-20T15:00:00Z"),
      subscription: { willRenew: false },
    },
  ]);
});

test.each(["EXPIRED", "ON_HOLD", "PAUSED"])(
  "the state %s ends Premium within a day",
  async (state) => {
    await addSubscription();
    serveSubscription({ state });

    await refreshSubscriptionsAt("2027-03-21T12:00:00-03:00");

    expect(await hasPremium(backend.services, buyer.id)).toBe(false);
  },
);

test("an expired subscription is not read again", async () => {
  await addSubscription({ state: "EXPIRED" });

  await refreshSubscriptionsAt("2027-06-01T12:00:00-03:00");

  expect(server.requests).toEqual([]);
});

test("an outage during a refresh keeps Premium", async () => {
  await addSubscription();
  server.getResponse = () => ({ status: 503 });

  await refreshSubscriptionsAt("2027-03-21T12:00:00-03:00");

  expect(await hasPremium(backend.services, buyer.id)).toBe(true);
});

test("a plan change ends the replaced entitlement", async () => {
  await addSubscription();
  serveSubscription({
    productId: "premium_annual",
    linkedPurchaseToken: "token.1",
  });

  await verifyPurchase(buyer, "token.2");

  expect(await listEntitlements(backend.services, buyer.id)).toMatchObject([
    { subscription: { planId: "annual" } },
  ]);
});
