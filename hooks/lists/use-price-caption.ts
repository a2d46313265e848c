import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { useTranslation } from "react-i18next";

import { joinDetails } from "@/libs/format/join-details";

import { useFormat } from "../ui/use-format";
import type { LowestPrices } from "./use-lowest-prices";
import { usePaidPrice } from "./use-paid-price";
import { usePriceDropCheck } from "./use-price-drop-check";

export type PriceCaption = { text: string; isPriceDrop: boolean };

/** Returns a function that gives the one price that helps most: a drop, what the user paid, or what it costs nearby. */
export function usePriceCaption(
  prices: LowestPrices,
): (item: ListItem) => PriceCaption {
  const { t } = useTranslation("lists");
  const { formatPricePerMeasure, formatUnitPrice } = useFormat();
  const getPaidPrice = usePaidPrice();
  const isPriceDrop = usePriceDropCheck();

  function formatNearbyPrice({ id, subject, qty }: ListItem): string {
    if (subject.type === "freeText") return t("detail.noProduct");
    const offer = prices.getLowestOffer(id);
    const estimate = prices.getEstimate(id);
    if (offer && subject.type === "product")
      return t("fromPrice", {
        price: formatUnitPrice(offer.unitPriceCents, subject.unit),
      });
    if (!estimate) return estimate === null ? t("noPrice") : "";
    const measurePrice =
      subject.type === "anyBrand" ? estimate.measurePrice : null;
    const { cents, unit } = measurePrice ?? {
      cents: estimate.typicalCents / qty,
      unit: subject.unit,
    };
    // The price of one egg or roll would read as that of the pack.
    const price =
      measurePrice?.unit === "un"
        ? formatPricePerMeasure(cents, { amount: 1, unit: "un" })
        : formatUnitPrice(cents, unit);
    return t("aboutPrice", { price });
  }

  return (item) => {
    const offer = prices.getLowestOffer(item.id);
    if (offer && isPriceDrop(offer)) {
      const price = formatUnitPrice(offer.unitPriceCents, offer.product.unit);
      return { text: t("detail.droppedTo", { price }), isPriceDrop: true };
    }
    const paid = getPaidPrice(item.subject);
    const isCheaperNearby =
      item.subject.type === "product" &&
      offer &&
      paid &&
      offer.unitPriceCents < paid.unitPriceCents;
    const text = joinDetails(
      (!paid || Boolean(isCheaperNearby)) && formatNearbyPrice(item),
      paid?.caption,
    );
    return { text, isPriceDrop: false };
  };
}
