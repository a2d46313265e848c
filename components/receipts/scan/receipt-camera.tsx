import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScanSession } from "@/hooks/receipts/use-scan-session";

import { CameraGate } from "./camera-gate";
import { ReceiptViewfinder } from "./receipt-viewfinder";
import { SectionStrip } from "./section-strip";
import { DarkSurface } from "../../ui/dark-surface";

type ReceiptCameraProps = { session: ScanSession; barContent: ReactNode };

/** The viewfinder, or the gallery alone while the camera may not be used. */
export function ReceiptCamera({
  session,
  barContent,
}: ReceiptCameraProps): ReactNode {
  const { t } = useTranslation("scan");
  const isFocused = useIsFocused();
  return (
    <DarkSurface>
      <CameraGate
        subject="receipt"
        barContent={barContent}
        alternativeAction={{
          label: t("gallery"),
          icon: "image-outline",
          isLoading: session.isBusy,
          isDisabled: session.isFull,
          onPress: session.pickPhotos,
        }}
        footer={<SectionStrip session={session} />}
      >
        {(onCameraError) =>
          // A tab stays mounted, and a mounted camera keeps running.
          isFocused && (
            <ReceiptViewfinder
              session={session}
              barContent={barContent}
              onCameraError={onCameraError}
            />
          )
        }
      </CameraGate>
    </DarkSurface>
  );
}
