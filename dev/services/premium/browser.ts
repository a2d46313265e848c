export { createTestPremiumServices as createBrowserPremiumServices } from "@/test/services/premium";
