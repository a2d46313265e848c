import { z } from "zod";

/**
 * Who may call an operation.
 * - `identity`: any valid ID token, with or without a profile.
 * - `user`: an account that has a profile.
 * - `premium`: a user with an active entitlement.
 * - `moderator`: an ID token with the `moderator` claim.
 */
export type OperationAccess = "identity" | "user" | "premium" | "moderator";

/**
 * The callable protocol encodes `undefined` as `null`, so an absent value is
 * declared `.nullable()`. Parsing `output` strips every undeclared field.
 */
export type OperationContract = {
  access: OperationAccess;
  input: z.ZodType;
  output: z.ZodType;
};

export type OperationContracts = Record<string, OperationContract>;

export const emptySchema = z.object({});
