import type { OperationContracts } from "../operation";

export const PRIVACY_ERROR_CODES = [] as const;

export const privacyOperations = {} satisfies OperationContracts;
