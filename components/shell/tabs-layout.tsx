import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/services-context";

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { TabNavigator } = useServices();
  return (
    <TabNavigator
      tabs={[
        { name: "index", label: t("tabs.map") },
        { name: "search", label: t("tabs.search") },
        { name: "scan", label: t("tabs.scan") },
        { name: "lists", label: t("tabs.lists") },
        { name: "me", label: t("tabs.me") },
      ]}
    />
  );
}
