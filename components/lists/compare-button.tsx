import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { usePremiumAction } from "@/hooks/premium/use-premium-action";

export function CompareButton({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const runWithPremium = usePremiumAction();
  return (
    <Button
      label={t("detail.compare")}
      icon="store-search-outline"
      onPress={() => runWithPremium(() => router.push(`/comparison/${listId}`))}
    />
  );
}
