export { createBrowserAccountServices as createTestAccountServices } from "@/dev/services/accounts/browser";
