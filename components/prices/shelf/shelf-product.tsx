import type { ShelfSubject } from "@notinha/domain/prices/operations";
import { findProductHistory } from "@notinha/domain/purchases/purchase-history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Hero, HeroSkeleton } from "@/components/prices/hero";
import { NearbyPrices } from "@/components/prices/product/nearby-prices";
import { ProductHero } from "@/components/prices/product/product-hero";
import { YouPaidSection } from "@/components/purchases/you-paid-section";
import { Banner } from "@/components/ui/banner";
import { ProductIcon } from "@/components/ui/product-icon";
import {
  CachedDataBanner,
  RemoteFallback,
} from "@/components/ui/remote-content";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { useShelfPrices } from "@/hooks/prices/use-prices";
import { usePurchaseHistory } from "@/hooks/purchases/use-purchases";
import { SIZES } from "@/libs/theme/tokens";

import { KindOffers } from "./kind-offers";
import { ShelfKind } from "./shelf-kind";
import { VerdictCard } from "./verdict-card";

export type ShelfProductSubject = Exclude<ShelfSubject, { type: "kind" }>;

function ShelfSkeleton(): ReactNode {
  return (
    <>
      <HeroSkeleton radius="card" />
      <Skeleton height={SIZES.illustration} radius="card" />
      <SkeletonRows rowCount={3} leadingShape="circle" />
    </>
  );
}

/** A product that only the user's own receipts know is compared with those, also without a connection. */
export function ShelfProduct({
  subject,
}: {
  subject: ShelfProductSubject;
}): ReactNode {
  const { t } = useTranslation(["prices", "common"]);
  const shelfPrices = useShelfPrices(subject);
  const purchases = usePurchaseHistory();
  const { data } = shelfPrices;
  const productPrices = data?.productPrices;
  const ownHistory = productPrices
    ? findProductHistory(purchases, productPrices.product)
    : purchases.products.find(({ product }) =>
        subject.type === "barcode"
          ? product.barcode === subject.barcode
          : product.id === subject.productId,
      );
  const product = productPrices?.product ?? ownHistory?.product;

  if (!product && !data)
    return <RemoteFallback remote={shelfPrices} skeleton={<ShelfSkeleton />} />;
  if (!product)
    return (
      <>
        <Banner
          tone="neutral"
          icon="barcode-off"
          title={t("shelf.unknownTitle")}
          message={t("shelf.unknownMessage")}
        />
        <ShelfKind />
      </>
    );

  const ownPurchase = ownHistory?.purchases[0];
  return (
    <>
      {productPrices ? (
        <ProductHero {...productPrices} />
      ) : (
        <Hero
          renderIcon={(size) => (
            <ProductIcon
              name={product.canonicalName}
              {...product}
              size={size}
            />
          )}
          title={product.canonicalName}
          subtitle={t(`common:categories.${product.category}`)}
        />
      )}
      <CachedDataBanner remote={shelfPrices} />
      <VerdictCard
        item={product}
        references={data ?? null}
        ownPrice={
          ownPurchase ? { ...ownPurchase, observedAt: ownPurchase.date } : null
        }
      />
      <YouPaidSection product={product} />
      {!data && <RemoteFallback remote={shelfPrices} />}
      {productPrices && productPrices.prices.length > 0 && (
        <NearbyPrices {...productPrices} title={t("shelf.nearby")} />
      )}
      <KindOffers item={product} offers={data?.kindOffers ?? []} />
    </>
  );
}
