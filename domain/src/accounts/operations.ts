import { z } from "zod";

import { emptySchema, type OperationContracts } from "../operation";
import { idSchema, languageSchema } from "../primitives";
import {
  passkeyAttestationSchema,
  passkeyCreationOptionsSchema,
  passkeySummarySchema,
} from "./passkey";

export const ACCOUNT_ERROR_CODES = [
  "codeIncorrect",
  "codeExpired",
  "codeAttemptsExceeded",
  "codeDeliveryFailed",
  "codeRecipientRefused",
  "accountDeleted",
  "credentialsInvalid",
  "providerFailed",
  "passkeyRejected",
  "passkeyNeedsBiometrics",
  "passkeyLimitReached",
  "passkeyUnavailable",
  "locationUnavailable",
  "locationOutsideBrazil",
] as const;

export const accountOperations = {
  createProfile: {
    access: "identity",
    input: z.object({ language: languageSchema }),
    output: emptySchema,
  },
  saveAppleAuthorization: {
    access: "identity",
    input: z.object({ authorizationCode: z.string().min(1).max(1000) }),
    output: emptySchema,
  },
  listPasskeys: {
    access: "user",
    dependsOn: ["passkeys"],
    input: emptySchema,
    output: z.object({ passkeys: z.array(passkeySummarySchema) }),
  },
  startPasskeyRegistration: {
    access: "user",
    input: emptySchema,
    output: passkeyCreationOptionsSchema,
  },
  finishPasskeyRegistration: {
    access: "user",
    changes: ["passkeys"],
    input: passkeyAttestationSchema,
    output: emptySchema,
  },
  removePasskey: {
    access: "user",
    changes: ["passkeys"],
    input: z.object({ passkeyId: idSchema }),
    output: emptySchema,
  },
} satisfies OperationContracts;
