import { SegmentedControl } from "@expo/ui/community/segmented-control";
import type { ReactNode } from "react";

import { useTheme } from "@/libs/theme/theme";

import type { SegmentedControlProps } from "./types";

export function NativeSegmentedControl({
  labels,
  selectedIndex,
  onSelect,
}: SegmentedControlProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <SegmentedControl
      values={labels}
      selectedIndex={selectedIndex}
      appearance={colorScheme}
      tintColor={colors.primaryContainer}
      onChange={({ nativeEvent }) => onSelect(nativeEvent.selectedSegmentIndex)}
    />
  );
}
