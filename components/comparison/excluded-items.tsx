import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SubjectRow } from "../lists/subject-row";
import { RowGroup } from "../ui/card";
import { Section } from "../ui/section";

/** Names the free-text items, which have no prices, and offers to pick a product for each. */
export function ExcludedItems({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const items = list.items.filter(({ subject }) => subject.type === "freeText");
  if (items.length === 0) return null;
  return (
    <Section title={t("comparison.excluded")}>
      <RowGroup>
        {items.map(({ id: itemId, subject }) => (
          <SubjectRow
            key={itemId}
            subject={subject}
            subtitle={t("detail.chooseProduct")}
            hasChevron
            onPress={() =>
              router.push({
                pathname: "/list-product",
                params: { listId: list.id, itemId },
              })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
