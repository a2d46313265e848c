// The dev backend cannot verify a real purchase, so a phone uses the fake too.
export { createTestPremiumServices as createPhonePremiumServices } from "@/test/services/premium";
