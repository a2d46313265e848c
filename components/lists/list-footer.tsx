import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { SPACING } from "@/libs/theme/tokens";

import { CompareButton } from "./compare-button";

export function ListFooter({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("lists");
  const isNarrow = useIsLayoutNarrow();
  const itemCount = list.items.length;
  const checkedCount = list.items.filter(({ checked }) => checked).length;

  return (
    <View style={isNarrow ? styles.stacked : styles.inline}>
      <View style={isNarrow && styles.inline}>
        <Text variant="caption" color="secondaryText">
          {checkedCount === 0
            ? t("itemCount", { count: itemCount })
            : t("detail.checkedCount", { checkedCount, itemCount })}
        </Text>
      </View>
      <View style={!isNarrow && styles.action}>
        <CompareButton listId={list.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  stacked: { gap: SPACING.xs },
  action: { flex: 1 },
});
