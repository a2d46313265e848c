import type { ComponentType, ReactNode } from "react";

export type SwitchProps = {
  /** For screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export type SegmentedControlProps = {
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

export type MenuAction = {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
};

export type ActionMenuProps = {
  isVisible: boolean;
  title?: string;
  actions: MenuAction[];
  onClose: () => void;
};

export type NavigationBarProps = {
  title?: string;
  actions?: ReactNode;
  /** The screen's first scroll view starts with `LargeTitle`. */
  hasLargeTitle: boolean;
  isScrolled: boolean;
};

/** The platform's own controls. A browser has none of them, so the preview draws its own. */
export type Controls = {
  Switch: ComponentType<SwitchProps>;
  SegmentedControl: ComponentType<SegmentedControlProps>;
  ActionMenu: ComponentType<ActionMenuProps>;
  /** The back button, title and actions of a pushed screen. */
  NavigationBar: ComponentType<NavigationBarProps>;
  /** Whatever part of a large title the bar does not draw itself. */
  LargeTitle: ComponentType<{ title: string }>;
};
