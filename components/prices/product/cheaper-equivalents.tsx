import { getMeasureUnit } from "@notinha/domain/prices/measure-price";
import type { ProductOffer } from "@notinha/domain/prices/operations";
import type { ProductSummary } from "@notinha/domain/products/product";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProductRow } from "@/components/prices/product-row";
import { Badge } from "@/components/ui/badge";
import { RowGroup } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useFormat } from "@/hooks/ui/use-format";

type CheaperEquivalentsProps = {
  product: Pick<ProductSummary, "unit" | "size">;
  /** Without a current price to compare with, `equivalents` are not known to be cheaper. */
  hasCurrentPrice: boolean;
  equivalents: ProductOffer[];
};

export function CheaperEquivalents({
  product,
  hasCurrentPrice,
  equivalents,
}: CheaperEquivalentsProps): ReactNode {
  const { t } = useTranslation("prices");
  const router = useRouter();
  const { formatPricePerMeasure } = useFormat();
  const unit = getMeasureUnit(product);
  if (!unit || equivalents.length === 0) return null;

  function renderOffer({
    product: equivalent,
    bestPrice,
  }: ProductOffer): ReactNode {
    const measurePrice =
      bestPrice &&
      equivalent.size &&
      formatPricePerMeasure(bestPrice.unitPriceCents, equivalent.size);
    return (
      <ProductRow
        key={equivalent.id}
        product={equivalent}
        price={bestPrice}
        priceNote={measurePrice && <Badge label={measurePrice} />}
        onPress={() => router.push(`/product/${equivalent.id}`)}
      />
    );
  }

  return (
    <Section
      title={t(
        hasCurrentPrice ? "product.equivalents" : "product.pricedEquivalents",
      )}
      footnote={t(`product.equivalentsNote.${unit}`)}
    >
      <RowGroup>{equivalents.map(renderOffer)}</RowGroup>
    </Section>
  );
}
