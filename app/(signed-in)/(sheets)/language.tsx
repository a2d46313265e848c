export { LanguageSheet as default } from "@/components/me/preference-sheets";
