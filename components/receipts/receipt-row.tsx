import type { Receipt } from "@notinha/domain/receipts/receipt";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatPurchaseDate } from "@/hooks/receipts/use-format-purchase-date";
import { usePurchaseLabel } from "@/hooks/receipts/use-purchase-label";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";
import { SPACING } from "@/libs/theme/tokens";

import { ReadingBar } from "./reading-bar";
import { ReceiptThumbnail } from "./receipt-thumbnail";
import { ReceiptTotal } from "./receipt-total";
import { Badge } from "../ui/badge";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

function FailureBadge({ failReason }: Pick<Receipt, "failReason">): ReactNode {
  const { t } = useTranslation("receipts");
  switch (failReason) {
    case "duplicate":
      return (
        <Badge
          tone="neutral"
          icon="content-copy"
          label={t("status.notCounted")}
        />
      );
    case "summaryOnly":
    case "itemsMissing":
    case "tooManyLines":
      return (
        <Badge
          tone="warning"
          icon="alert-circle"
          label={t("status.seeReason")}
        />
      );
    default:
      return <Badge tone="error" icon="refresh" label={t("status.failed")} />;
  }
}

function StatusIndicator({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation("receipts");
  switch (receipt.status) {
    case "queued":
      return (
        <Badge tone="neutral" icon="clock-outline" label={t("status.queued")} />
      );
    case "processing":
      return <ReadingBar />;
    case "ready":
      return <Badge icon="check-circle" label={t("status.ready")} />;
    case "failed":
      return <FailureBadge failReason={receipt.failReason} />;
    case "published":
      return receipt.sharedLineCount > 0 ? (
        <Badge
          icon="check-circle"
          label={t("sharedCount", { count: receipt.sharedLineCount })}
        />
      ) : (
        <Badge tone="neutral" icon="lock" label={t("private")} />
      );
    case "discarded":
      return null;
  }
}

function useRowTexts(receipt: Receipt): { title: string; subtitle: string } {
  const { t } = useTranslation("receipts");
  const formatPurchaseDate = useFormatPurchaseDate();
  const scanTime = useFormat().formatTimestamp(receipt.createdAt);
  const purchaseLabel = usePurchaseLabel(receipt);
  const { status, failReason, store, purchasedAt, lineCount } = receipt;

  if (status === "queued")
    return { title: t("newReceipt"), subtitle: scanTime };
  if (status === "processing")
    return { title: t("status.processing"), subtitle: scanTime };
  if (failReason === "duplicate" && purchaseLabel)
    return { title: t("failures.duplicate.title"), subtitle: purchaseLabel };
  if (failReason)
    return {
      title: t(`failures.${failReason}.title`),
      subtitle: joinDetails(scanTime, t(`failures.${failReason}.summary`)),
    };
  const date = purchasedAt ? formatPurchaseDate(purchasedAt) : scanTime;
  return {
    title: store?.name ?? t("unknownStore"),
    subtitle: joinDetails(date, t("itemCount", { count: lineCount })),
  };
}

export function ReceiptRow({ receipt }: { receipt: Receipt }): ReactNode {
  const router = useRouter();
  const { id, status, imagePaths } = receipt;
  const [imagePath] = imagePaths;
  const { title, subtitle } = useRowTexts(receipt);
  const isRead = status === "ready" || status === "published";
  return (
    <Row
      title={title}
      // The total shares the subtitle's line, so that the title and the badge have the full width.
      subtitle={
        <View style={styles.subtitle}>
          <Text
            variant="caption"
            color="secondaryText"
            style={styles.subtitleText}
          >
            {subtitle}
          </Text>
          {isRead && <ReceiptTotal receipt={receipt} />}
        </View>
      }
      leading={
        <ReceiptThumbnail
          source={imagePath ? { type: "thumbnail", imagePath } : undefined}
        />
      }
      hasChevron={isRead || status === "failed"}
      onPress={() => router.push(`/receipt/${id}`)}
    >
      <StatusIndicator receipt={receipt} />
    </Row>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.xs,
  },
  // With large text, the minimum width moves the total to its own line.
  subtitleText: { flex: 1, minWidth: "45%" },
});
