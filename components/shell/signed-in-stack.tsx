import { type NativeStackNavigationOptions, Stack } from "expo-router";
import type { ReactNode } from "react";

import { useLanguageSync } from "@/hooks/accounts/use-language-sync";
import { useListSync } from "@/hooks/lists/use-list-sync";
import { useLocationSync } from "@/hooks/location/use-location-sync";
import { useNotificationSync } from "@/hooks/notifications/use-notification-sync";
import { usePremiumSync } from "@/hooks/premium/use-premium-sync";
import { useReceiptSync } from "@/hooks/receipts/use-receipt-sync";

/** The part of the screen's height that a short sheet takes. Every other sheet takes all of it. */
const SHEET_HEIGHTS: Record<string, number> = {
  "(sheets)/radius": 0.55,
  "(sheets)/receipt-date": 0.8,
  "(sheets)/language": 0.45,
  "(sheets)/appearance": 0.45,
};

function getScreenOptions(routeName: string): NativeStackNavigationOptions {
  if (routeName === "paywall") return { presentation: "modal" };
  if (!routeName.startsWith("(sheets)/")) return {};
  return {
    presentation: "formSheet",
    sheetGrabberVisible: true,
    sheetAllowedDetents: [SHEET_HEIGHTS[routeName] ?? 1],
  };
}

/** A component of its own, so that the background work does not render the stack again. */
function BackgroundSync(): ReactNode {
  useLanguageSync();
  useLocationSync();
  useReceiptSync();
  useListSync();
  usePremiumSync();
  useNotificationSync();
  return null;
}

export function SignedInStack(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          ...getScreenOptions(route.name),
        })}
      />
      <BackgroundSync />
    </>
  );
}
