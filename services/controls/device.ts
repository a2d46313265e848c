import { Platform } from "react-native";

import { AndroidActionMenu, IosActionMenu } from "./native-action-menu";
import { NativeNavigationBar } from "./native-navigation-bar";
import { NativeSegmentedControl } from "./native-segmented-control";
import { NativeSwitch } from "./native-switch";
import type { Controls } from "./types";

export const nativeControls: Controls = {
  Switch: NativeSwitch,
  SegmentedControl: NativeSegmentedControl,
  ActionMenu: Platform.OS === "ios" ? IosActionMenu : AndroidActionMenu,
  NavigationBar: NativeNavigationBar,
  LargeTitle: () => null,
};
