import { idSchema } from "@notinha/domain/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SetAlertSheet } from "@/components/alerts/set-alert-sheet";
import { PremiumGate } from "@/components/premium/premium-gate";
import { NotFoundScreen } from "@/components/shell/not-found-screen";

export default function SetAlertRoute(): ReactNode {
  const { data: productId } = idSchema.safeParse(
    useLocalSearchParams().productId,
  );
  if (!productId) return <NotFoundScreen />;
  return (
    <PremiumGate>
      <SetAlertSheet productId={productId} />
    </PremiumGate>
  );
}
