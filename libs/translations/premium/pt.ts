import type { premiumEn } from "./en";

export const premiumPt: typeof premiumEn = { errors: {} };
