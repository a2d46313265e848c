import type { ReactNode } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DarkSurface } from "./dark-surface";

type DarkModalProps = {
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A `DarkSurface` over the whole app. `children` are mounted only while it is open. */
export function DarkModal({
  isVisible,
  onClose,
  children,
}: DarkModalProps): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, with its own gestures and insets. */}
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <DarkSurface>{children}</DarkSurface>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
