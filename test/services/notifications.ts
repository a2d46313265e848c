export { createFakeNotificationServices as createTestNotificationServices } from "@/dev/services/notifications/push-fake";
