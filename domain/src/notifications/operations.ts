import type { OperationContracts } from "../operation";

export const NOTIFICATION_ERROR_CODES = [] as const;

export const notificationOperations = {} satisfies OperationContracts;
