import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useListProgress } from "@/hooks/lists/use-list-progress";
import { SPACING } from "@/libs/theme/tokens";

import { ProgressBar } from "../ui/progress-bar";
import { Row } from "../ui/row";
import { ListIcon } from "./list-icon";
import { ListMenu } from "./list-menu";
import { MemberAvatars } from "./member-avatars";

export function ListRow({ list }: { list: ShoppingList }): ReactNode {
  const router = useRouter();
  const { ratio, label } = useListProgress(list);
  return (
    <Row
      title={list.name}
      subtitle={label}
      leading={<ListIcon list={list} />}
      trailingControl={
        <View style={styles.menu}>
          <ListMenu list={list} variant="plain" />
        </View>
      }
      onPress={() => router.push(`/list/${list.id}`)}
    >
      {(list.items.length > 0 || list.members.length > 1) && (
        <View style={styles.details}>
          {list.members.length > 1 && (
            <MemberAvatars members={list.members} backdrop="surface" />
          )}
          <ProgressBar progress={ratio} label={label} style={styles.progress} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  menu: { marginRight: -SPACING.sm },
  details: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SPACING.md,
  },
  progress: { flex: 1 },
});
