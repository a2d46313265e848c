import type { privacyEn } from "./en";

export const privacyPt: typeof privacyEn = { errors: {} };
