export const notificationsEn = { errors: {} };
