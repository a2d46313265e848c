import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import type { ColorName } from "@/libs/theme/palette";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import { RADII, SIZES } from "@/libs/theme/tokens";

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  progress,
  label,
  color = "primary",
  style,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    height: SIZES.progressBar,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
    overflow: "hidden",
  },
  bar: { height: "100%", borderRadius: RADII.full },
}));
