import type { OperationContracts } from "../operation";

export const SPENDING_ERROR_CODES = [] as const;

export const spendingOperations = {} satisfies OperationContracts;
