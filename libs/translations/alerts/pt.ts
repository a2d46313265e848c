import type { alertsEn } from "./en";

export const alertsPt: typeof alertsEn = { errors: {} };
