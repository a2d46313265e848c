export { createNotificationServices as createPhoneNotificationServices } from "@/services/notifications/device";
