export { createMapServices as createPhoneMapServices } from "@/services/map/device";
