import { getComparisonItems } from "@notinha/domain/lists/comparison";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/ui/chip";

import type { ComparedList } from "./comparison-gate";

/** Says whether the items in the cart are compared, and switches between all items and the rest. */
export function ScopeChips({
  list,
  scope,
}: Pick<ComparedList, "list" | "scope">): ReactNode {
  const { t } = useTranslation("comparison");
  const router = useRouter();
  const remainingItems = list.items.filter(({ checked }) => !checked);
  const checkedCount = list.items.length - remainingItems.length;
  if (checkedCount === 0) return null;
  return (
    <ChipRow>
      <Chip
        variant="surface"
        label={t("scope.all", { count: checkedCount })}
        isSelected={scope === "all"}
        onPress={() => router.setParams({ scope: "all" })}
      />
      {getComparisonItems(remainingItems).length > 0 && (
        <Chip
          variant="surface"
          label={t("scope.remaining", { count: remainingItems.length })}
          isSelected={scope === "remaining"}
          onPress={() => router.setParams({ scope: "remaining" })}
        />
      )}
    </ChipRow>
  );
}
