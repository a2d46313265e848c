import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { useTheme } from "@/libs/theme/theme";
import { SHADOWS } from "@/libs/theme/tokens";

/** The background of a floating control: Liquid Glass where the system has it, and a raised surface elsewhere. */
export function Glass({ style, ...props }: ViewProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  if (isLiquidGlassAvailable())
    return <GlassView colorScheme={colorScheme} style={style} {...props} />;
  return (
    <View
      style={[
        { backgroundColor: colors.glass, boxShadow: SHADOWS.floating },
        style,
      ]}
      {...props}
    />
  );
}
