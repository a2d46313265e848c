import { Platform } from "react-native";
import { isSupported as isPasskeySupported } from "react-native-passkeys";

import type { CoreServices } from "../core/types";
import { requestAppleCredential } from "./apple";
import { createGoogleSignIn } from "./google";
import { devicePasskeys } from "./passkeys";
import type { AccountServices } from "./types";

export function createAccountServices(_core: CoreServices): AccountServices {
  return {
    requestAppleCredential:
      Platform.OS === "ios" ? requestAppleCredential : null,
    requestGoogleIdToken: createGoogleSignIn(),
    passkeys: isPasskeySupported() ? devicePasskeys : null,
  };
}
