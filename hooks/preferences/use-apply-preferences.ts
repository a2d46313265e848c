import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { useColorScheme } from "react-native";

import { i18n } from "@/libs/i18n/i18n";
import { selectLanguage } from "@/libs/i18n/select-language";
import type { ColorScheme } from "@/libs/theme/palette";
import { useServices } from "@/services/services-context";

import { usePreferences } from "./use-preferences";

export function useApplyLanguage(): void {
  const { preferences } = usePreferences();
  const deviceLanguage = selectLanguage(
    useLocales().map(({ languageCode }) => languageCode),
  );
  const language =
    preferences.language === "system" ? deviceLanguage : preferences.language;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}

/** Applies the appearance to the platform's own views, and returns the scheme for the app's. */
export function useApplyAppearance(): ColorScheme {
  const { setNativeAppearance } = useServices();
  const { appearance } = usePreferences().preferences;
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  useLayoutEffect(
    () => setNativeAppearance(appearance),
    [setNativeAppearance, appearance],
  );
  return appearance === "system" ? deviceScheme : appearance;
}
