import type { User } from "@notinha/domain/accounts/user";
import { getUserArea } from "@notinha/domain/accounts/user-area";
import type { ProductSummary } from "@notinha/domain/products/product";
import type {
  LocationPrecision,
  StoreSummary,
} from "@notinha/domain/stores/store";
import { createHashId } from "@notinha/functions/core/hash";
import type { FunctionServices } from "@notinha/functions/core/services";
import { computeDestinationPoint } from "geolib";

import { addProduct, addStore } from "@/test/support/catalog-factories";
import { addPrice } from "@/test/support/price-factories";
import { buildStore } from "@/test/support/store-factories";

// Ids derive from content, so that a repeated scenario reuses its stores and products.

/** Relative to the centre of the user's area. `bearing` is in degrees from north. */
type StoreLocation = {
  distanceMeters: number;
  bearing: number;
  locationPrecision?: LocationPrecision;
};

const STORE_LOCATIONS = {
  "Mercado Boa Vista": { distanceMeters: 850, bearing: 330 },
  "Atacado Sul": { distanceMeters: 3400, bearing: 310 },
  "Empório Primavera": { distanceMeters: 3900, bearing: 5 },
  "Super Ipê": { distanceMeters: 3200, bearing: 115 },
  "Mercearia do Lago": {
    distanceMeters: 3700,
    bearing: 220,
    locationPrecision: "neighborhood",
  },
  "Armazém Estrela": { distanceMeters: 4100, bearing: 45 },
} satisfies Record<string, StoreLocation>;

type StoreName = keyof typeof STORE_LOCATIONS;

type NearbyPrice = {
  storeName: StoreName;
  unitPriceCents: number;
  ageInDays?: number;
  discountCents?: number;
};

export function buildNearbyStore(
  user: User,
  name: string,
  { distanceMeters, bearing, locationPrecision = "exact" }: StoreLocation,
): StoreSummary {
  const area = getUserArea(user);
  if (!area?.cityId) throw new Error("The scenario needs a user with a city");
  const { latitude: lat, longitude: lng } = computeDestinationPoint(
    area,
    distanceMeters,
    bearing,
  );
  const id = createHashId("scenario", name, `${lat},${lng}`);
  return buildStore({
    id,
    name,
    cityId: area.cityId,
    lat,
    lng,
    locationPrecision,
  });
}

export function addNearbyStore(
  services: FunctionServices,
  user: User,
  name: StoreName,
): Promise<StoreSummary> {
  return addStore(
    services,
    buildNearbyStore(user, name, STORE_LOCATIONS[name]),
  );
}

export function getScenarioProductId(canonicalName: string): string {
  return createHashId("scenario", canonicalName);
}

export function addScenarioProduct(
  services: FunctionServices,
  canonicalName: string,
  unit: ProductSummary["unit"] = "un",
): Promise<ProductSummary> {
  const id = getScenarioProductId(canonicalName);
  return addProduct(services, { id, canonicalName, unit });
}

/** Adds a product with indexed prices in the user's area, and returns its id. */
export async function addPricedProduct(
  services: FunctionServices,
  user: User,
  canonicalName: string,
  prices: NearbyPrice[],
): Promise<string> {
  const product = await addScenarioProduct(services, canonicalName);
  for (const { storeName, ...price } of prices) {
    const store = await addNearbyStore(services, user, storeName);
    await addPrice(services, { product, store, ...price });
  }
  return product.id;
}
