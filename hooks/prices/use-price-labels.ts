import { getCity } from "@notinha/domain/cities/cities";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import { getMeasurePrice } from "@notinha/domain/prices/measure-price";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";

import { useArea, useUser } from "../accounts/use-user";
import { useFormat } from "../ui/use-format";

type PriceLabels = {
  /** The user's radius: "5 km". */
  radius: string;
  /** A store that is known only by its city gets the city's name, unless that is the user's own. */
  formatStoreDistance: (store: Omit<StoreSummary, "address">) => string;
  /** "R$ 35,78/kg". Null when the size is unknown, or when it would repeat the price. */
  formatMeasurePrice: (
    product: ProductSummary,
    unitPriceCents: number,
  ) => string | null;
};

export function usePriceLabels(): PriceLabels {
  const area = useArea();
  const { homeCity } = useUser();
  const { formatDistance, formatPricePerMeasure } = useFormat();
  return {
    radius: formatDistance(area.radiusKm * 1000),
    formatStoreDistance(store) {
      const otherCity =
        store.locationPrecision === "city" && store.cityId !== homeCity?.id
          ? getCity(store.cityId)
          : null;
      return (
        otherCity?.name ??
        formatDistance(getDistanceMeters(area, store), store.locationPrecision)
      );
    },
    formatMeasurePrice(product, unitPriceCents) {
      const repeatsPrice =
        getMeasurePrice(product, unitPriceCents)?.cents === unitPriceCents;
      return product.size && !repeatsPrice
        ? formatPricePerMeasure(unitPriceCents, product.size)
        : null;
    },
  };
}
