import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/libs/theme/theme";
import {
  ICON_SIZES,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
} from "@/libs/theme/tokens";

import { Text } from "./text";

export function CountBadge({
  count,
  hasMore = false,
}: {
  count: number;
  hasMore?: boolean;
}): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Text
        variant="badge"
        color="onHighlight"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
      >
        {hasMore ? `${count}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    minWidth: ICON_SIZES.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.highlight,
  },
}));
