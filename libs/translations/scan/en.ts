export const scanEn = { errors: {} };
