import type { OperationContracts } from "../operation";

export const STORE_ERROR_CODES = [] as const;

export const storeOperations = {} satisfies OperationContracts;
