import { formatKindName } from "@notinha/domain/lists/list-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipScroller } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { useItemActions } from "@/hooks/lists/use-item-actions";
import { useDueItems } from "@/hooks/purchases/use-due-items";
import { SubjectIcon } from "./subject-icon";

/** What the user usually buys about now, one tap from the list. */
export function DueItemChips({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation("lists");
  const { addItem } = useItemActions();
  const dueItems = useDueItems();
  if (dueItems.length === 0) return null;
  return (
    <ChipScroller>
      {dueItems.map(({ subject, qty, history: { key, product } }) => {
        const name = product.kind
          ? formatKindName(product.kind)
          : product.canonicalName;
        return (
          <Chip
            key={key}
            variant="surface"
            label={name}
            leading={<SubjectIcon subject={subject} size="sm" />}
            accessibilityLabel={t("detail.addDueItem", { name })}
            trailing={<Icon name="plus" size="sm" color="primary" />}
            onPress={() => addItem(listId, subject, qty)}
          />
        );
      })}
    </ChipScroller>
  );
}
