import type { User } from "@notinha/domain/accounts/user";
import express from "express";

import {
  type AppStoreSigner,
  createAppStoreSigner,
  createAppStoreTransaction,
  TEST_BUNDLE_ID,
} from "@/test/support/app-store-signer";
import { setUpTestBackend } from "@/test/support/backend";
import { requestApp } from "@/test/support/http-server";
import { listEntitlements } from "@/test/support/premium-factories";

import { eraseUserData } from "../../privacy/delete-account";
import { createAppStoreRouter } from "../app-store-router";
import { createAppStoreVerifier } from "../app-store-verifier";
import { hasPremium } from "../premium-status";

type Fields = Record<string, unknown>;

const MARCH_25 = Date.parse("2027-03-25T12:00:00-03:00");
const APRIL_20 = Date.parse("2027-04-20T11:59:00-03:00");
const RENEWAL = {
  purchaseDate: APRIL_20,
  signedDate: APRIL_20,
  expiresDate: Date.parse("2027-05-20T11:59:00-03:00"),
};
const REFUND = { signedDate: MARCH_25, revocationDate: MARCH_25 };

const backend = setUpTestBackend();
let signer: AppStoreSigner;
let buyer: User;
let appAccountToken: string;

beforeAll(async () => {
  signer = await createAppStoreSigner();
});

beforeEach(async () => {
  backend.services.appStore = createAppStoreVerifier({
    bundleId: TEST_BUNDLE_ID,
    rootCertificate: signer.rootCertificate,
  });
  buyer = await backend.addUser();
  appAccountToken = await getAccountToken(buyer);
});

async function getAccountToken(user: User): Promise<string> {
  return (await backend.callOperation(user, "getBillingAccountToken", {}))
    .accountToken;
}

function signTransaction(overrides: Fields): Promise<string> {
  return signer.sign(
    createAppStoreTransaction({ appAccountToken, ...overrides }),
  );
}

async function verifyPurchase(user: User, overrides: Fields = {}) {
  return backend.callOperation(user, "verifyPurchase", {
    platform: "appStore",
    token: await signTransaction(overrides),
  });
}

async function postSignedPayload(signedPayload: string): Promise<number> {
  const app = express().use(createAppStoreRouter(backend.services));
  const { status } = await requestApp(app, "/app-store/notifications", {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ signedPayload }),
  });
  return status;
}

async function postNotification(
  transaction: Fields,
  renewal: Fields = {},
): Promise<number> {
  const signedDate = MARCH_25;
  const data = {
    signedTransactionInfo: await signTransaction(transaction),
    signedRenewalInfo: await signer.sign({
      signedDate,
      autoRenewStatus: 1,
      ...renewal,
    }),
  };
  return postSignedPayload(await signer.sign({ signedDate, data }));
}

function deleteBuyer(): Promise<void> {
  return eraseUserData(backend.services, buyer.id);
}

test("a user keeps one account token", async () => {
  expect(await getAccountToken(buyer)).toBe(appAccountToken);
});

test("a verified purchase grants Premium", async () => {
  expect(await verifyPurchase(buyer)).toEqual({ status: "active" });
  expect(await hasPremium(backend.services, buyer.id)).toBe(true);
});

test("a repeated purchase adds no time", async () => {
  await verifyPurchase(buyer);
  await verifyPurchase(buyer);

  expect(await listEntitlements(backend.services, buyer.id)).toMatchObject([
    { activeUntil: APRIL_20 },
  ]);
});

test("an expired purchase grants nothing", async () => {
  backend.setTime("2027-04-20T11:59:00-03:00");

  expect(await verifyPurchase(buyer)).toEqual({ status: "expired" });
  expect(await hasPremium(backend.services, buyer.id)).toBe(false);
});

test("another user's purchase is refused even before its buyer sends it", async () => {
  await expect(verifyPurchase(await backend.addUser())).rejects.toMatchObject({
    code: "purchaseOfAnotherUser",
  });
});

test("a purchase without an account token binds to the first user who sends it", async () => {
  await verifyPurchase(buyer, { appAccountToken: undefined });

  await expect(
    verifyPurchase(await backend.addUser(), { appAccountToken: undefined }),
  ).rejects.toMatchObject({ code: "purchaseOfAnotherUser" });
});

test("a second account that subscribes again with the same Apple account gets Premium", async () => {
  await verifyPurchase(buyer);
  backend.setTime("2027-04-21T12:00:00-03:00");
  const secondUser = await backend.addUser();

  await verifyPurchase(secondUser, {
    ...RENEWAL,
    appAccountToken: await getAccountToken(secondUser),
  });

  expect(await hasPremium(backend.services, secondUser.id)).toBe(true);
});

test("a deleted account's subscription can be restored to a new account", async () => {
  await verifyPurchase(buyer);
  await deleteBuyer();

  expect(await verifyPurchase(await backend.addUser())).toEqual({
    status: "active",
  });
});

test("a notification grants a purchase that the app never sent", async () => {
  expect(await postNotification({})).toBe(200);
  expect(await hasPremium(backend.services, buyer.id)).toBe(true);
});

test("a renewal extends Premium", async () => {
  await verifyPurchase(buyer);

  await postNotification(RENEWAL);

  expect(await listEntitlements(backend.services, buyer.id)).toMatchObject([
    { activeUntil: RENEWAL.expiresDate },
  ]);
});

test("a cancellation keeps the paid period", async () => {
  await verifyPurchase(buyer);

  await postNotification({ signedDate: MARCH_25 }, { autoRenewStatus: 0 });

  expect(await listEntitlements(backend.services, buyer.id)).toMatchObject([
    { activeUntil: APRIL_20, subscription: { willRenew: false } },
  ]);
});

test("a grace period keeps Premium after a failed renewal", async () => {
  await verifyPurchase(buyer);
  backend.setTime("2027-04-22T12:00:00-03:00");

  await postNotification(
    { signedDate: APRIL_20 },
    { gracePeriodExpiresDate: Date.parse("2027-04-26") },
  );

  expect(await hasPremium(backend.services, buyer.id)).toBe(true);
});

test("a refund ends Premium", async () => {
  await verifyPurchase(buyer);

  await postNotification(REFUND);

  expect(await hasPremium(backend.services, buyer.id)).toBe(false);
});

test("a purchase replayed after its refund grants nothing", async () => {
  await postNotification(REFUND);

  expect(await verifyPurchase(buyer)).toEqual({ status: "expired" });
  expect(await hasPremium(backend.services, buyer.id)).toBe(false);
});

test("a refunded purchase cannot be restored after its account's deletion", async () => {
  await verifyPurchase(buyer);
  await postNotification(REFUND);
  await deleteBuyer();

  expect(await verifyPurchase(await backend.addUser())).toEqual({
    status: "expired",
  });
});

test("a purchase that is refunded after its account's deletion cannot be restored", async () => {
  await verifyPurchase(buyer);
  await deleteBuyer();
  await postNotification(REFUND);

  expect(await verifyPurchase(await backend.addUser())).toEqual({
    status: "expired",
  });
});

test("a reversed refund returns Premium", async () => {
  await postNotification(REFUND);

  await postNotification({ signedDate: MARCH_25 + 1 });

  expect(await hasPremium(backend.services, buyer.id)).toBe(true);
});

test("a refund does not affect the next purchase", async () => {
  await postNotification(REFUND);
  backend.setTime("2027-04-21T12:00:00-03:00");

  expect(await verifyPurchase(buyer, RENEWAL)).toEqual({ status: "active" });
});

test("a deployment for Android only refuses a purchase", async () => {
  backend.services.appStore = null;

  await expect(verifyPurchase(buyer)).rejects.toMatchObject({
    code: "purchaseInvalid",
  });
});

test("a renewal for a deleted account creates no document", async () => {
  await deleteBuyer();

  expect(await postNotification(RENEWAL)).toBe(200);
  expect(await backend.services.firestore.listCollections()).toEqual([]);
});

test("a test notification is acknowledged", async () => {
  const payload = await signer.sign({
    notificationType: "TEST",
    signedDate: MARCH_25,
    data: {},
  });

  expect(await postSignedPayload(payload)).toBe(200);
});

test("an unsigned notification is refused", async () => {
  expect(await postSignedPayload("e30.e30.")).toBe(400);
});
