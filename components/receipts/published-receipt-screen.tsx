import { isCurrentPrice } from "@notinha/domain/prices/price";
import type { Receipt, ReceiptLine } from "@notinha/domain/receipts/receipt";
import {
  getPaidCents,
  getSpentCents,
} from "@notinha/domain/spending/monthly-spending";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "@/hooks/core/use-today";
import { useCreateListFromReceipt } from "@/hooks/lists/use-create-list-from-receipt";
import { useFormatPurchaseDate } from "@/hooks/receipts/use-format-purchase-date";
import type { ReadReceipt } from "@/hooks/receipts/use-receipt";
import type { ReceiptActions } from "@/hooks/receipts/use-receipt-actions";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { joinDetails } from "@/libs/format/join-details";

import { CardStrip } from "./card-strip";
import { LineCaption } from "./line-caption";
import { PhotoButton } from "./photo-viewer";
import { PinChip, ReceiptStoreRow } from "./store-rows";
import { ClearBoughtOffer } from "../lists/clear-bought-offer";
import { RewardCelebration } from "../premium/reward-celebration";
import { PriceChangesSection } from "../purchases/price-changes-section";
import { ReceiptSavingsSection } from "../spending/receipt-savings-section";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { ButtonRow } from "../ui/button-row";
import { IconButton } from "../ui/icon-button";
import { ListScreen } from "../ui/list-screen";
import { Price } from "../ui/price";
import { ProductIcon } from "../ui/product-icon";
import { ReceiptCard } from "../ui/receipt-card";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

function PublishedLineRow({
  receiptId,
  line,
}: {
  receiptId: string;
  line: ReceiptLine;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const router = useRouter();
  const isNarrow = useIsLayoutNarrow();
  const { productId, productName } = line;
  const openLineSheet = (): void =>
    router.push(`/receipt-line?receiptId=${receiptId}&lineId=${line.id}`);
  return (
    <Row
      title={line.productName}
      subtitle={
        <LineCaption
          line={line}
          discountCents={line.discountCents}
          isPrivate={!line.shared}
        />
      }
      leading={
        !isNarrow && (
          <ProductIcon name={line.productName} category={line.category} />
        )
      }
      trailing={<Price size="sm" cents={getPaidCents(line)} />}
      trailingControl={
        <IconButton
          variant="plain"
          icon="pencil-outline"
          color="primary"
          label={t("published.editLine", { productName })}
          onPress={openLineSheet}
        />
      }
      onPress={
        productId ? () => router.push(`/product/${productId}`) : openLineSheet
      }
    />
  );
}

function ThanksBanner({
  receipt: { sharedLineCount, purchasedAt },
}: {
  receipt: Receipt;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const today = useToday();
  const sharedMessageKey =
    purchasedAt && isCurrentPrice({ observedAt: purchasedAt }, today)
      ? "published.sharedMessage"
      : "published.staleMessage";
  return (
    <Banner
      tone="success"
      icon="check-circle"
      title={t("published.thanks")}
      message={
        sharedLineCount > 0
          ? t(sharedMessageKey, { count: sharedLineCount })
          : t("published.privateMessage")
      }
    />
  );
}

function SummaryCard({
  content: { receipt, detail },
}: {
  content: ReadReceipt;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const formatPurchaseDate = useFormatPurchaseDate();
  const { id, store, purchasedAt, lineCount, sharedLineCount } = receipt;
  const details = joinDetails(
    purchasedAt && formatPurchaseDate(purchasedAt),
    t("itemCount", { count: lineCount }),
  );
  return (
    <ReceiptCard>
      <ReceiptStoreRow detail={detail} store={store} />
      {store && sharedLineCount > 0 && (
        <CardStrip>
          <PinChip receiptId={id} selection={{ store, pin: null }} />
        </CardStrip>
      )}
      <CardStrip>
        <Text variant="label" color="secondaryText">
          {details}
        </Text>
        <Price size="lg" cents={getSpentCents({ receipt, detail })} />
      </CardStrip>
    </ReceiptCard>
  );
}

export function PublishedReceiptScreen({
  content,
  actions,
}: {
  content: ReadReceipt;
  actions: ReceiptActions;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const openTab = useOpenTab();
  const isNarrow = useIsLayoutNarrow();
  const createList = useCreateListFromReceipt();
  const { receipt, detail } = content;
  const { store } = receipt;

  return (
    <ListScreen
      variant="compact"
      title={t("receipt")}
      actions={<PhotoButton imagePaths={receipt.imagePaths} />}
      sections={[
        { key: "lines", title: t("published.items"), items: detail.lines },
      ]}
      getKey={({ id }) => id}
      renderItem={(line) => (
        <PublishedLineRow receiptId={receipt.id} line={line} />
      )}
      listHeader={
        <>
          {actions.wasPublishRequested && <ThanksBanner receipt={receipt} />}
          {actions.isRewardEarned && <RewardCelebration />}
          {actions.wasPublishRequested && (
            <ClearBoughtOffer lines={detail.lines} />
          )}
          <SummaryCard content={content} />
          <PriceChangesSection receiptId={receipt.id} />
          <ReceiptSavingsSection receipt={receipt} />
        </>
      }
      listFooter={
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t("delete.action")}
          isLoading={actions.hasStartedDiscarding}
          onPress={actions.deleteReceipt}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isNarrow ? undefined : "playlist-plus"}
            label={t("published.createList")}
            onPress={() => createList(receipt, detail.lines)}
          />
          {store?.id && (
            <Button
              icon={isNarrow ? undefined : "map"}
              label={t("published.seeOnMap")}
              onPress={() =>
                openTab({
                  pathname: "/",
                  params: { storeId: store.id, lat: store.lat, lng: store.lng },
                })
              }
            />
          )}
        </ButtonRow>
      }
    />
  );
}
