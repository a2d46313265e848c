import type { accountsEn } from "./en";

export const accountsPt: typeof accountsEn = { errors: {} };
