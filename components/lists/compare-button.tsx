import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePremiumAction } from "@/hooks/premium/use-premium-action";

import { Button } from "../ui/button";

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
