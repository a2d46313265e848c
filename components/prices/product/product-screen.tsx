import {
  getInitialDayCount,
  type HistoryDayCount,
} from "@notinha/domain/prices/history";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { HeroSkeleton } from "@/components/prices/hero";
import { ShelfPriceRow } from "@/components/prices/shelf/shelf-price-row";
import { YouPaidSection } from "@/components/purchases/you-paid-section";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { IconButton } from "@/components/ui/icon-button";
import { RemoteContent } from "@/components/ui/remote-content";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { useAlert } from "@/hooks/alerts/use-alerts";
import { useToday } from "@/hooks/core/use-today";
import { useOpenNameReport } from "@/hooks/moderation/use-report-name";
import {
  useCheaperEquivalents,
  usePriceHistory,
  useProductPrices,
} from "@/hooks/prices/use-prices";
import { useShareProduct } from "@/hooks/prices/use-share-product";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { SIZES } from "@/libs/theme/tokens";

import { CheaperEquivalents } from "./cheaper-equivalents";
import { HistoryCard } from "./history-card";
import { NearbyPrices } from "./nearby-prices";
import { ProductHero } from "./product-hero";

function ProductSkeleton(): ReactNode {
  return (
    <>
      <HeroSkeleton radius="card" />
      <SkeletonRows rowCount={3} leadingShape="circle" />
      <Skeleton height={2 * SIZES.chart} radius="card" />
    </>
  );
}

function ReportNameButton({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useTranslation("prices");
  const openNameReport = useOpenNameReport();
  return (
    <Button
      variant="text"
      icon="flag-outline"
      label={t("nameReport.title")}
      onPress={() =>
        openNameReport("product", product.id, product.canonicalName)
      }
    />
  );
}

function ProductFooter({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation("prices");
  const router = useRouter();
  const hasAlert = useAlert("product", productId) !== null;
  const params = { productId };
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={hasAlert ? "bell-ring" : "bell-outline"}
        label={t(hasAlert ? "product.editAlert" : "product.setAlert")}
        onPress={() => router.push({ pathname: "/set-alert", params })}
      />
      <Button
        icon="plus"
        label={t("product.addToList")}
        onPress={() => router.push({ pathname: "/add-to-list", params })}
      />
    </ButtonRow>
  );
}

export function ProductScreen({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation("prices");
  const openTab = useOpenTab();
  const shareProduct = useShareProduct();
  const today = useToday();
  const prices = useProductPrices(productId);
  const { data } = prices;
  const [selectedDayCount, setSelectedDayCount] =
    useState<HistoryDayCount | null>(null);
  const dayCount =
    selectedDayCount ?? getInitialDayCount(data?.prices ?? [], today);
  const history = usePriceHistory(productId, dayCount);
  const equivalents = useCheaperEquivalents(productId);

  return (
    <Screen
      title={data?.product.canonicalName}
      hero={data && <ProductHero {...data} />}
      onRefresh={() =>
        Promise.all([
          prices.refetch(),
          history.refetch(),
          equivalents.refetch(),
        ])
      }
      actions={
        data && (
          <>
            <IconButton
              icon="map-outline"
              label={t("seeOnMap")}
              onPress={() => openTab({ pathname: "/", params: { productId } })}
            />
            <IconButton
              icon="export-variant"
              label={t("product.share")}
              onPress={() => shareProduct(data)}
            />
          </>
        )
      }
      footer={data && <ProductFooter productId={data.product.id} />}
    >
      <RemoteContent remote={prices} skeleton={<ProductSkeleton />}>
        {(productPrices) => (
          <>
            <NearbyPrices {...productPrices} />
            <YouPaidSection product={productPrices.product} />
            <ShelfPriceRow productId={productPrices.product.id} />
            <HistoryCard
              history={history}
              dayCount={dayCount}
              onDayCountChange={setSelectedDayCount}
            />
            <CheaperEquivalents
              product={productPrices.product}
              hasCurrentPrice={productPrices.prices.some((price) =>
                isCurrentPrice(price, today),
              )}
              equivalents={equivalents.data?.equivalents ?? []}
            />
            <ReportNameButton product={productPrices.product} />
          </>
        )}
      </RemoteContent>
    </Screen>
  );
}
