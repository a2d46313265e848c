import type { OperationContracts } from "../operation";

export const PRICE_ERROR_CODES = [] as const;

export const priceOperations = {} satisfies OperationContracts;
