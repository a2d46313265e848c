import type { User } from "@notinha/domain/accounts/user";

import {
  INVALID_PUSH_TOKEN,
  readRecordedPushes,
} from "@/dev/functions/notifications";
import { setUpTestBackend } from "@/test/support/backend";
import { listNotifications } from "@/test/support/notification-factories";

import { requireUser } from "../../core/users";
import { sendNotification } from "../send-notification";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();

function addUser(overrides: Partial<User> = {}): Promise<User> {
  return backend.addUser({
    pushToken: "device",
    pushPlatform: "ios",
    ...overrides,
  });
}

function sendInvite(userId: string): Promise<void> {
  return sendNotification(backend.services, {
    id: "n1",
    userId,
    type: "listInvite",
    targetId: "list1",
    inviteCode: "code1",
    inviterName: "Ana",
    listName: "Feira",
  });
}

async function getPushToken(user: User): Promise<string | null> {
  return (await requireUser(backend.services.firestore, user.id)).pushToken;
}

test.each([
  ["pt", "Ana convidou você para a lista Feira."],
  ["en", "Ana invited you to the list Feira."],
] as const)(
  "a user whose language is %s gets the push in it",
  async (language, body) => {
    await sendInvite((await addUser({ language })).id);

    expect(readRecordedPushes(backend.dataDirectory)).toMatchObject([
      { token: "device", body, link: "list/list1?invite=code1" },
    ]);
  },
);

test("a repeated id is pushed once", async () => {
  const user = await addUser();

  await sendInvite(user.id);
  await sendInvite(user.id);

  expect(readRecordedPushes(backend.dataDirectory)).toHaveLength(1);
});

test("without a token the notification is still in the list", async () => {
  const user = await backend.addUser();

  await sendInvite(user.id);

  expect(await listNotifications(backend.services, user.id)).toMatchObject([
    { id: "n1", read: false },
  ]);
});

test("a type that is turned off is listed without a push or a badge", async () => {
  const user = await addUser({
    notificationToggles: {
      receiptReady: true,
      priceDrop: true,
      listInvite: false,
    },
  });

  await sendInvite(user.id);

  expect(readRecordedPushes(backend.dataDirectory)).toEqual([]);
  expect(await listNotifications(backend.services, user.id)).toMatchObject([
    { read: true },
  ]);
});

test("a deleted account gets no notification", async () => {
  await sendInvite("deleted");

  expect(await listNotifications(backend.services, "deleted")).toEqual([]);
});

test("an invalid token is dropped", async () => {
  const user = await addUser({ pushToken: INVALID_PUSH_TOKEN });

  await sendInvite(user.id);

  expect(await getPushToken(user)).toBeNull();
});

test("a push outage keeps the token and does not fail the caller", async () => {
  const user = await addUser();
  backend.services.pushSenders.ios = {
    send: () => Promise.reject(new Error("status 503")),
  };

  await sendInvite(user.id);

  expect(await getPushToken(user)).toBe("device");
});

test("a token moves to the account that registers it", async () => {
  const previousUser = await addUser();
  const user = await backend.addUser();

  await backend.callOperation(user, "registerPushToken", {
    platform: "ios",
    token: "device",
  });

  expect([await getPushToken(previousUser), await getPushToken(user)]).toEqual([
    null,
    "device",
  ]);
});

test.each([
  ["device", null],
  ["other-device", "device"],
])("signing out of %s leaves the token %s", async (token, expected) => {
  const user = await addUser();

  await backend.callOperation(user, "unregisterPushToken", { token });

  expect(await getPushToken(user)).toBe(expected);
});

test("a user marks their notification read", async () => {
  const user = await addUser();
  await sendInvite(user.id);

  await backend.callOperation(user, "markNotificationsRead", {
    notificationIds: ["n1", "missing"],
  });

  expect(await listNotifications(backend.services, user.id)).toMatchObject([
    { read: true },
  ]);
});

test("a user cannot mark another user's notification read", async () => {
  const user = await addUser();
  await sendInvite(user.id);

  await backend.callOperation(
    await backend.addUser(),
    "markNotificationsRead",
    { notificationIds: ["n1"] },
  );

  expect(await listNotifications(backend.services, user.id)).toMatchObject([
    { read: false },
  ]);
});
