import { AppError } from "@notinha/domain/errors";
import {
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from "expo-apple-authentication";
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";

import type { AppleCredential } from "./types";

export async function requestAppleCredential(): Promise<AppleCredential | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [
        AppleAuthenticationScope.FULL_NAME,
        AppleAuthenticationScope.EMAIL,
      ],
      // Firebase hashes rawNonce and compares the result with the nonce in Apple's token.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken) throw new Error("Apple returned no identityToken");
    return {
      idToken: identityToken,
      rawNonce,
      authorizationCode,
      fullName: fullName && formatFullName(fullName),
    };
  } catch (cause) {
    if (
      cause instanceof Error &&
      "code" in cause &&
      cause.code === "ERR_REQUEST_CANCELED"
    )
      return null;
    throw new AppError("providerFailed", "Sign in with Apple failed", {
      cause,
    });
  }
}
