import { Platform } from "react-native";
import { isSupported as isPasskeySupported } from "react-native-passkeys";

import { requestAppleCredential } from "./apple";
import { NativeAppleButton } from "./apple-button";
import { createGoogleSignIn } from "./google";
import { devicePasskeys } from "./passkeys";
import type { AccountServices } from "./types";

export function createAccountServices(): AccountServices {
  return {
    requestAppleCredential:
      Platform.OS === "ios" ? requestAppleCredential : null,
    AppleButton: NativeAppleButton,
    requestGoogleIdToken: createGoogleSignIn(),
    passkeys: isPasskeySupported() ? devicePasskeys : null,
  };
}
