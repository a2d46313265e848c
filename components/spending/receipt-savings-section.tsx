import { getDistanceMeters } from "@notinha/domain/geography/distance";
import type { Receipt } from "@notinha/domain/receipts/receipt";
import type {
  ReceiptSavings,
  SavingsItem,
} from "@notinha/domain/spending/receipt-savings";
import { formatStoreLabel } from "@notinha/domain/stores/branch-label";
import {
  type LocationPrecision,
  locationPrecisionSchema,
  type StoreMatch,
} from "@notinha/domain/stores/store";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useUser } from "@/hooks/accounts/use-user";
import { useReceiptSavings } from "@/hooks/spending/use-spending";
import { useErrorMessage } from "@/hooks/ui/use-error-message";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

import { Badge } from "../ui/badge";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Card, RowGroup } from "../ui/card";
import { IconTile } from "../ui/icon-tile";
import { Price } from "../ui/price";
import { ProductIcon } from "../ui/product-icon";
import { Row } from "../ui/row";
import { Footnote, Section } from "../ui/section";
import { SkeletonRows } from "../ui/skeleton";
import { Text } from "../ui/text";

const COLLAPSED_ITEM_COUNT = 3;

/** The precision of a distance is the coarser of its two stores' precisions. */
function getCoarserPrecision(
  ...stores: StoreMatch[]
): LocationPrecision | undefined {
  return locationPrecisionSchema.options.findLast((precision) =>
    stores.some((store) => store.locationPrecision === precision),
  );
}

function SavingsRow({
  item,
  receiptStore,
}: {
  item: SavingsItem;
  receiptStore: StoreMatch | null;
}): ReactNode {
  const { t } = useTranslation("spending");
  const router = useRouter();
  const { formatDistance, formatPrice, formatUnitPrice } = useFormat();
  const { store, unitPriceCents } = item.cheapest;
  const distance =
    receiptStore &&
    formatDistance(
      getDistanceMeters(receiptStore, store),
      getCoarserPrecision(receiptStore, store),
    );
  const prices = t("savings.priceInstead", {
    price: formatUnitPrice(unitPriceCents, item.unit),
    paidPrice: formatPrice(item.paidUnitPriceCents),
  });
  return (
    <Row
      title={item.productName}
      subtitle={`${joinDetails(formatStoreLabel(store), distance)}\n${prices}`}
      leading={<ProductIcon name={item.productName} category={item.category} />}
      onPress={() => router.push(`/product/${item.productId}`)}
    >
      <Badge
        icon="trending-down"
        label={t("savings.itemSavings", {
          amount: formatPrice(item.savingsCents),
        })}
      />
    </Row>
  );
}

function CheaperItems({
  savings: { savingsCents, items },
  receiptStore,
}: {
  savings: ReceiptSavings;
  receiptStore: StoreMatch | null;
}): ReactNode {
  const { t } = useTranslation("spending");
  const { radiusKm } = useUser();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <>
      <Card tone="brand">
        <View>
          <Text variant="label" color="onBrandSecondary">
            {t("savings.headline")}
          </Text>
          <Price size="xl" color="highlight" cents={savingsCents} />
          <Text variant="label" color="onBrand">
            {t("savings.cheaperCount", { count: items.length, radiusKm })}
          </Text>
        </View>
      </Card>
      <RowGroup>
        {shownItems.map((item) => (
          <SavingsRow
            key={item.productId}
            item={item}
            receiptStore={receiptStore}
          />
        ))}
        {shownItems.length < items.length && (
          <Button
            variant="text"
            label={t("savings.showAll", { itemCount: items.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

function SavingsReport({
  savings,
  receiptStore,
}: {
  savings: ReceiptSavings;
  receiptStore: StoreMatch | null;
}): ReactNode {
  const { t } = useTranslation("spending");
  const { outcome, comparedProductCount, productCount } = savings;
  return (
    <>
      {outcome === "cheaperNearby" ? (
        <CheaperItems savings={savings} receiptStore={receiptStore} />
      ) : (
        <RowGroup>
          <Row
            title={t(`savings.${outcome}Title`)}
            subtitle={t(`savings.${outcome}Message`)}
            leading={
              outcome === "nothingCheaper" ? (
                <IconTile icon="crown" accent="amber" />
              ) : (
                <IconTile icon="tag-search-outline" accent="blue" />
              )
            }
          />
        </RowGroup>
      )}
      {comparedProductCount > 0 && (
        <Footnote>
          {t("savings.coverage", {
            comparedCount: comparedProductCount,
            productCount,
          })}
        </Footnote>
      )}
    </>
  );
}

export function ReceiptSavingsSection({
  receipt,
}: {
  receipt: Receipt;
}): ReactNode {
  const { t } = useTranslation(["spending", "common"]);
  const getErrorMessage = useErrorMessage();
  const { data: savings, error, refetch } = useReceiptSavings(receipt.id);
  const fallback = error ? (
    <Banner
      icon="alert-circle-outline"
      title={getErrorMessage(error)}
      action={{ label: t("common:retry"), onPress: refetch }}
    />
  ) : (
    <SkeletonRows rowCount={1} />
  );
  return (
    <Section title={t("savings.title")}>
      {savings ? (
        <SavingsReport savings={savings} receiptStore={receipt.store} />
      ) : (
        fallback
      )}
    </Section>
  );
}
