export { deviceLocation as browserLocation } from "@/services/shell/location";
