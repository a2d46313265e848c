import {
  passkeyAssertionSchema,
  passkeyAttestationSchema,
} from "@notinha/domain/accounts/passkey";
import { AppError } from "@notinha/domain/errors";
import { create, get } from "react-native-passkeys";
import type { z } from "zod";

import type { PasskeyProvider } from "./types";

/** The library has no error codes: both platforms name a dismissed prompt in the message. */
const CANCELLATION_PATTERN = /cancel/i;

/** On iOS the library throws this before any prompt when neither Face ID nor Touch ID is set up. */
const NO_BIOMETRICS_PATTERN = /Biometrics must be enabled/;

async function runPrompt<Result>(
  prompt: Promise<unknown>,
  schema: z.ZodType<Result>,
): Promise<Result | null> {
  try {
    return schema.nullable().parse(await prompt);
  } catch (cause) {
    if (CANCELLATION_PATTERN.test(String(cause))) return null;
    throw new AppError(
      NO_BIOMETRICS_PATTERN.test(String(cause))
        ? "passkeyNeedsBiometrics"
        : "passkeyRejected",
      "The passkey prompt failed",
      {
        cause,
      },
    );
  }
}

export const devicePasskeys: PasskeyProvider = {
  createCredential: (options) =>
    runPrompt(create(options), passkeyAttestationSchema),
  getAssertion: (options) => runPrompt(get(options), passkeyAssertionSchema),
};
