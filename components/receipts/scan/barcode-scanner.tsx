import { isValidGtin, parseGlobalGtin } from "@notinha/domain/fiscal/gtin";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { playSuccessHaptic } from "@/libs/haptics";
import { CAMERA_SIZES, SPACING } from "@/libs/theme/tokens";
import { useServices } from "@/services/services-context";

import { CameraGate } from "./camera-gate";
import { CameraHint, FrameGuide, TorchButton } from "./viewfinder-parts";
import { DarkModal } from "../../ui/dark-modal";
import { ControlBar } from "../../ui/dark-surface";
import { IconButton } from "../../ui/icon-button";

type ScannerCallbacks = {
  onBarcodeScanned: (barcode: string) => void;
  /** Also called after a scan. */
  onClose: () => void;
};

function ScannerContent({
  onBarcodeScanned,
  onClose,
}: ScannerCallbacks): ReactNode {
  const { t } = useTranslation(["scan", "common"]);
  const { BarcodeView } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasScanned = useRef(false);
  const closeButton = (
    <IconButton icon="close" label={t("common:close")} onPress={onClose} />
  );

  function acceptBarcode(code: string): void {
    // The camera reports a code on every frame, and sometimes misreads one.
    if (hasScanned.current || !isValidGtin(code)) return;
    hasScanned.current = true;
    playSuccessHaptic();
    onClose();
    onBarcodeScanned(parseGlobalGtin(code) ?? code);
  }

  return (
    <CameraGate subject="barcode" barContent={closeButton}>
      {(onCameraError) => (
        <>
          <BarcodeView
            isTorchOn={isTorchOn}
            onError={onCameraError}
            onBarcodeScanned={acceptBarcode}
          />
          <ControlBar>
            {closeButton}
            <TorchButton isOn={isTorchOn} onToggle={setIsTorchOn} />
          </ControlBar>
          <View style={styles.center}>
            <FrameGuide style={styles.frame} />
            <CameraHint text={t("barcodeHint")} />
          </View>
        </>
      )}
    </CameraGate>
  );
}

/** A full-screen scanner for a product's barcode. Keep it mounted, and toggle `isVisible`. */
export function BarcodeScanner({
  isVisible,
  ...callbacks
}: ScannerCallbacks & { isVisible: boolean }): ReactNode {
  return (
    <DarkModal isVisible={isVisible} onClose={callbacks.onClose}>
      <ScannerContent {...callbacks} />
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  center: {
    flex: 1,
    justifyContent: "center",
    gap: SPACING.xl,
    pointerEvents: "none",
  },
  frame: { width: "76%", height: CAMERA_SIZES.barcodeFrame },
});
