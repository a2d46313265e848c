import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { playSuccessHaptic } from "@/libs/haptics";

import { usePremium } from "./use-premium";

/** Announces an entitlement that becomes active while the component is mounted, then calls `onStart`. */
export function useOnPremiumStart(onStart?: () => void): void {
  const { t } = useTranslation("premium");
  const { entitlement, entitlements } = usePremium();
  // Undefined until loaded, so that an entitlement that was already active is not announced.
  const entitlementId = entitlements.data && (entitlement?.id ?? null);
  const previousId = useRef(entitlementId);

  const announceStart = useEffectEvent(() => {
    playSuccessHaptic();
    toast.success(t("paywall.welcome"));
    onStart?.();
  });
  useEffect(() => {
    if (
      entitlementId &&
      previousId.current !== undefined &&
      previousId.current !== entitlementId
    )
      announceStart();
    previousId.current = entitlementId;
  }, [entitlementId]);
}
