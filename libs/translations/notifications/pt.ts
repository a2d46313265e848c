import type { notificationsEn } from "./en";

export const notificationsPt: typeof notificationsEn = { errors: {} };
