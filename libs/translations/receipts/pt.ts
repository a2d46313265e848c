import type { receiptsEn } from "./en";

export const receiptsPt: typeof receiptsEn = { errors: {} };
