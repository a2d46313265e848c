export { createFakeNotificationServices as createBrowserNotificationServices } from "./push-fake";
