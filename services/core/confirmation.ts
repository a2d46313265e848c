import { Alert, type AlertButton } from "react-native";

import type { Confirmation } from "./types";

/** Resolves with the pressed button, or with null when Android's dialog is dismissed without one. */
function showAlert(
  { title, message }: Confirmation,
  buttons: AlertButton[],
): Promise<AlertButton | null> {
  return new Promise((resolve) => {
    const pressableButtons = buttons.map((button) => ({
      ...button,
      onPress: () => resolve(button),
    }));
    Alert.alert(title, message, pressableButtons, {
      cancelable: true,
      onDismiss: () => resolve(null),
    });
  });
}

export async function requestDeviceConfirmation(
  confirmation: Confirmation,
): Promise<boolean> {
  const confirmButton: AlertButton = {
    text: confirmation.confirmLabel,
    style: confirmation.isDestructive ? "destructive" : "default",
  };
  const pressedButton = await showAlert(confirmation, [
    { text: confirmation.cancelLabel, style: "cancel" },
    confirmButton,
  ]);
  return pressedButton === confirmButton;
}
