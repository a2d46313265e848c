import { MAX_RECEIPT_IMAGE_COUNT } from "@notinha/domain/receipts/receipt";
import { isReceiptQrCode } from "@notinha/domain/receipts/scan/receipt-qr-code";
import { milliseconds } from "date-fns";
import { debounce } from "es-toolkit";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ScanSession } from "@/hooks/receipts/use-scan-session";
import { SPACING } from "@/libs/theme/tokens";
import type { ReceiptCameraHandle } from "@/services/receipts/types";
import { useServices } from "@/services/services-context";

import { CaptureControls } from "./capture-controls";
import { SectionStrip } from "./section-strip";
import { CameraHint, FrameGuide, TorchButton } from "./viewfinder-parts";
import { ControlBar } from "../../ui/dark-surface";

/** The camera reports a code while it is in view, and nothing when it leaves. */
const QR_CODE_TIMEOUT_MS = milliseconds({ seconds: 2 });

function useQrCodeVisibility(): [boolean, (payload: string) => void] {
  const [isVisible, setIsVisible] = useState(false);
  const scheduleReset = useMemo(
    () => debounce(() => setIsVisible(false), QR_CODE_TIMEOUT_MS),
    [],
  );
  useEffect(() => scheduleReset.cancel, [scheduleReset]);

  function reportQrCode(payload: string): void {
    if (!isReceiptQrCode(payload)) return;
    setIsVisible(true);
    scheduleReset();
  }
  return [isVisible, reportQrCode];
}

function selectHint(
  { isBusy, isFull, isExtension, draftFilePaths }: ScanSession,
  isQrCodeVisible: boolean,
) {
  if (isBusy) return "checking";
  if (isFull) return "longFull";
  if (isExtension) return "extension";
  if (draftFilePaths)
    return draftFilePaths.length === 0 ? "longFirst" : "longNext";
  return isQrCodeVisible ? "qrCodeFound" : "frame";
}

type ReceiptViewfinderProps = {
  session: ScanSession;
  barContent: ReactNode;
  onCameraError: () => void;
};

export function ReceiptViewfinder({
  session,
  barContent,
  onCameraError,
}: ReceiptViewfinderProps): ReactNode {
  const { t } = useTranslation("scan");
  const { ReceiptView } = useServices().camera;
  const cameraRef = useRef<ReceiptCameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isQrCodeVisible, reportQrCode] = useQrCodeVisibility();
  const hint = selectHint(session, isQrCodeVisible);

  return (
    <>
      <ReceiptView
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsCameraReady(true)}
        onError={onCameraError}
        onQrCodeScanned={reportQrCode}
      />
      <ControlBar>
        {barContent}
        <TorchButton isOn={isTorchOn} onToggle={setIsTorchOn} />
      </ControlBar>
      <FrameGuide style={styles.frame} />
      <CameraHint
        text={t(`hints.${hint}`, { maxCount: MAX_RECEIPT_IMAGE_COUNT })}
        isPositive={hint === "qrCodeFound"}
      />
      <SectionStrip session={session} />
      <CaptureControls
        session={session}
        isCameraReady={isCameraReady}
        onShutterPress={() =>
          cameraRef.current && session.takePhoto(cameraRef.current)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: "72%", marginTop: SPACING.md },
});
