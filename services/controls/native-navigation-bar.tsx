import { type NativeStackNavigationOptions, useNavigation } from "expo-router";
import { type ReactNode, useLayoutEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useTheme } from "@/libs/theme/theme";
import { SPACING } from "@/libs/theme/tokens";

import type { NavigationBarProps } from "./types";

const HAS_GLASS_BAR =
  Platform.OS === "ios" && parseInt(Platform.Version, 10) >= 26;

/** Shows the native stack's header for as long as it is mounted: the same route can go on to a camera, which has none. */
export function NativeNavigationBar({
  title = "",
  actions,
  hasLargeTitle,
}: NavigationBarProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerLargeTitleEnabled: hasLargeTitle,
      headerBackButtonDisplayMode: "minimal",
      headerShadowVisible: false,
      headerTintColor: colors.text,
      // In a glass bar, a background colour would cover the large title.
      headerStyle: {
        backgroundColor:
          hasLargeTitle && HAS_GLASS_BAR ? undefined : colors.background,
      },
      headerRight: actions
        ? () => <View style={styles.actions}>{actions}</View>
        : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, actions, hasLargeTitle, colors]);
  useLayoutEffect(() => {
    navigation.setOptions({ headerShown: true });
    return () => navigation.setOptions({ headerShown: false });
  }, [navigation]);
  return null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
