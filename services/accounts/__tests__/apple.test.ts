import { createHash } from "node:crypto";

import {
  type AppleAuthenticationCredential,
  signInAsync,
} from "expo-apple-authentication";

import { requestAppleCredential } from "../apple";

function mockHash(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}

jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: {},
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (_algorithm: string, text: string) => mockHash(text),
  randomUUID: () => crypto.randomUUID(),
}));

test("Apple receives the hash of the nonce that Firebase receives", async () => {
  jest.mocked(signInAsync).mockResolvedValue({
    identityToken: "token",
  } as AppleAuthenticationCredential);

  const credential = await requestAppleCredential();

  expect(signInAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ nonce: mockHash(credential?.rawNonce ?? "") }),
  );
});

test("a cancelled prompt gives no credential", async () => {
  jest
    .mocked(signInAsync)
    .mockRejectedValue(
      Object.assign(new Error("Cancelled"), { code: "ERR_REQUEST_CANCELED" }),
    );

  expect(await requestAppleCredential()).toBeNull();
});

test("any other failure is providerFailed", async () => {
  jest.mocked(signInAsync).mockRejectedValue(new Error("Not available"));

  await expect(requestAppleCredential()).rejects.toMatchObject({
    code: "providerFailed",
  });
});
