import type { ReactNode } from "react";
import { View } from "react-native";

import { playSelectionHaptic } from "@/libs/haptics";
import { createStyleHook } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from "@/libs/theme/tokens";

import { Text } from "./text";
import { Touchable } from "./touchable";

type SegmentedControlProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.sm, bottom: SPACING.sm }}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => {
              playSelectionHaptic();
              onValueChange(option.value);
            }}
          >
            <Text
              variant="label"
              color={isSelected ? "text" : "onFill"}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALES.large}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    padding: SPACING.xs,
    borderRadius: RADII.large,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.large,
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    boxShadow: SHADOWS.control,
  },
}));
