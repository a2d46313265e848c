import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { createStyleHook, ElevationContext } from "@/libs/theme/theme";
import { RADII, SPACING } from "@/libs/theme/tokens";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { SectionHeader } from "@/components/ui/section";
import type { ActionMenuProps } from "@/services/controls/types";

export function DrawnActionMenu({
  isVisible,
  title,
  actions,
  onClose,
}: ActionMenuProps): ReactNode {
  return (
    <Modal
      transparent
      visible={isVisible}
      animationType="fade"
      onRequestClose={onClose}
    >
      <ElevationContext value>
        <MenuPanel title={title} actions={actions} onClose={onClose} />
      </ElevationContext>
    </Modal>
  );
}

function MenuPanel({
  title,
  actions,
  onClose,
}: Omit<ActionMenuProps, "isVisible">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <Pressable
        aria-hidden
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        {title !== undefined && <SectionHeader title={title} />}
        <RowGroup>
          {actions.map(({ label, isDestructive, onPress }) => (
            <Row
              key={label}
              isCompact
              title={label}
              titleColor={isDestructive ? "error" : "text"}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </RowGroup>
        <Button variant="surface" label={t("cancel")} onPress={onClose} />
      </ScrollView>
    </View>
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
  content: {
    gap: SPACING.md,
    padding: SPACING.gutter,
    paddingBottom: SPACING.xxl,
  },
}));
