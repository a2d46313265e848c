import type { PriceDrop } from "@notinha/domain/prices/operations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProductRow } from "@/components/prices/product-row";
import { Badge } from "@/components/ui/badge";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { RemoteContent } from "@/components/ui/remote-content";
import { Section } from "@/components/ui/section";
import type { RemoteData } from "@/hooks/core/use-subscription";
import { useFormat } from "@/hooks/ui/use-format";

type PriceDropsProps = {
  drops: RemoteData<{ drops: PriceDrop[] }>;
  onSelect: (productId: string) => void;
};

/** What Search shows before the user types. */
export function PriceDrops({ drops, onSelect }: PriceDropsProps): ReactNode {
  const { t } = useTranslation("prices");
  const { formatPrice } = useFormat();

  function renderDrop({
    product,
    price,
    previousUnitPriceCents,
  }: PriceDrop): ReactNode {
    const amount = formatPrice(previousUnitPriceCents - price.unitPriceCents);
    return (
      <ProductRow
        key={product.id}
        product={product}
        price={price}
        priceNote={<Badge label={t("search.drop", { amount })} />}
        onPress={() => onSelect(product.id)}
      />
    );
  }

  return (
    <RemoteContent remote={drops}>
      {(data) =>
        data.drops.length > 0 ? (
          <Section title={t("search.drops")}>
            <RowGroup>{data.drops.map(renderDrop)}</RowGroup>
          </Section>
        ) : (
          <EmptyState
            illustration="search"
            title={t("search.startTitle")}
            message={t("search.startMessage")}
          />
        )
      }
    </RemoteContent>
  );
}
