import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import {
  useApplyAppearance,
  useApplyLanguage,
} from "@/hooks/preferences/use-apply-preferences";
import { DeviceStoreContext } from "@/hooks/preferences/use-preferences";
import { useStateStore } from "@/hooks/preferences/use-state-store";
import { i18n } from "@/libs/i18n/i18n";
import { DEVICE_DIRECTORY } from "@/libs/storage/state-file";
import { PALETTES } from "@/libs/theme/palette";
import { ColorSchemeContext } from "@/libs/theme/theme";
import { useServices } from "@/services/services-context";

import { AppToaster } from "./app-toaster";

function ThemedApp({ children }: { children: ReactNode }): ReactNode {
  useApplyLanguage();
  const colorScheme = useApplyAppearance();
  const { background, primary } = PALETTES[colorScheme];
  const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider
        value={{
          ...baseTheme,
          colors: { ...baseTheme.colors, background, primary },
        }}
      >
        <GestureHandlerRootView
          style={[styles.root, { backgroundColor: background }]}
        >
          <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
          <KeyboardProvider>{children}</KeyboardProvider>
          <AppToaster />
        </GestureHandlerRootView>
      </ThemeProvider>
    </ColorSchemeContext>
  );
}

/** What every screen needs, signed in or not: device preferences, translations, theme, keyboard and toasts. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { fileStorage } = useServices();
  const { store } = useStateStore(DEVICE_DIRECTORY, fileStorage);
  return (
    <DeviceStoreContext value={store}>
      <I18nextProvider i18n={i18n}>
        <ThemedApp>{children}</ThemedApp>
      </I18nextProvider>
    </DeviceStoreContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
