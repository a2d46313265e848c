// The dev backend does not reach APNs or FCM, so a phone uses the fake too.
export { createFakeNotificationServices as createPhoneNotificationServices } from "./push-fake";
