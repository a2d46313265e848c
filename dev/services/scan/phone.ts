export { createScanServices as createPhoneScanServices } from "@/services/scan/device";
