import type { scanEn } from "./en";

export const scanPt: typeof scanEn = { errors: {} };
