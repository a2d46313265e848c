export { RadiusSheet as default } from "@/components/location/radius-sheet";
