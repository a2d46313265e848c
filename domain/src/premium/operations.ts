import type { OperationContracts } from "../operation";

export const PREMIUM_ERROR_CODES = [] as const;

export const premiumOperations = {} satisfies OperationContracts;
