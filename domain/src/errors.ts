import { z } from "zod";

import { ACCOUNT_ERROR_CODES } from "./accounts/operations";
import { ALERT_ERROR_CODES } from "./alerts/operations";
import { LIST_ERROR_CODES } from "./lists/operations";
import { PREMIUM_ERROR_CODES } from "./premium/operations";
import { PRICE_ERROR_CODES } from "./prices/operations";
import { RECEIPT_ERROR_CODES } from "./receipts/operations";
import { STORE_ERROR_CODES } from "./stores/operations";

const COMMON_ERROR_CODES = [
  "unauthenticated",
  "forbidden",
  "premiumRequired",
  "invalidInput",
  "notFound",
  "rateLimited",
  "offline",
  "timeout",
  "internal",
  "deviceStorageFailed",
] as const;

export const errorCodeSchema = z.enum([
  ...COMMON_ERROR_CODES,
  ...ACCOUNT_ERROR_CODES,
  ...ALERT_ERROR_CODES,
  ...LIST_ERROR_CODES,
  ...PREMIUM_ERROR_CODES,
  ...PRICE_ERROR_CODES,
  ...RECEIPT_ERROR_CODES,
  ...STORE_ERROR_CODES,
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** A failure with a known cause. The app translates `code`; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : "internal";
}

const TRANSIENT_ERROR_CODES: ErrorCode[] = ["offline", "timeout", "internal"];

/** True when the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}
