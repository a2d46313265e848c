import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PALETTES } from "@/libs/theme/palette";
import { ColorSchemeContext } from "@/libs/theme/theme";
import { SPACING } from "@/libs/theme/tokens";

import { LightStatusBar } from "./light-status-bar";

/** The full-screen frame of a camera or a photo, dark in both schemes. An absolute child also fills the insets. */
export function DarkSurface({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top, SPACING.md) + SPACING.xs,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  return (
    <ColorSchemeContext value="dark">
      <LightStatusBar />
      <View style={[styles.surface, padding]}>{children}</View>
    </ColorSchemeContext>
  );
}

/** Controls at both ends of a `DarkSurface`'s top edge. */
export function ControlBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    gap: SPACING.md,
    backgroundColor: PALETTES.dark.background,
  },
  bar: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
});
