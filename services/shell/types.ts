import type { Coordinates } from "@notinha/domain/geography/area";
import type { ComponentType } from "react";

import type { Controls } from "../controls/types";

export type TabName = "index" | "search" | "scan" | "lists" | "me";

export type TabNavigatorProps = { tabs: { name: TabName; label: string }[] };

/** `heightRatio` is the part of the screen that the sheet covers. */
export type Presentation =
  { type: "card" | "modal" } | { type: "sheet"; heightRatio: number };

export type StackNavigatorProps = {
  getPresentation: (routeName: string) => Presentation;
};

export type LocationPermission = "granted" | "denied" | "undetermined";

export type PositionOptions = {
  /** Lets Android offer to switch location on. */
  shouldPrompt: boolean;
  /** Requires a new position that is accurate enough for a store's pin. */
  isPrecise?: boolean;
};

export type LocationService = {
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system's prompt if it still can. */
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when the position cannot be found. */
  getPosition: (options: PositionOptions) => Promise<Coordinates>;
};

export type ShellServices = {
  /** Inside a tab, the bottom safe-area inset includes whatever the tab bar covers. */
  TabNavigator: ComponentType<TabNavigatorProps>;
  StackNavigator: ComponentType<StackNavigatorProps>;
  controls: Controls;
  location: LocationService;
  /** Sets the scheme of the platform's own views: tab bar, sheets, dialogs and keyboard. */
  setNativeAppearance: (appearance: "system" | "light" | "dark") => void;
  /** Opens the app's page in the system's settings. */
  openSettings: () => Promise<void>;
};
