export { AppearanceSheet as default } from "@/components/accounts/me/preference-sheets";
