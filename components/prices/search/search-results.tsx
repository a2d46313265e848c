import { isValidGtin } from "@notinha/domain/fiscal/gtin";
import type { OperationOutput } from "@notinha/domain/operations";
import type { ProductOffer } from "@notinha/domain/prices/operations";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import { partitionByQueryKind } from "@notinha/domain/products/query-kind";
import { partition } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProductRow } from "@/components/prices/product-row";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { RemoteContent } from "@/components/ui/remote-content";
import { Section } from "@/components/ui/section";
import type { RemoteData } from "@/hooks/core/use-subscription";
import { useToday } from "@/hooks/core/use-today";
import { useOpenTab } from "@/hooks/ui/use-open-tab";

import { KindOffersSection } from "./kind-offers";

type SearchResultsProps = {
  text: string;
  search: RemoteData<OperationOutput<"searchProducts">>;
  onSelect: (productId: string) => void;
};

export function SearchResults({
  text,
  search,
  onSelect,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation("prices");
  const today = useToday();
  const openTab = useOpenTab();

  function renderSection(title: string, offers: ProductOffer[]): ReactNode {
    if (offers.length === 0) return null;
    return (
      <Section title={title}>
        <RowGroup>
          {offers.map(({ product, bestPrice }) => (
            <ProductRow
              key={product.id}
              product={product}
              price={bestPrice}
              onPress={() => onSelect(product.id)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  function renderResults({
    results,
    kindOffers,
  }: OperationOutput<"searchProducts">): ReactNode {
    const kindProductIds = new Set(
      kindOffers?.offers.map(({ product }) => product.id),
    );
    if (results.length + kindProductIds.size === 0) {
      const isBarcode = isValidGtin(text.trim());
      return (
        <EmptyState
          illustration="search"
          title={
            isBarcode
              ? t("search.unknownBarcodeTitle")
              : t("search.emptyTitle", { query: text.trim() })
          }
          message={t(
            isBarcode ? "search.unknownBarcodeMessage" : "search.emptyMessage",
          )}
          action={{
            label: t("scanReceipt"),
            icon: "line-scan",
            onPress: () => openTab("/scan"),
          }}
        />
      );
    }
    const [directOffers, relatedOffers] = partitionByQueryKind(
      text,
      results,
      ({ product }) => product.kind,
    );
    const [currentOffers, otherOffers] = partition(
      directOffers.filter(({ product }) => !kindProductIds.has(product.id)),
      ({ bestPrice }) => bestPrice !== null && isCurrentPrice(bestPrice, today),
    );
    return (
      <>
        {kindOffers && (
          <KindOffersSection {...kindOffers} onSelect={onSelect} />
        )}
        {renderSection(t("search.nearby"), currentOffers)}
        {renderSection(t("search.notNearby"), otherOffers)}
        {renderSection(t("search.related"), relatedOffers)}
      </>
    );
  }

  return <RemoteContent remote={search}>{renderResults}</RemoteContent>;
}
