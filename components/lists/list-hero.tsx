import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LargeTitle } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useListProgress } from "@/hooks/lists/use-list-progress";
import { SIZES, SPACING } from "@/libs/theme/tokens";

import { MemberAvatars } from "./member-avatars";

export function ListHero({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const { label } = useListProgress(list);
  return (
    <View style={styles.hero}>
      <LargeTitle>{list.name}</LargeTitle>
      <Touchable
        accessibilityHint={t("members.title")}
        style={styles.members}
        onPress={() => router.push(`/list-members?listId=${list.id}`)}
      >
        <MemberAvatars members={list.members} backdrop="background" />
        <Text variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: -SPACING.xs },
  members: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  label: { flex: 1 },
});
