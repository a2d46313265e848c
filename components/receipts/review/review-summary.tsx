import { isCurrentPrice } from "@notinha/domain/prices/price";
import { isFragment } from "@notinha/domain/receipts/fragment";
import {
  reconcileLines,
  type Reconciliation,
} from "@notinha/domain/receipts/reconciliation";
import { getDraftDateError } from "@notinha/domain/receipts/review/publication";
import {
  isReceiptShared,
  type ReviewDraft,
} from "@notinha/domain/receipts/review/review-draft";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useToday } from "@/hooks/core/use-today";
import { useAddPhotoAction } from "@/hooks/receipts/use-add-photo-action";
import { useFormatPurchaseDate } from "@/hooks/receipts/use-format-purchase-date";
import type { ReadReceipt } from "@/hooks/receipts/use-receipt";
import { useFormat } from "@/hooks/ui/use-format";
import { SPACING } from "@/libs/theme/tokens";
import { useServices } from "@/services/services-context";

import { AtStoreChip } from "./at-store-chip";
import { CardStrip } from "../card-strip";
import { PinChip, ReceiptStoreRow } from "../store-rows";
import { Badge } from "../../ui/badge";
import { Banner } from "../../ui/banner";
import { Chip, ChipRow } from "../../ui/chip";
import { Price } from "../../ui/price";
import { ReceiptCard } from "../../ui/receipt-card";

type TotalBadgeProps = {
  reconciliation: Reconciliation;
  totalCents: number | null;
  lineCount: number;
};

function TotalBadge({
  reconciliation,
  totalCents,
  lineCount,
}: TotalBadgeProps): ReactNode {
  const { t } = useTranslation("receipts");
  const { formatPrice } = useFormat();
  if (totalCents === null)
    return <Badge tone="neutral" label={t("review.totalUnread")} />;
  if (reconciliation.matchesTotal)
    return (
      <Badge
        icon="check-circle"
        label={t("review.matchesTotal", { count: lineCount })}
      />
    );

  const excessCents = reconciliation.linesTotalCents - totalCents;
  const amount = formatPrice(Math.abs(excessCents));
  return (
    <Badge
      tone="warning"
      icon="alert-circle"
      label={t(excessCents > 0 ? "review.aboveTotal" : "review.belowTotal", {
        amount,
      })}
    />
  );
}

/** The store, the date and the total, followed by what is wrong with them. */
export function ReviewSummary({
  content: { receipt, detail },
  draft,
}: {
  content: ReadReceipt;
  draft: ReviewDraft;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const router = useRouter();
  const { clock } = useServices();
  const addPhotoAction = useAddPhotoAction(receipt);
  const today = useToday();
  const formatPurchaseDate = useFormatPurchaseDate();
  const { storeSelection, purchasedAt, lines } = draft;
  const reconciliation = reconcileLines(lines, detail, receipt.totalCents);
  const dateError = getDraftDateError(
    purchasedAt,
    detail.accessKeyMonth,
    clock.getTime(),
  );
  const isStale =
    purchasedAt !== null && !isCurrentPrice({ observedAt: purchasedAt }, today);
  const date = purchasedAt && formatPurchaseDate(purchasedAt);
  const openDateSheet = (): void =>
    router.push(`/receipt-date?receiptId=${receipt.id}`);

  return (
    <>
      <ReceiptCard>
        <ReceiptStoreRow
          detail={detail}
          store={storeSelection?.store ?? null}
        />
        {(date ?? storeSelection) && (
          <View style={styles.chips}>
            <ChipRow>
              {date && (
                <Chip
                  icon="calendar-blank-outline"
                  label={date}
                  accessibilityLabel={t("date.label", { date })}
                  onPress={openDateSheet}
                />
              )}
              <AtStoreChip content={{ receipt, detail }} />
              {storeSelection && (
                <PinChip receiptId={receipt.id} selection={storeSelection} />
              )}
            </ChipRow>
          </View>
        )}
        <CardStrip>
          <TotalBadge
            reconciliation={reconciliation}
            totalCents={receipt.totalCents}
            lineCount={lines.length}
          />
          <Price
            size="lg"
            cents={
              receipt.totalCents ?? Math.max(reconciliation.linesTotalCents, 0)
            }
          />
        </CardStrip>
      </ReceiptCard>
      {dateError && (
        <Banner
          icon="calendar-alert"
          title={t(`blockers.${dateError}`)}
          action={{ label: t("date.choose"), onPress: openDateSheet }}
        />
      )}
      {isStale && !dateError && isReceiptShared(draft) && (
        <Banner
          icon="clock-alert-outline"
          tone="neutral"
          title={t("review.staleTitle")}
          message={t("review.staleMessage")}
        />
      )}
      {detail.hasMissingSection && !reconciliation.matchesTotal && (
        <Banner
          icon="content-cut"
          title={t("review.missingSectionTitle")}
          message={t("review.missingSectionMessage")}
          action={addPhotoAction}
        />
      )}
      {detail.replacesPart && (
        <Banner
          icon="swap-horizontal"
          tone="neutral"
          title={t("review.replacesPartTitle")}
          message={t("review.replacesPartMessage")}
        />
      )}
      {receipt.isAlreadyCounted && (
        <Banner
          icon="information-outline"
          tone="neutral"
          title={t("review.fragmentTitle")}
          message={t("review.alreadyCountedMessage")}
        />
      )}
      {isFragment({ receipt, detail }) && (
        <Banner
          icon="information-outline"
          tone="neutral"
          title={t("review.fragmentTitle")}
          message={t("review.fragmentMessage")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
