import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ComponentProps, ReactNode } from "react";
import { Platform } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { useTheme } from "@/libs/theme/theme";

import type { TabName, TabNavigatorProps } from "./types";

const TAB_ICONS: Record<
  TabName,
  ComponentProps<typeof NativeTabs.Trigger.Icon>
> = {
  index: { sf: { default: "map", selected: "map.fill" }, md: "map" },
  search: { sf: "magnifyingglass", md: "search" },
  scan: { sf: "doc.viewfinder", md: "document_scanner" },
  lists: { sf: "checklist", md: "checklist" },
  me: {
    sf: { default: "person.crop.circle", selected: "person.crop.circle.fill" },
    md: "account_circle",
  },
};

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Android lays a tab out above the bar. iOS lays it out underneath, and gives it insets of its own.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NativeTabs
        tintColor={colors.primary}
        indicatorColor={colors.primaryContainer}
        backgroundColor={Platform.select({ android: colors.surface })}
        labelVisibilityMode="labeled"
        disableTransparentOnScrollEdge
      >
        {tabs.map(({ name, label }) => (
          <NativeTabs.Trigger
            key={name}
            name={name}
            disableAutomaticContentInsets={Platform.OS === "ios"}
          >
            <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon {...TAB_ICONS[name]} />
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
