import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from "@/libs/theme/tokens";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { SegmentedControlProps } from "@/services/controls/types";

export function DrawnSegmentedControl({
  labels,
  selectedIndex,
  onSelect,
}: SegmentedControlProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {labels.map((label, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.sm, bottom: SPACING.sm }}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onSelect(index)}
          >
            <Text
              variant="label"
              color={isSelected ? "text" : "onFill"}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALES.large}
            >
              {label}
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
