import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { useDeviceStatus } from "@/hooks/core/use-device-status";
import { useAuthUserId } from "@/hooks/accounts/use-auth-user-id";

import { AppProviders } from "./app-providers";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  useDeviceStatus();
  const isSessionRestored = useAuthUserId() !== undefined;

  useEffect(() => {
    if (isSessionRestored) SplashScreen.hide();
  }, [isSessionRestored]);

  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }} />
    </AppProviders>
  );
}
