import type { Controls } from "@/services/controls/types";

import { DrawnActionMenu } from "./drawn-action-menu";
import { DrawnLargeTitle, DrawnNavigationBar } from "./drawn-navigation-bar";
import { DrawnSegmentedControl } from "./drawn-segmented-control";
import { DrawnSwitch } from "./drawn-switch";

export const drawnControls: Controls = {
  Switch: DrawnSwitch,
  SegmentedControl: DrawnSegmentedControl,
  ActionMenu: DrawnActionMenu,
  NavigationBar: DrawnNavigationBar,
  LargeTitle: DrawnLargeTitle,
};
