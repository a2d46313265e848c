import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRequestPushPermission } from "@/hooks/notifications/use-push-registration";
import { usePendingReceipts } from "@/hooks/receipts/use-receipt-list";
import { useScanSession } from "@/hooks/receipts/use-scan-session";

import { ReceiptCamera } from "./receipt-camera";
import { Chip } from "../../ui/chip";
import { CountBadge } from "../../ui/count-badge";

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
  const router = useRouter();
  const openPendingReceipts = (): void => router.push("/receipts?tab=pending");
  const requestPushPermission = useRequestPushPermission();
  const session = useScanSession(() => {
    openPendingReceipts();
    requestPushPermission();
  });
  return (
    <ReceiptCamera
      session={session}
      barContent={<MyReceiptsChip onPress={openPendingReceipts} />}
    />
  );
}
