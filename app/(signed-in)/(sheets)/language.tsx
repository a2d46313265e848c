export { LanguageSheet as default } from "@/components/accounts/me/preference-sheets";
