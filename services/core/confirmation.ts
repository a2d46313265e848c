import { Alert } from "react-native";

import type { Confirmation } from "./types";

export function requestDeviceConfirmation(
  confirmation: Confirmation,
): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } =
    confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
