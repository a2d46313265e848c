export { CitySheet as default } from "@/components/location/city-picker";
