export const alertsEn = { errors: {} };
