export const spendingEn = { errors: {} };
