export { createAccountServices as createPhoneAccountServices } from "@/services/accounts/device";
