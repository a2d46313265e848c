import type { OperationContracts } from "../operation";

export const MODERATION_ERROR_CODES = [] as const;

export const moderationOperations = {} satisfies OperationContracts;
