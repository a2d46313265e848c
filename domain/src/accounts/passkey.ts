import { z } from "zod";

import { idSchema, timestampSchema } from "../primitives";

export const MAX_PASSKEY_COUNT = 10;

const encodedBytesSchema = z.string().min(1).max(16_384);

/** The members of WebAuthn's JSON forms that the app uses. Binary values are base64url. */
export const passkeyCreationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(
    z.object({ type: z.literal("public-key"), alg: z.int() }),
  ),
  excludeCredentials: z.array(
    z.object({ type: z.literal("public-key"), id: z.string() }),
  ),
  authenticatorSelection: z.object({
    residentKey: z.literal("required"),
    requireResidentKey: z.boolean(),
    userVerification: z.literal("required"),
  }),
});
export type PasskeyCreationOptions = z.infer<
  typeof passkeyCreationOptionsSchema
>;

export const passkeyRequestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: z.literal("required"),
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

export const passkeyAttestationSchema = z.object({
  id: encodedBytesSchema,
  response: z.object({
    clientDataJSON: encodedBytesSchema,
    attestationObject: encodedBytesSchema,
  }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

export const passkeyAssertionSchema = z.object({
  id: encodedBytesSchema,
  response: z.object({
    clientDataJSON: encodedBytesSchema,
    authenticatorData: encodedBytesSchema,
    signature: encodedBytesSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const passkeySummarySchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type PasskeySummary = z.infer<typeof passkeySummarySchema>;
