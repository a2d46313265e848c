import { Stack, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGoBack } from "@/hooks/ui/use-go-back";
import { createStyleHook, ElevationContext } from "@/libs/theme/theme";
import { RADII, SIZES, SPACING } from "@/libs/theme/tokens";
import type { Presentation, StackNavigatorProps } from "@/services/shell/types";

function SheetFrame({
  heightRatio,
  children,
}: {
  heightRatio: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View style={[styles.backdrop, { paddingTop: insets.top + SPACING.sm }]}>
      <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={goBack} />
      <View style={[styles.sheet, { height: `${heightRatio * 100}%` }]}>
        <ElevationContext value>{children}</ElevationContext>
        <View style={styles.grabber} />
      </View>
    </View>
  );
}

function ScreenLayout({
  presentation,
  children,
}: {
  presentation: Presentation;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  // As on a phone, the screen under a sheet is visible, but hidden from screen readers.
  const isCovered = !useIsFocused();
  return (
    <View aria-hidden={isCovered} style={styles.screen}>
      {presentation.type === "sheet" ? (
        <SheetFrame heightRatio={presentation.heightRatio}>
          {children}
        </SheetFrame>
      ) : (
        children
      )}
    </View>
  );
}

/** Draws form sheets in a browser, where the native stack shows them as full pages. */
export function SheetStackNavigator({
  getPresentation,
}: StackNavigatorProps): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        presentation:
          getPresentation(route.name).type === "sheet"
            ? "transparentModal"
            : "card",
      })}
      screenLayout={({ route, children }) => (
        <ScreenLayout presentation={getPresentation(route.name)}>
          {children}
        </ScreenLayout>
      )}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1 },
  backdrop: {
    flex: 1,
    justifyContent: "flex-end",
    backgroundColor: "#00000059",
  },
  sheet: {
    overflow: "hidden",
    borderTopLeftRadius: RADII.large,
    borderTopRightRadius: RADII.large,
  },
  grabber: {
    position: "absolute",
    top: SPACING.sm,
    alignSelf: "center",
    width: SIZES.chip,
    height: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.outline,
  },
}));
