import { normalizeText } from "@notinha/domain/text";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getPersonInitials, getStoreInitials } from "@/libs/format/initials";
import {
  type AccentName,
  getAccent,
  selectAvatarAccent,
} from "@/libs/theme/accents";
import { useTheme } from "@/libs/theme/theme";
import {
  RADII,
  type TextVariant,
  TILE_SIZES,
  type TileSize,
} from "@/libs/theme/tokens";

import { Icon } from "./icon";
import { Text } from "./text";

const TEXT_VARIANTS: Record<TileSize, TextVariant> = {
  sm: "badge",
  md: "label",
  lg: "heading",
  xl: "heading",
};

function Avatar({
  initials,
  accent,
  size,
}: {
  initials: string;
  accent: AccentName;
  size: TileSize;
}): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: TILE_SIZES[size],
        height: TILE_SIZES[size],
        borderRadius: RADII.full,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: getAccent(accent, colorScheme).solid,
      }}
    >
      {initials ? (
        <Text
          variant={TEXT_VARIANTS[size]}
          color="onAccent"
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon
          name="account"
          size={size === "sm" ? "sm" : "lg"}
          color="onAccent"
        />
      )}
    </View>
  );
}

type AvatarProps = { name: string; size?: TileSize };

/** Branches of a chain share a name, and so a colour. `isMuted` marks a stale price. */
export function StoreAvatar({
  name,
  size = "md",
  isMuted = false,
}: AvatarProps & { isMuted?: boolean }): ReactNode {
  return (
    <Avatar
      initials={getStoreInitials(name)}
      accent={isMuted ? "gray" : selectAvatarAccent(normalizeText(name))}
      size={size}
    />
  );
}

export function PersonAvatar({ name, size = "md" }: AvatarProps): ReactNode {
  return (
    <Avatar
      initials={getPersonInitials(name)}
      accent={selectAvatarAccent(name)}
      size={size}
    />
  );
}
