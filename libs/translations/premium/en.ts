export const premiumEn = { errors: {} };
