import type { OperationContracts } from "../operation";

export const LIST_ERROR_CODES = [] as const;

export const listOperations = {} satisfies OperationContracts;
