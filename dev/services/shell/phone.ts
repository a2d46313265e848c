export { createShellServices as createPhoneShellServices } from "@/services/shell/device";
