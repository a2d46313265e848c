import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProductsTab } from "./products-tab";
import { StoresTab } from "./stores-tab";
import { SpendingTab } from "../spending/spending-tab";
import { SegmentedControl } from "../ui/segmented-control";

const TABS = [
  { value: "products", Tab: ProductsTab },
  { value: "spending", Tab: SpendingTab },
  { value: "stores", Tab: StoresTab },
] as const;

export function PurchasesScreen(): ReactNode {
  const { t } = useTranslation("purchases");
  const router = useRouter();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { value, Tab } =
    TABS.find((candidate) => candidate.value === tab) ?? TABS[0];
  return (
    <Tab
      variant="compact"
      title={t("title")}
      toolbar={
        <SegmentedControl
          options={TABS.map((option) => ({
            value: option.value,
            label: t(`tabs.${option.value}`),
          }))}
          value={value}
          onValueChange={(selected) => router.setParams({ tab: selected })}
        />
      }
    />
  );
}
