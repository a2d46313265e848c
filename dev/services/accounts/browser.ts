import type { AccountServices } from "@/services/accounts/types";
import type { CoreServices } from "@/services/core/types";

import { createSoftwareAuthenticator } from "./software-authenticator";

const PASSKEY_PATH = "dev/passkey.json";

/** The Auth emulator takes a provider's claims as plain JSON in place of a signed token. */
function createEmulatorIdToken(email: string, name?: string): string {
  return JSON.stringify({ sub: email, email, email_verified: true, name });
}

export function createBrowserAccountServices({
  fileStorage,
}: CoreServices): AccountServices {
  return {
    requestGoogleIdToken: async () =>
      createEmulatorIdToken("gabriela.google@example.com", "Gabriela Nunes"),
    requestAppleCredential: async () => ({
      idToken: createEmulatorIdToken("andre.apple@example.com"),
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
