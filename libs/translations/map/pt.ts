import type { mapEn } from "./en";

export const mapPt: typeof mapEn = { errors: {} };
