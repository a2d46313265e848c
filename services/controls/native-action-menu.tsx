import { BottomSheet, ListItem, Text } from "@expo/ui";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheetIOS } from "react-native";

import { useTheme } from "@/libs/theme/theme";

import type { ActionMenuProps } from "./types";

export function IosActionMenu({
  isVisible,
  title,
  actions,
  onClose,
}: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const showSheet = useEffectEvent(() =>
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(({ label }) => label), t("cancel")],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap(({ isDestructive }, index) =>
          isDestructive ? index : [],
        ),
        userInterfaceStyle: colorScheme,
      },
      (index) => {
        onClose();
        actions[index]?.onPress();
      },
    ),
  );
  useEffect(() => {
    if (isVisible) showSheet();
  }, [isVisible]);
  return null;
}

export function AndroidActionMenu({
  isVisible,
  title,
  actions,
  onClose,
}: ActionMenuProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheet
      isPresented={isVisible}
      containerColor={colors.surface}
      onDismiss={onClose}
    >
      {title !== undefined && (
        <Text textStyle={{ color: colors.secondaryText }}>{title}</Text>
      )}
      {actions.map(({ label, isDestructive, onPress }) => (
        <ListItem
          key={label}
          colors={{
            containerColor: colors.surface,
            contentColor: isDestructive ? colors.error : colors.text,
          }}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          {label}
        </ListItem>
      ))}
    </BottomSheet>
  );
}
