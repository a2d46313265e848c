import { inspect } from "node:util";

import * as logger from "firebase-functions/logger";

import {
  callAuthentication,
  EMAIL_RECIPIENT,
} from "@/test/support/account-backend";
import { addActiveAccount } from "@/test/support/active-account";
import { setUpTestBackend } from "@/test/support/backend";
import { setUpMockServer } from "@/test/support/mock-server";
import {
  addQueuedReceipt,
  addReadReceipt,
  buildReading,
  runReadingJobs,
} from "@/test/support/receipt-factories";

import { createFcmSender } from "../notifications/fcm-sender";
import { createGooglePlayClient } from "../premium/google-play-client";
import { eraseUserData } from "../privacy/delete-account";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const server = setUpMockServer("http1");
const getAccessToken = async () => "access-token";

beforeEach(() => jest.clearAllMocks());

/** Returns each log call's arguments as text, with the stacks and causes of errors. */
function listLogEntries(): string[] {
  const { debug, log, info, warn, error } = jest.mocked(logger);
  return [debug, log, info, warn, error]
    .flatMap(({ mock }) => mock.calls)
    .map((callArguments) => inspect(callArguments, { depth: null }));
}

test("using every feature and deleting the account logs nothing", async () => {
  const { user } = await addActiveAccount(backend);

  await eraseUserData(backend.services, user.id);

  expect(listLogEntries()).toEqual([]);
});

test("a refused mail is logged without its address or content", async () => {
  backend.services.mailSender = {
    sendMail: (mail) =>
      Promise.reject(new Error(`550 Refused ${mail.to}: ${mail.subject}`)),
  };

  await expect(
    callAuthentication(backend, "sendCode", {
      recipient: EMAIL_RECIPIENT,
      language: "pt",
    }),
  ).rejects.toMatchObject({ code: "codeDeliveryFailed" });

  expect(listLogEntries()).toEqual([
    expect.not.stringMatching(/@example|código/),
  ]);
});

test("a refused push is logged without its user, token or content", async () => {
  const user = await backend.addUser({
    id: "user-ana",
    pushToken: "token-of-ana",
    pushPlatform: "android",
  });
  server.getResponse = ({ body }) => ({
    status: 400,
    body: { error: { message: `Invalid request ${body}` } },
  });
  backend.services.pushSenders.android = createFcmSender({
    baseUrl: server.url,
    projectId: "demo-notinha",
    getAccessToken,
  });

  await addReadReceipt(backend, user);

  expect(listLogEntries()).toEqual([
    expect.not.stringMatching(/user-ana|token-of-ana|Boa Vista/),
  ]);
});

test("a refused acknowledgement is logged without its user or purchase token", async () => {
  const user = await backend.addUser({ id: "user-ana" });
  const subscription = {
    subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    lineItems: [{ productId: "premium_monthly" }],
  };
  server.getResponse = ({ method, url }) =>
    method === "GET"
      ? { status: 200, body: subscription }
      : { status: 503, body: { error: { message: url } } };
  backend.services.googlePlay = createGooglePlayClient({
    baseUrl: server.url,
    packageName: "example.notinha",
    getAccessToken,
  });

  await backend.callOperation(user, "verifyPurchase", {
    platform: "googlePlay",
    token: "token-of-ana",
  });

  expect(listLogEntries()).toEqual([
    expect.not.stringMatching(/user-ana|token-of-ana/),
  ]);
});

test("a missing photo is logged without its path", async () => {
  const user = await backend.addUser({ id: "user-ana" });
  const receiptId = await addQueuedReceipt(backend, user);
  await backend.services.mediaStorage.deleteDirectory(user.id);

  // The platform logs what a trigger throws.
  const reading = runReadingJobs(backend.services, async () => buildReading());

  await expect(reading).rejects.toMatchObject({
    message: expect.not.stringMatching(`user-ana|${receiptId}`),
  });
});
