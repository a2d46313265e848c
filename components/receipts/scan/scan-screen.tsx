import { useIsFocused, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRequestPushPermission } from "@/hooks/notifications/use-push-registration";
import { usePendingReceipts } from "@/hooks/receipts/use-receipt-list";
import { useScanSession } from "@/hooks/receipts/use-scan-session";

import { CameraGate } from "./camera-gate";
import { ReceiptViewfinder } from "./receipt-viewfinder";
import { SectionStrip } from "./section-strip";
import { Chip } from "../../ui/chip";
import { CountBadge } from "../../ui/count-badge";
import { DarkSurface } from "../../ui/dark-surface";

function MyReceiptsChip({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation("scan");
  const { scans, data: receipts = [], hasNextPage } = usePendingReceipts();
  const pendingCount = scans.length + receipts.length;
  const hasPending = pendingCount > 0;
  return (
    <Chip
      variant="glass"
      icon="receipt-text-outline"
      label={t("myReceipts")}
      accessibilityLabel={
        hasPending ? t("myReceiptsPending", { pendingCount }) : undefined
      }
      trailing={
        hasPending && <CountBadge count={pendingCount} hasMore={hasNextPage} />
      }
      onPress={onPress}
    />
  );
}

export function ScanScreen(): ReactNode {
  const { t } = useTranslation("scan");
  const router = useRouter();
  const isFocused = useIsFocused();
  const openPendingReceipts = (): void => router.push("/receipts?tab=pending");
  const requestPushPermission = useRequestPushPermission();
  const session = useScanSession(() => {
    openPendingReceipts();
    requestPushPermission();
  });
  const myReceiptsChip = <MyReceiptsChip onPress={openPendingReceipts} />;

  return (
    <DarkSurface>
      <CameraGate
        subject="receipt"
        barContent={myReceiptsChip}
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
              barContent={myReceiptsChip}
              onCameraError={onCameraError}
            />
          )
        }
      </CameraGate>
    </DarkSurface>
  );
}
