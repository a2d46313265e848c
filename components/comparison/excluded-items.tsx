import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSubjectName } from "@/hooks/lists/use-subject-name";

import { SubjectRow } from "../lists/subject-row";
import { RowGroup } from "../ui/card";
import { Icon } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { Row } from "../ui/row";
import { Section } from "../ui/section";
import { Text } from "../ui/text";

type ExcludedItemsProps = {
  list: ShoppingList;
  /** Shows several items as one row until it is pressed, so that they do not push the ranking away. */
  isCollapsible?: boolean;
};

/** Names the free-text items, which have no prices, and offers to pick a product for each. */
export function ExcludedItems({
  list,
  isCollapsible = false,
}: ExcludedItemsProps): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const getSubjectName = useSubjectName();
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const items = list.items.filter(({ subject }) => subject.type === "freeText");
  if (items.length === 0) return null;

  if (!isExpanded && items.length > 1) {
    return (
      <RowGroup>
        <Row
          leading={<IconTile icon="pencil-outline" accent="amber" />}
          title={t("comparison.excludedCount", { itemCount: items.length })}
          subtitle={
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {items.map(({ subject }) => getSubjectName(subject)).join(", ")}
            </Text>
          }
          trailing={<Icon name="chevron-down" color="outline" />}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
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
