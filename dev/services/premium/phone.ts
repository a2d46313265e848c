export { createPremiumServices as createPhonePremiumServices } from "@/services/premium/device";
