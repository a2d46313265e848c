import type { AccountServices } from "@/services/accounts/types";
import type { CoreServices } from "@/services/core/types";

import { devStore } from "../../dev-store";
import { DrawnAppleButton } from "./apple-button";
import { providerEmailAtom } from "./provider-email";
import { createSoftwareAuthenticator } from "./software-authenticator";

const PASSKEY_PATH = "dev/passkey.json";

/** The Auth emulator takes a provider's claims as plain JSON in place of a signed token. */
function createEmulatorIdToken(name?: string): string {
  const email = devStore.get(providerEmailAtom);
  return JSON.stringify({ sub: email, email, email_verified: true, name });
}

export function createBrowserAccountServices({
  fileStorage,
}: CoreServices): AccountServices {
  return {
    AppleButton: DrawnAppleButton,
    requestGoogleIdToken: async () => createEmulatorIdToken("Gabriela Nunes"),
    requestAppleCredential: async () => ({
      idToken: createEmulatorIdToken(),
      rawNonce: "emulator-nonce",
      authorizationCode: "emulator-code",
      fullName: "André Prado",
    }),
    passkeys: createSoftwareAuthenticator({
      load: () => JSON.parse(fileStorage.readText(PASSKEY_PATH) ?? "null"),
      save: (credential) =>
        fileStorage.writeText(PASSKEY_PATH, JSON.stringify(credential)),
    }),
  };
}
