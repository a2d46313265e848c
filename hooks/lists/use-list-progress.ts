import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useTranslation } from "react-i18next";

import { joinDetails } from "@/libs/format/join-details";

type ListProgress = {
  /** From 0 to 1. */
  ratio: number;
  /** "2 de 14 no carrinho", after the number of people when the list is shared. */
  label: string;
};

export function useListProgress({
  items,
  members,
}: ShoppingList): ListProgress {
  const { t } = useTranslation("lists");
  const itemCount = items.length;
  const checkedCount = items.filter(({ checked }) => checked).length;

  function formatItems(): string {
    if (checkedCount === 0) return t("itemCount", { count: itemCount });
    if (checkedCount === itemCount) return t("allChecked");
    return t("progress", { checkedCount, itemCount });
  }

  return {
    ratio: itemCount === 0 ? 0 : checkedCount / itemCount,
    label: joinDetails(
      members.length > 1 && t("memberCount", { count: members.length }),
      formatItems(),
    ),
  };
}
