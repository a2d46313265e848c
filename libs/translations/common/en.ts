export const commonEn = { errors: {} };
