import { geocodeAddress } from "@notinha/domain/stores/geocode-address";
import {
  describePrintedStore,
  type PrintedHeader,
} from "@notinha/domain/stores/printed-store";
import {
  type StoreMatch,
  storeMatchSchema,
} from "@notinha/domain/stores/store";
import { parseTaxId } from "@notinha/domain/stores/tax-id";

import type { FunctionServices } from "../core/services";
import { findStoreByDescription, findStoreByTaxId } from "./find-store";
import { listStoresInCity } from "./store-cells";

/** Returns a known store, the store that publishing would create, or null when the user has to be asked. */
export async function matchStore(
  { firestore }: FunctionServices,
  header: PrintedHeader,
  fallbackCityId: string | null,
): Promise<StoreMatch | null> {
  const taxId = parseTaxId(header.taxId);
  const taxIdStore = await findStoreByTaxId(firestore, taxId);
  if (taxIdStore) return storeMatchSchema.parse(taxIdStore);

  const { name, address, city } = describePrintedStore(header, fallbackCityId);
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
