import type { PasskeyRequestOptions } from "@notinha/domain/accounts/passkey";
import { get } from "react-native-passkeys";

import { devicePasskeys } from "../passkeys";

jest.mock("react-native-passkeys", () => ({ get: jest.fn() }));

const OPTIONS = { challenge: "challenge" } as PasskeyRequestOptions;

test.each(["UserCancelledException", "The operation was canceled"])(
  "the native error %j gives no assertion",
  async (message) => {
    jest.mocked(get).mockRejectedValue(new Error(message));

    expect(await devicePasskeys.getAssertion(OPTIONS)).toBeNull();
  },
);

test("any other native error is passkeyRejected", async () => {
  jest.mocked(get).mockRejectedValue(new Error("NotConfiguredException"));

  await expect(devicePasskeys.getAssertion(OPTIONS)).rejects.toMatchObject({
    code: "passkeyRejected",
  });
});

test("an iPhone without biometrics gets its own error", async () => {
  jest.mocked(get).mockRejectedValue(new Error("Biometrics must be enabled"));

  await expect(devicePasskeys.getAssertion(OPTIONS)).rejects.toMatchObject({
    code: "passkeyNeedsBiometrics",
  });
});
