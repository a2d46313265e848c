export { createPrivacyServices as createPhonePrivacyServices } from "@/services/privacy/device";
