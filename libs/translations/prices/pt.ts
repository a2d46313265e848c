import type { pricesEn } from "./en";

export const pricesPt: typeof pricesEn = { errors: {} };
