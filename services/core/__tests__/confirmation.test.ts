import { Alert } from "react-native";

import { requestDeviceConfirmation } from "../confirmation";

jest.mock("react-native", () => ({ Alert: { alert: jest.fn() } }));

const CONFIRMATION = {
  title: "Discard?",
  message: "The receipt is deleted.",
  confirmLabel: "Discard",
  cancelLabel: "Cancel",
};

test.each([
  ["Discard", true],
  ["Cancel", false],
])("pressing %s resolves to %s", async (label, expected) => {
  jest
    .mocked(Alert.alert)
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({ text }) => text === label)?.onPress?.(undefined),
    );

  expect(await requestDeviceConfirmation(CONFIRMATION)).toBe(expected);
});

test("Android's back gesture resolves to false", async () => {
  jest
    .mocked(Alert.alert)
    .mockImplementation((_title, _message, _buttons, options) =>
      options?.onDismiss?.(),
    );

  expect(await requestDeviceConfirmation(CONFIRMATION)).toBe(false);
});
