import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { type AccentName, getAccent } from "@/libs/theme/accents";
import { useTheme } from "@/libs/theme/theme";
import { TILE_SIZES, type TileSize } from "@/libs/theme/tokens";

import type { IconName } from "./icon";

const GLYPH_RATIO = 0.58;
const RADIUS_RATIO = 0.27;

export function getTileShape(
  size: TileSize,
): Pick<ViewStyle, "width" | "height" | "borderRadius"> {
  const side = TILE_SIZES[size];
  return { width: side, height: side, borderRadius: side * RADIUS_RATIO };
}

type IconTileProps = {
  icon: IconName;
  accent: AccentName;
  size?: TileSize;
  variant?: "tinted" | "solid";
};

export function IconTile({
  icon,
  accent,
  size = "md",
  variant = "tinted",
}: IconTileProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { solid, glyph, tint } = getAccent(accent, colorScheme);
  const isSolid = variant === "solid";
  return (
    <View
      aria-hidden
      style={[
        getTileShape(size),
        {
          alignItems: "center",
          justifyContent: "center",
          backgroundColor: isSolid ? solid : tint,
        },
      ]}
    >
      <MaterialCommunityIcons
        name={icon}
        size={Math.round(TILE_SIZES[size] * GLYPH_RATIO)}
        color={isSolid ? colors.onAccent : glyph}
      />
    </View>
  );
}
