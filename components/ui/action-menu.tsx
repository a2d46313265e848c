import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { createStyleHook, ElevationContext } from "@/libs/theme/theme";
import { RADII, SPACING } from "@/libs/theme/tokens";

import { Button } from "./button";
import { RowGroup } from "./card";
import { Icon, type IconName } from "./icon";
import { Row } from "./row";
import { SectionHeader } from "./section";

export type MenuAction = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

type ActionMenuProps = {
  isVisible: boolean;
  title?: string;
  actions: MenuAction[];
  onClose: () => void;
};

function MenuPanel({
  title,
  actions,
  onSelect,
  onClose,
}: Omit<ActionMenuProps, "isVisible"> & {
  onSelect: (action: MenuAction) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.backdrop} onAccessibilityEscape={onClose}>
      <Pressable
        aria-hidden
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}
      >
        {title !== undefined && <SectionHeader title={title} />}
        <RowGroup>
          {actions.map((action) => {
            const color = action.isDestructive ? "error" : "text";
            return (
              <Row
                key={action.label}
                isCompact
                title={action.label}
                titleColor={color}
                leading={<Icon name={action.icon} color={color} />}
                onPress={() => onSelect(action)}
              />
            );
          })}
        </RowGroup>
        <Button variant="surface" label={t("cancel")} onPress={onClose} />
      </ScrollView>
    </View>
  );
}

/** A short list of actions at the bottom of the screen. Keep it mounted, and toggle `isVisible`. */
export function ActionMenu({
  isVisible,
  title,
  actions,
  onClose,
}: ActionMenuProps): ReactNode {
  const deferredAction = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction): void {
    onClose();
    // iOS cannot present a sheet or an alert while a modal is closing.
    if (Platform.OS === "ios") deferredAction.current = action;
    else action.onPress();
  }

  function runDeferredAction(): void {
    deferredAction.current?.onPress();
    deferredAction.current = null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={runDeferredAction}
    >
      {/* A modal is a separate native window, so the insets of the tab beneath do not apply. */}
      <SafeAreaProvider>
        <ElevationContext value>
          <MenuPanel
            title={title}
            actions={actions}
            onSelect={selectAction}
            onClose={onClose}
          />
        </ElevationContext>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: "flex-end",
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexGrow: 0,
    maxHeight: "85%",
    borderTopLeftRadius: RADII.large,
    borderTopRightRadius: RADII.large,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, padding: SPACING.gutter },
}));
