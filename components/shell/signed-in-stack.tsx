import type { ReactNode } from "react";
import { Platform, type ScaledSize, useWindowDimensions } from "react-native";

import { useLanguageSync } from "@/hooks/accounts/use-language-sync";
import { useListSync } from "@/hooks/lists/use-list-sync";
import { useLocationSync } from "@/hooks/location/use-location-sync";
import { useNotificationSync } from "@/hooks/notifications/use-notification-sync";
import { usePremiumSync } from "@/hooks/premium/use-premium-sync";
import { useReceiptSync } from "@/hooks/receipts/use-receipt-sync";
import { useServices } from "@/services/services-context";
import type { Presentation } from "@/services/shell/types";

const REFERENCE_SCREEN_HEIGHT = 844;

/** The part of `REFERENCE_SCREEN_HEIGHT` that a short sheet takes. Every other sheet takes all of it. */
const SHEET_HEIGHTS: Record<string, number> = {
  "(sheets)/radius": 0.58,
  "(sheets)/report-price": 0.8,
  "(sheets)/receipt-date": 0.8,
  "(sheets)/list-item": 0.75,
  "(sheets)/list-members": 0.75,
  "(sheets)/add-to-list": 0.85,
  "(sheets)/language": 0.45,
  "(sheets)/appearance": 0.45,
};

/** Android lifts a short sheet for the keyboard, and the sheet's footer would rise a second time. */
const SHORT_SHEETS_WITH_FIELDS = ["(sheets)/list-item", "(sheets)/add-to-list"];

function getPresentation(
  routeName: string,
  { height, fontScale }: ScaledSize,
): Presentation {
  if (!routeName.startsWith("(sheets)/"))
    return { type: routeName === "paywall" ? "modal" : "card" };
  if (Platform.OS === "android" && SHORT_SHEETS_WITH_FIELDS.includes(routeName))
    return { type: "sheet", heightRatio: 1 };
  const referenceRatio = SHEET_HEIGHTS[routeName];
  // The same content needs more of a smaller screen, and more with larger text.
  const scale = (REFERENCE_SCREEN_HEIGHT / height) * Math.max(1, fontScale);
  return {
    type: "sheet",
    heightRatio: referenceRatio ? Math.min(1, referenceRatio * scale) : 1,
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
  const { StackNavigator } = useServices();
  const windowSize = useWindowDimensions();
  return (
    <>
      <StackNavigator
        getPresentation={(routeName) => getPresentation(routeName, windowSize)}
      />
      <BackgroundSync />
    </>
  );
}
