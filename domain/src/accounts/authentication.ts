import { z } from "zod";

import { emptySchema } from "../operation";
import { languageSchema } from "../primitives";
import { passkeyAssertionSchema, passkeyRequestOptionsSchema } from "./passkey";
import {
  codeRecipientSchema,
  codeSchema,
  passwordSchema,
} from "./sign-in-code";

const sessionSchema = z.object({ customToken: z.string() });

/** The contract of every request that `authenticateUser` serves. None needs an ID token. */
export const authenticationContracts = {
  getSignInMethods: {
    input: emptySchema,
    output: z.object({ phone: z.boolean(), passkey: z.boolean() }),
  },
  sendCode: {
    input: z.object({
      recipient: codeRecipientSchema,
      language: languageSchema,
    }),
    output: z.object({ requestToken: z.string() }),
  },
  verifyCode: {
    input: z.object({
      recipient: codeRecipientSchema,
      requestToken: z.string().max(100),
      code: codeSchema,
      /** Becomes the account's password: signing up with one and resetting one are the same request. */
      password: passwordSchema.nullable(),
    }),
    output: sessionSchema,
  },
  startPasskeySignIn: {
    input: emptySchema,
    output: passkeyRequestOptionsSchema,
  },
  finishPasskeySignIn: { input: passkeyAssertionSchema, output: sessionSchema },
};

type Contracts = typeof authenticationContracts;
export type AuthenticationName = keyof Contracts;
export type AuthenticationInput<Name extends AuthenticationName> = z.output<
  Contracts[Name]["input"]
>;
export type AuthenticationOutput<Name extends AuthenticationName> = z.output<
  Contracts[Name]["output"]
>;
