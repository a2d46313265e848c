export const privacyEn = { errors: {} };
