import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { EmptyState } from "../ui/empty-state";

export function NoPurchasesState(): ReactNode {
  const { t } = useTranslation(["purchases", "receipts"]);
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration="purchases"
      title={t("empty.title")}
      message={t("empty.message")}
      action={{
        label: t("receipts:scanReceipt"),
        icon: "line-scan",
        onPress: () => openTab("/scan"),
      }}
    />
  );
}
