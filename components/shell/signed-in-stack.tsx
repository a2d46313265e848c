import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useLanguageSync } from "@/hooks/accounts/use-language-sync";
import { useResumePendingLink } from "@/hooks/accounts/use-sign-in-redirect";
import { useListSync } from "@/hooks/lists/use-list-sync";
import { useLocationSync } from "@/hooks/location/use-location-sync";
import { useNotificationSync } from "@/hooks/notifications/use-notification-sync";
import { usePremiumSync } from "@/hooks/premium/use-premium-sync";
import { usePriceSync } from "@/hooks/prices/use-price-sync";
import { usePurchaseMonths } from "@/hooks/purchases/use-purchases";
import { useReceiptSync } from "@/hooks/receipts/use-receipt-sync";
import { useServices } from "@/services/services-context";

import { getPresentation } from "./route-presentation";

/** A separate component, so that the state of these hooks does not re-render the stack. */
function BackgroundSync(): ReactNode {
  useResumePendingLink();
  useLanguageSync();
  useLocationSync();
  usePriceSync();
  usePurchaseMonths();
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
