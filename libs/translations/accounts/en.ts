export const accountsEn = { errors: {} };
