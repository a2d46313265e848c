import { Host, Slider as NativeSlider } from "@expo/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { playSelectionHaptic } from "@/libs/haptics";
import { useTheme } from "@/libs/theme/theme";
import { SIZES } from "@/libs/theme/tokens";

type SliderProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onValueChange: (value: number) => void;
};

export function Slider({
  label,
  onValueChange,
  ...range
}: SliderProps): ReactNode {
  const { colors, colorScheme } = useTheme();

  function changeValue(position: number): void {
    const value = Math.round(position / range.step) * range.step;
    if (value === range.value) return;
    playSelectionHaptic();
    onValueChange(value);
  }

  return (
    <View role="group" aria-label={label}>
      <Host
        colorScheme={colorScheme}
        seedColor={colors.primary}
        ignoreSafeArea="all"
        style={styles.host}
      >
        <NativeSlider {...range} onValueChange={changeValue} />
      </Host>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { height: SIZES.touchTarget, justifyContent: "center" },
});
