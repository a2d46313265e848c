import type { City } from "@notinha/domain/geography/area";
import type { PrintedStore } from "@notinha/domain/stores/store";
import { findMappedStore } from "@notinha/domain/stores/store-identity";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { findData } from "../core/collection";
import { getStoreCollection, type Store } from "./collections";
import { findStoreByDescription } from "./find-store";
import { locateAddress } from "./locate-store";
import { listStoresInCity } from "./store-cells";

/** Finds the store of a header whose tax id is unread or new: a known one, or an imported one that has no tax id yet. */
export async function findPrintedStore(
  firestore: Firestore,
  { name, address, cepPrefix, taxId }: PrintedStore & { taxId: string | null },
  city: City,
  transaction?: Transaction,
): Promise<Store | null> {
  if (!name) return null;
  const cityStores = await listStoresInCity(firestore, city.id, transaction);
  const knownStore = await findStoreByDescription(
    firestore,
    { name, address, pin: null, taxId },
    cityStores,
    transaction,
  );
  if (knownStore) return knownStore;

  const mappedStores = cityStores.filter(
    ({ chainId, locationPrecision }) =>
      chainId === null && locationPrecision === "exact",
  );
  if (mappedStores.length === 0) return null;
  const estimate = await locateAddress(firestore, { address, cepPrefix }, city);
  const match = findMappedStore(mappedStores, { name, address }, estimate);
  if (!match) return null;
  const reference = getStoreCollection(firestore).doc(match.id);
  const store = findData(
    await (transaction ? transaction.get(reference) : reference.get()),
  );
  return store?.isImported && store.taxId === null ? store : null;
}
