import type { User } from "@notinha/domain/accounts/user";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { FunctionServices } from "@notinha/functions/core/services";

import { addStore } from "@/test/support/catalog-factories";
import {
  processPendingJobs,
  publishPrice,
} from "@/test/support/price-factories";

import { addScenarioProduct, buildNearbyStore } from "./nearby-prices";

const STORE_SPACING_METERS = 850;

/** A product's name, and its price in centavos at each store. Null is no price. */
type PriceRow = [name: string, prices: (number | null)[], unit?: "kg"];

/** Adds stores north of the user, with prices up to two days old. Returns the product of each row. */
export async function addPriceTable<const Rows extends readonly PriceRow[]>(
  services: FunctionServices,
  user: User,
  storeNames: string[],
  rows: Rows,
): Promise<{ [Index in keyof Rows]: ProductSummary }> {
  const products = await Promise.all(
    rows.map(([canonicalName, , unit]) =>
      addScenarioProduct(services, canonicalName, unit),
    ),
  );
  for (const [storeIndex, name] of storeNames.entries()) {
    const distanceMeters = (storeIndex + 1) * STORE_SPACING_METERS;
    const store = await addStore(
      services,
      buildNearbyStore(user, name, { distanceMeters, bearing: 0 }),
    );
    for (const [index, product] of products.entries()) {
      const unitPriceCents = rows[index]?.[1][storeIndex];
      if (!unitPriceCents) continue;
      const ageInDays = (storeIndex + index) % 3;
      await publishPrice(services, {
        product,
        store,
        unitPriceCents,
        ageInDays,
      });
    }
  }
  await processPendingJobs(services);
  return products as { [Index in keyof Rows]: ProductSummary };
}
