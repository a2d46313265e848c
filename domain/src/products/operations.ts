import type { OperationContracts } from "../operation";

export const PRODUCT_ERROR_CODES = [] as const;

export const productOperations = {} satisfies OperationContracts;
