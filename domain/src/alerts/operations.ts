import type { OperationContracts } from "../operation";

export const ALERT_ERROR_CODES = [] as const;

export const alertOperations = {} satisfies OperationContracts;
