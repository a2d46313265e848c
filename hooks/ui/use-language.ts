import type { Language } from "@notinha/domain/primitives";
import { useTranslation } from "react-i18next";

/** The language that the app is showing. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === "en" ? "en" : "pt";
}
