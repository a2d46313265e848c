export const pricesEn = { errors: {} };
