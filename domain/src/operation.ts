import { z } from "zod";

/**
 * Who may call an operation.
 * - `identity`: any valid ID token, with or without a profile.
 * - `user`: an account that has a profile.
 * - `premium`: a user with an active entitlement.
 * - `moderator`: an ID token with the `moderator` claim.
 */
export type OperationAccess = "identity" | "user" | "premium" | "moderator";

/** Server data that the phone caches through operations. */
export type Resource =
  | "alerts"
  | "invites"
  | "passkeys"
  | "prices"
  | "products"
  | "spending"
  | "stores";

/**
 * The callable protocol encodes `undefined` as `null`, so an absent value is
 * declared `.nullable()`. Parsing `output` strips every undeclared field.
 */
export type OperationContract = {
  access: OperationAccess;
  input: z.ZodType;
  output: z.ZodType;
  /** For a read: the phone refetches its result when one of these changes. */
  dependsOn?: Resource[];
  /** For a write: what it has changed by the time that it returns. */
  changes?: Resource[];
};

export type OperationContracts = Record<string, OperationContract>;

export const emptySchema = z.object({});
