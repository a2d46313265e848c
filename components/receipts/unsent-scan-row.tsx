import { AppError } from "@notinha/domain/errors";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmRemoval } from "@/hooks/receipts/use-receipt-actions";
import type { ReceiptImageSource } from "@/hooks/receipts/use-receipt-image";
import {
  type ScanStatus,
  type UnsentScan,
  useDiscardScan,
  useRetryScan,
} from "@/hooks/receipts/use-scan-queue";
import { useErrorMessage } from "@/hooks/ui/use-error-message";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

import { PhotoViewer } from "./photo-viewer";
import { ReceiptThumbnail } from "./receipt-thumbnail";
import { ActionMenu, type MenuAction } from "../ui/action-menu";
import { Badge } from "../ui/badge";
import { Row } from "../ui/row";

const BADGES: Record<
  ScanStatus,
  Omit<ComponentProps<typeof Badge>, "label">
> = {
  waitingForConnection: { tone: "warning", icon: "cloud-off-outline" },
  retrying: { tone: "warning", icon: "refresh" },
  uploading: { tone: "neutral", icon: "cloud-upload-outline" },
  queued: { tone: "neutral", icon: "clock-outline" },
  rejected: { tone: "error", icon: "alert-circle" },
};

export function UnsentScanRow({ scan }: { scan: UnsentScan }): ReactNode {
  const { t } = useTranslation(["receipts", "common"]);
  const { formatTimestamp } = useFormat();
  const getErrorMessage = useErrorMessage();
  const confirmRemoval = useConfirmRemoval();
  const retryScan = useRetryScan();
  const discardScan = useDiscardScan();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isPhotoVisible, setIsPhotoVisible] = useState(false);
  const { status, rejectionCode, payload } = scan;
  const sources = payload.photos.map(({ filePath }): ReceiptImageSource => ({
    type: "queued",
    filePath,
  }));

  const details = joinDetails(
    formatTimestamp(payload.createdAt),
    sources.length > 1 && t("photoCount", { count: sources.length }),
    rejectionCode &&
      getErrorMessage(
        new AppError(rejectionCode, "The server rejected the scan"),
      ),
  );
  const retryAction: MenuAction = {
    label: t("common:retry"),
    onPress: () => retryScan(scan),
  };
  const actions: MenuAction[] = [
    ...(status === "rejected" ? [retryAction] : []),
    {
      label: t("photo.view"),
      onPress: () => setIsPhotoVisible(true),
    },
    {
      label: t("discard.action"),
      isDestructive: true,
      async onPress() {
        if (await confirmRemoval("discard")) discardScan(scan);
      },
    },
  ];

  return (
    <>
      <Row
        title={t("newReceipt")}
        subtitle={details}
        leading={<ReceiptThumbnail source={sources[0]} />}
        onPress={() => setIsMenuVisible(true)}
      >
        <Badge {...BADGES[status]} label={t(`status.${status}`)} />
      </Row>
      <ActionMenu
        isVisible={isMenuVisible}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
      <PhotoViewer
        isVisible={isPhotoVisible}
        sources={sources}
        onClose={() => setIsPhotoVisible(false)}
      />
    </>
  );
}
