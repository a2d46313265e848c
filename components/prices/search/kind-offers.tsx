import { MAX_VARIANT_OFFER_COUNT } from "@notinha/domain/prices/kind-offers";
import { getMeasureUnit } from "@notinha/domain/prices/measure-price";
import { getCurrentPriceCents } from "@notinha/domain/prices/offer";
import type { KindOffers } from "@notinha/domain/prices/operations";
import { capitalize, uniq } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ProductRow } from "@/components/prices/product-row";
import { Tag } from "@/components/ui/badge";
import { RowGroup } from "@/components/ui/card";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/core/use-today";
import { useFormat } from "@/hooks/ui/use-format";

type KindOffersSectionProps = KindOffers & {
  onSelect: (productId: string) => void;
};

/** "Integral" for "Arroz Integral" under "Arroz", and "Picanha" under "Carne". */
function getVariantLabel(kind: string, variant: string): string {
  if (!variant.startsWith(`${kind} `)) return variant;
  const [firstWord = "", ...words] = variant.slice(kind.length + 1).split(" ");
  return [capitalize(firstWord), ...words].join(" ");
}

/** A kind's cheapest products of any brand by price per kilogram, litre or piece, with a chip for each variant. */
export function KindOffersSection({
  kind,
  offers,
  onSelect,
}: KindOffersSectionProps): ReactNode {
  const { t } = useTranslation(["prices", "common"]);
  const today = useToday();
  const { formatPricePerMeasure } = useFormat();
  const [chosenVariant, setChosenVariant] = useState<string | null>(null);
  const variants = uniq(offers.flatMap(({ product }) => product.kind ?? []));
  const variant = variants.find((name) => name === chosenVariant) ?? null;
  const shownOffers = offers
    .filter(({ product }) => !variant || product.kind === variant)
    .slice(0, MAX_VARIANT_OFFER_COUNT);
  const [first] = shownOffers;
  if (!first) return null;
  const unit = getMeasureUnit(first.product) ?? "un";
  const hasCheapest =
    shownOffers.length > 1 && getCurrentPriceCents(first, today) !== null;

  return (
    <Section title={t(`search.kindTitle.${unit}`, { kind })}>
      {variants.length > 1 && (
        <ChipScroller>
          {[null, ...variants].map((name) => (
            <Chip
              key={name ?? ""}
              variant="surface"
              label={
                name ? getVariantLabel(kind, name) : t("search.allVariants")
              }
              isSelected={name === variant}
              onPress={() => setChosenVariant(name)}
            />
          ))}
        </ChipScroller>
      )}
      <RowGroup>
        {shownOffers.map(({ product, bestPrice }, index) => {
          const measurePrice =
            bestPrice &&
            product.size &&
            formatPricePerMeasure(bestPrice.unitPriceCents, product.size);
          return (
            <ProductRow
              key={product.id}
              product={product}
              price={bestPrice}
              priceNote={
                <>
                  {measurePrice && (
                    <Text variant="captionStrong">{measurePrice}</Text>
                  )}
                  {index === 0 && hasCheapest && (
                    <Tag label={t("common:cheapest")} />
                  )}
                </>
              }
              onPress={() => onSelect(product.id)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
