import type { OperationContracts } from "../operation";

export const productOperations = {} satisfies OperationContracts;
