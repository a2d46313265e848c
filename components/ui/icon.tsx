import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import type { ColorName } from "@/libs/theme/palette";
import { useTheme } from "@/libs/theme/theme";
import { ICON_SIZES, type IconSize } from "@/libs/theme/tokens";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: IconSize; color?: ColorName };

/** Hidden from screen readers: the control that contains it carries the label. */
export function Icon({
  name,
  size = "md",
  color = "text",
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={ICON_SIZES[size]}
      color={colors[color]}
    />
  );
}
