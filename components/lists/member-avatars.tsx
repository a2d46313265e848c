import type { ListMember } from "@notinha/domain/lists/shopping-list";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PersonAvatar } from "@/components/ui/avatar";
import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SIZES, SPACING } from "@/libs/theme/tokens";

const MAX_AVATAR_COUNT = 3;

type MemberAvatarsProps = {
  members: ListMember[];
  /** The colour behind the avatars, which outlines each one. */
  backdrop: "background" | "surface";
};

export function MemberAvatars({
  members,
  backdrop,
}: MemberAvatarsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.avatars}>
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }) => (
        <View key={userId} style={[styles.avatar, styles[backdrop]]}>
          <PersonAvatar name={displayName} size="sm" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  avatars: { flexDirection: "row", paddingRight: SPACING.xs + SPACING.xxs },
  avatar: {
    marginRight: -SPACING.xs - SPACING.xxs,
    padding: SIZES.thickBorder,
    borderRadius: RADII.full,
  },
  background: { backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
}));
