import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { createStyleHook } from "@/libs/theme/theme";
import {
  DURATIONS_MS,
  OPACITIES,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from "@/libs/theme/tokens";

import { Touchable } from "@/components/ui/touchable";
import type { SwitchProps } from "@/services/controls/types";

const THUMB_TRAVEL = SIZES.switchWidth - SIZES.switchThumb - 2 * SPACING.xxs;

export function DrawnSwitch({
  label,
  value,
  onValueChange,
  isDisabled = false,
}: SwitchProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: DURATIONS_MS.fast,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
      onPress={() => onValueChange(!value)}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  disabled: { opacity: OPACITIES.disabled },
  track: {
    width: SIZES.switchWidth,
    padding: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.separator,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: SIZES.switchThumb,
    height: SIZES.switchThumb,
    borderRadius: RADII.full,
    backgroundColor: colors.onAccent,
    boxShadow: SHADOWS.control,
  },
}));
