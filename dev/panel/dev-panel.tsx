import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from "react-native";

import { devStore } from "../dev-store";
import { PANEL_BUTTON_ID } from "../preview/test-hooks";
import { AppStoreSection } from "./app-store-section";
import { ClockSection } from "./clock-section";
import { ComposerSection } from "./composer-section";
import { PANEL_COLORS, PanelButton } from "./controls";
import { DeviceSection } from "./device-section";
import { MailSection } from "./mail-section";
import { closePanel, isPanelOpenAtom } from "./panel-state";
import { ProviderSection } from "./provider-section";
import { PushSection } from "./push-section";
import { ScenarioSection } from "./scenario-section";
import { ShareSheetSection } from "./share-sheet-section";
import { SignInSection } from "./sign-in-section";

// The panel must work while the app is switched offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always" },
    mutations: { networkMode: "always" },
  },
});

export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useAtom(isPanelOpenAtom, { store: devStore });
  return (
    <QueryClientProvider client={queryClient}>
      <Pressable
        id={PANEL_BUTTON_ID}
        role="button"
        aria-label="Dev panel"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text style={styles.buttonLabel}>DEV</Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closePanel}>
        <View style={styles.panel}>
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              Dev panel
            </Text>
            <PanelButton label="Close panel" onPress={closePanel} />
          </View>
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <SignInSection />
            <MailSection />
            <DeviceSection />
            <ScenarioSection />
            <ComposerSection />
            <ShareSheetSection />
            <AppStoreSection />
            <PushSection />
            <ProviderSection />
            <ClockSection />
          </ScrollView>
        </View>
      </Modal>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 14,
    backgroundColor: PANEL_COLORS.control,
    // The preview's status bar is free, but a phone's takes no touches.
    ...Platform.select({
      web: { top: 11, left: "50%", transform: [{ translateX: "-50%" }] },
      default: { top: "40%", right: -6, opacity: 0.6 },
    }),
  },
  buttonLabel: { color: PANEL_COLORS.text, fontSize: 11, fontWeight: "700" },
  panel: { flex: 1, paddingTop: 56, backgroundColor: PANEL_COLORS.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 16,
    paddingBottom: 12,
  },
  title: { color: PANEL_COLORS.text, fontSize: 22, fontWeight: "700" },
  content: { gap: 12, paddingHorizontal: 12, paddingBottom: 48 },
});
