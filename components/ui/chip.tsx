import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { playSelectionHaptic } from "@/libs/haptics";
import { useTheme } from "@/libs/theme/theme";
import { SIZES, SPACING } from "@/libs/theme/tokens";

import { Glass } from "./glass";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A picture in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected?: boolean;
  /** Has the colours of a selected chip without its accessibility state. */
  isSuggested?: boolean;
  /** `fill` sits on a card, `surface` on the background, and `glass` over a map or the camera. */
  variant?: "fill" | "surface" | "glass";
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  leading,
  trailing,
  isSelected,
  isSuggested,
  variant = "fill",
  accessibilityLabel,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const isTinted = isSelected || isSuggested;
  const color = isTinted ? "primary" : "text";
  const isGlass = variant === "glass" && !isTinted;
  const Background = isGlass ? Glass : View;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      style={styles.touchTarget}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <Background
        style={[
          styles.chip,
          !isGlass && {
            backgroundColor: colors[isTinted ? "primaryContainer" : variant],
          },
        ]}
      >
        {leading}
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {trailing}
      </Background>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** One line of chips that scrolls from one edge of the screen to the other. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  touchTarget: {
    minHeight: SIZES.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: SIZES.chip,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: SIZES.chip / 2,
  },
  label: { flexShrink: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    pointerEvents: "box-none",
  },
});
