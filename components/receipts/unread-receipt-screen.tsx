import { MAX_RECEIPT_LINE_COUNT } from "@notinha/domain/reading/receipt-reading";
import type { FailReason, Receipt } from "@notinha/domain/receipts/receipt";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAddPhotoAction } from "@/hooks/receipts/use-add-photo-action";
import { usePurchaseLabel } from "@/hooks/receipts/use-purchase-label";
import type { ReceiptActions } from "@/hooks/receipts/use-receipt-actions";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { PhotoButton } from "./photo-viewer";
import { ReadingBar } from "./reading-bar";
import { Button, type ButtonProps } from "../ui/button";
import { ButtonRow } from "../ui/button-row";
import { EmptyState } from "../ui/empty-state";
import type { IconName } from "../ui/icon";
import { ReceiptCard } from "../ui/receipt-card";
import { Row } from "../ui/row";
import { Screen } from "../ui/screen";

const FAILURE_ICONS: Record<FailReason, IconName> = {
  unreadable: "blur",
  notReceipt: "help",
  summaryOnly: "text-short",
  itemsMissing: "qrcode",
  tooManyLines: "format-list-numbered",
  duplicate: "content-copy",
  processingError: "alert",
};

const PHOTO_FAIL_REASONS: FailReason[] = ["unreadable", "notReceipt"];

function FailureNotice({
  receipt,
  failReason,
}: {
  receipt: Receipt;
  failReason: FailReason;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const openTab = useOpenTab();
  const addPhotoAction = useAddPhotoAction(receipt);
  const scanAction: ButtonProps = {
    label: t(
      PHOTO_FAIL_REASONS.includes(failReason)
        ? "takeAnotherPhoto"
        : "scanAnotherReceipt",
    ),
    icon: "camera",
    onPress: () => openTab("/scan"),
    ...(failReason === "itemsMissing" && addPhotoAction),
  };
  return (
    <EmptyState
      illustration="error"
      icon={FAILURE_ICONS[failReason]}
      title={t(`failures.${failReason}.title`)}
      message={t(`failures.${failReason}.message`, {
        maxLineCount: MAX_RECEIPT_LINE_COUNT,
      })}
      action={failReason === "processingError" ? undefined : scanAction}
    />
  );
}

function DuplicateNotice({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation("receipts");
  const router = useRouter();
  const purchaseLabel = usePurchaseLabel(receipt);
  const { duplicateOfId } = receipt;
  if (!purchaseLabel && !duplicateOfId) return null;
  return (
    <ReceiptCard>
      <Row
        title={purchaseLabel || t("receipt")}
        subtitle={duplicateOfId ? t("seeOriginal") : undefined}
        hasChevron={duplicateOfId !== null}
        onPress={
          duplicateOfId
            ? () => router.push(`/receipt/${duplicateOfId}`)
            : undefined
        }
      />
    </ReceiptCard>
  );
}

function ProgressNotice({ isQueued }: { isQueued: boolean }): ReactNode {
  const { t } = useTranslation("receipts");
  return (
    <View style={styles.progress}>
      <View>
        <EmptyState
          illustration="receipt"
          icon="line-scan"
          title={t(isQueued ? "status.queued" : "status.processing")}
          message={t("processingMessage")}
        />
      </View>
      <ReadingBar />
    </View>
  );
}

/** A receipt that is queued, processing or failed. */
export function UnreadReceiptScreen({
  receipt,
  actions,
}: {
  receipt: Receipt;
  actions: ReceiptActions;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const failReason = receipt.status === "failed" ? receipt.failReason : null;
  return (
    <Screen
      variant="compact"
      title={t("receipt")}
      actions={<PhotoButton imagePaths={receipt.imagePaths} />}
      footer={
        <ButtonRow>
          <Button
            variant="destructive"
            label={t("discard.action")}
            isLoading={actions.hasStartedDiscarding}
            onPress={actions.discardReceipt}
          />
          {failReason && (
            <Button
              variant={failReason === "processingError" ? "primary" : "surface"}
              icon="refresh"
              label={t("readAgain")}
              isLoading={actions.isRetrying}
              onPress={actions.retryReceipt}
            />
          )}
        </ButtonRow>
      }
    >
      {failReason === "duplicate" && <DuplicateNotice receipt={receipt} />}
      {failReason ? (
        <FailureNotice receipt={receipt} failReason={failReason} />
      ) : (
        <ProgressNotice isQueued={receipt.status === "queued"} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
