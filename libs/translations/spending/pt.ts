import type { spendingEn } from "./en";

export const spendingPt: typeof spendingEn = { errors: {} };
