export { createListServices as createPhoneListServices } from "@/services/lists/device";
