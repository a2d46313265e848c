import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { Glass } from "@/components/ui/glass";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import {
  ColorSchemeContext,
  createStyleHook,
  useTheme,
} from "@/libs/theme/theme";
import { RADII, SPACING } from "@/libs/theme/tokens";
import type { TabName, TabNavigatorProps } from "@/services/shell/types";

const BAR_HEIGHT = 64;
const BAR_MARGIN = SPACING.lg;

const TAB_ICONS: Record<TabName, IconName> = {
  index: "map",
  search: "magnify",
  scan: "line-scan",
  lists: "format-list-checks",
  me: "account-circle",
};

function PillTabBar({
  tabs,
  state,
  navigation,
}: TabNavigatorProps & BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Glass role="tablist" style={styles.bar}>
      {tabs.map(({ name, label }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? "primary" : "text";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={TAB_ICONS[name]} color={color} />
            <Text
              variant="footnote"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Glass>
  );
}

/** Draws the iOS tab bar in a browser, where the native tabs are a row of text at the top. */
export function PillTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { colorScheme } = useTheme();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext
          value={{ ...insets, bottom: BAR_HEIGHT + BAR_MARGIN }}
        >
          {children}
        </SafeAreaInsetsContext>
      )}
      tabBar={(props) => (
        // Like the system's glass, the bar turns dark over the camera.
        <ColorSchemeContext
          value={
            props.state.routes[props.state.index]?.name === "scan"
              ? "dark"
              : colorScheme
          }
        >
          <PillTabBar tabs={tabs} {...props} />
        </ColorSchemeContext>
      )}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    position: "absolute",
    left: SPACING.gutter,
    right: SPACING.gutter,
    bottom: BAR_MARGIN,
    height: BAR_HEIGHT,
    flexDirection: "row",
    padding: SPACING.xs,
    borderRadius: RADII.full,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    borderRadius: RADII.full,
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
  label: { fontWeight: "600" },
}));
