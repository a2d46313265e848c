import type { commonEn } from "./en";

export const commonPt: typeof commonEn = { errors: {} };
