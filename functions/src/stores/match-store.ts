import { getCity } from "@notinha/domain/cities/cities";
import type { ReceiptReading } from "@notinha/domain/reading/receipt-reading";
import { readPrintedAddress } from "@notinha/domain/stores/address";
import { geocodeAddress } from "@notinha/domain/stores/geocode-address";
import {
  type StoreMatch,
  storeMatchSchema,
} from "@notinha/domain/stores/store";
import { formatStoreName } from "@notinha/domain/stores/store-name";
import { parseTaxId } from "@notinha/domain/stores/tax-id";

import type { FunctionServices } from "../core/services";
import { findStoreByDescription, findStoreByTaxId } from "./find-store";
import { listStoresInCity } from "./store-cells";

/** Returns a known store, the store that publishing would create, or null when the user has to be asked. */
export async function matchStore(
  { firestore }: FunctionServices,
  header: Pick<ReceiptReading, "storeName" | "taxId" | "address" | "accessKey">,
  fallbackCityId: string | null,
): Promise<StoreMatch | null> {
  const taxId = parseTaxId(header.taxId);
  const taxIdStore = await findStoreByTaxId(firestore, taxId);
  if (taxIdStore) return storeMatchSchema.parse(taxIdStore);

  const name = formatStoreName(header.storeName ?? "");
  const stateId = header.accessKey?.slice(0, 2) ?? null;
  const isFallbackInState = fallbackCityId?.startsWith(stateId ?? "");
  const fallbackCity =
    fallbackCityId && isFallbackInState ? getCity(fallbackCityId) : null;
  const { address, city: printedCity } = readPrintedAddress(
    header.address ?? "",
    { nearbyCity: fallbackCity, stateId },
  );
  const city = printedCity ?? fallbackCity;
  if (!name || !city) return null;

  const cityStores = await listStoresInCity(firestore, city.id);
  const store = await findStoreByDescription(
    firestore,
    { name, address, pin: null, taxId },
    cityStores,
  );
  if (store) return storeMatchSchema.parse(store);
  return {
    id: null,
    name,
    address,
    cityId: city.id,
    ...geocodeAddress(address, city, cityStores),
  };
}
