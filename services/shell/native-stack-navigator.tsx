import { type NativeStackNavigationOptions, Stack } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { ElevationContext } from "@/libs/theme/theme";
import { RADII } from "@/libs/theme/tokens";

import type { Presentation, StackNavigatorProps } from "./types";

function getNativeOptions(
  presentation: Presentation,
): NativeStackNavigationOptions {
  if (presentation.type !== "sheet") return { presentation: presentation.type };
  return {
    presentation: "formSheet",
    sheetGrabberVisible: true,
    sheetAllowedDetents: [presentation.heightRatio],
    sheetCornerRadius: Platform.select({ android: RADII.large }),
  };
}

export function NativeStackNavigator({
  getPresentation,
}: StackNavigatorProps): ReactNode {
  return (
    <Stack
      screenLayout={({ route, children }) => (
        <ElevationContext value={getPresentation(route.name).type === "sheet"}>
          {children}
        </ElevationContext>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...getNativeOptions(getPresentation(route.name)),
      })}
    />
  );
}
