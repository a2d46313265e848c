import * as Notifications from "expo-notifications";

import { createNotificationServices } from "../device";

jest.mock("@/libs/i18n/i18n", () => ({ i18n: { t: (key: string) => key } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const { push, getPushPermission, revokePushToken } =
  createNotificationServices();

const DATA = { notificationId: "n1", link: "product/milk" };
const RESPONSE = {
  notification: {
    request: { identifier: "request-1", content: { data: DATA } },
  },
} as unknown as Notifications.NotificationResponse;

function createPermission(granted: boolean, canAskAgain = true) {
  return {
    granted,
    canAskAgain,
  } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => {
  jest.resetAllMocks();
  native.getPermissionsAsync.mockResolvedValue(createPermission(false));
  native.requestPermissionsAsync.mockResolvedValue(createPermission(true));
  native.getDevicePushTokenAsync.mockResolvedValue({
    type: "android",
    data: "fcm:token",
  });
});

test("registering at launch shows no prompt", async () => {
  expect(await push.register({ shouldPrompt: false })).toBeNull();
  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("an accepted prompt gives the device token and its platform", async () => {
  expect(await push.register({ shouldPrompt: true })).toEqual({
    platform: "android",
    token: "fcm:token",
  });
});

test("a declined prompt gives no token", async () => {
  native.requestPermissionsAsync.mockResolvedValue(
    createPermission(false, false),
  );

  expect(await push.register({ shouldPrompt: true })).toBeNull();
});

test.each([
  [true, true, "granted"],
  [false, true, "undetermined"],
  [false, false, "denied"],
])(
  "granted %s and canAskAgain %s is %s",
  async (granted, canAskAgain, expected) => {
    native.getPermissionsAsync.mockResolvedValue(
      createPermission(granted, canAskAgain),
    );

    expect(await getPushPermission()).toBe(expected);
  },
);

test("a tap from before the listener is reported and cleared", () => {
  native.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();

  push.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(DATA);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a tap that is both the last response and an event is reported once", () => {
  native.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();
  push.onOpen(listener);

  native.addNotificationResponseReceivedListener.mock.lastCall?.[0](RESPONSE);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a push that arrives in the foreground is reported with its data", () => {
  const listener = jest.fn();
  push.onReceive(listener);

  native.addNotificationReceivedListener.mock.lastCall?.[0](
    RESPONSE.notification,
  );

  expect(listener).toHaveBeenCalledWith(DATA);
});

test("revoking the token unregisters the device and clears its notifications", async () => {
  await revokePushToken();

  expect(native.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
});
