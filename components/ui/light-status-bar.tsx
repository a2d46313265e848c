import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

/** For a screen that is dark in both schemes. It applies only while that screen is focused. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}
