export { AppearanceSheet as default } from "@/components/me/preference-sheets";
