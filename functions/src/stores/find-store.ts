import { getCity } from "@notinha/domain/cities/cities";
import { AppError } from "@notinha/domain/errors";
import type { City } from "@notinha/domain/geography/area";
import type { StoreSummary } from "@notinha/domain/stores/store";
import {
  isSameStore,
  type StoreDescription,
} from "@notinha/domain/stores/store-identity";
import { areTaxIdsDifferent } from "@notinha/domain/stores/tax-id";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getDocumentsById, listData, requireData } from "../core/collection";
import { getStoreCollection, type Store } from "./collections";

const MAX_CANDIDATE_COUNT = 10;

export function requireCity(cityId: string): City {
  const city = getCity(cityId);
  if (!city) throw new AppError("invalidInput", `Unknown cityId ${cityId}`);
  return city;
}

export async function requireStore(
  firestore: Firestore,
  storeId: string,
): Promise<Store> {
  return requireData(await getStoreCollection(firestore).doc(storeId).get());
}

/** A store that left the map is missing for shoppers. */
export async function requireListedStore(
  firestore: Firestore,
  storeId: string,
): Promise<Store> {
  const store = await requireStore(firestore, storeId);
  if (!store.isListed)
    throw new AppError("notFound", `Store ${storeId} is not listed`);
  return store;
}

export async function findStoreByTaxId(
  firestore: Firestore,
  taxId: string | null,
  transaction?: Transaction,
): Promise<Store | null> {
  if (!taxId) return null;
  const query = getStoreCollection(firestore)
    .where("taxId", "==", taxId)
    .limit(1);
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return listData(docs)[0] ?? null;
}

/** Finds the store of that name and location, unless its tax id shows that it is another business. */
export async function findStoreByDescription(
  firestore: Firestore,
  description: StoreDescription & { taxId: string | null },
  cityStores: StoreSummary[],
  transaction?: Transaction,
): Promise<Store | null> {
  const candidateIds = cityStores
    .filter((store) => isSameStore(store, description))
    .slice(-MAX_CANDIDATE_COUNT)
    .map(({ id }) => id);
  const candidates = await getDocumentsById(
    getStoreCollection(firestore),
    candidateIds,
    transaction,
  );
  return (
    [...candidates.values()].findLast(
      ({ taxId }) => !areTaxIdsDifferent(taxId, description.taxId),
    ) ?? null
  );
}
