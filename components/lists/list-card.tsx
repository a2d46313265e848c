import type {
  ListItem,
  ShoppingList,
} from "@notinha/domain/lists/shopping-list";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useListProgress } from "@/hooks/lists/use-list-progress";
import { useSubjectName } from "@/hooks/lists/use-subject-name";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { SIZES, SPACING } from "@/libs/theme/tokens";

import { ListMenu } from "./list-menu";
import { MemberAvatars } from "./member-avatars";
import { SubjectIcon } from "./subject-icon";

const MAX_PREVIEW_ITEM_COUNT = 3;

function ItemPreview({
  item: { subject, qty },
}: {
  item: ListItem;
}): ReactNode {
  const getSubjectName = useSubjectName();
  const { formatQuantity } = useFormat();
  return (
    <View style={styles.line}>
      <SubjectIcon subject={subject} size="sm" />
      <Text variant="subhead" numberOfLines={1} style={styles.flexible}>
        {getSubjectName(subject)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {formatQuantity(qty, subject.unit)}
      </Text>
    </View>
  );
}

/** A list's name, progress and members, and the first items that are still to buy. */
export function ListCard({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const { ratio, label } = useListProgress(list);
  const isNarrow = useIsLayoutNarrow();
  const uncheckedItems = list.items.filter(({ checked }) => !checked);
  const hiddenItemCount = uncheckedItems.length - MAX_PREVIEW_ITEM_COUNT;

  return (
    <View>
      <Touchable
        aria-label={`${list.name}, ${label}`}
        onPress={() => router.push(`/list/${list.id}`)}
      >
        <Card style={styles.card}>
          <View style={[styles.line, styles.header]}>
            <View style={styles.flexible}>
              <Text variant="headline">{list.name}</Text>
              <Text variant="caption" color="secondaryText">
                {label}
              </Text>
            </View>
            {list.members.length > 1 && !isNarrow && (
              <MemberAvatars members={list.members} backdrop="surface" />
            )}
          </View>
          {ratio > 0 && <ProgressBar progress={ratio} label={label} />}
          {uncheckedItems.length > 0 && (
            <View style={styles.items}>
              {uncheckedItems.slice(0, MAX_PREVIEW_ITEM_COUNT).map((item) => (
                <ItemPreview key={item.id} item={item} />
              ))}
              {hiddenItemCount > 0 && (
                <Text variant="captionStrong" color="primary">
                  {t("overview.moreItems", { count: hiddenItemCount })}
                </Text>
              )}
            </View>
          )}
        </Card>
      </Touchable>
      {/* A sibling of the card's button, so that screen readers reach it. */}
      <View style={styles.menu}>
        <ListMenu list={list} variant="plain" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  header: { paddingRight: SIZES.touchTarget - SPACING.sm },
  flexible: { flex: 1 },
  items: { gap: SPACING.sm },
  menu: {
    position: "absolute",
    top: SPACING.md + SPACING.xxs,
    right: SPACING.xs,
  },
});
