import { getCity } from "@notinha/domain/cities/cities";
import { isPinNearCity } from "@notinha/domain/stores/pin-votes";
import type { PrintedStore } from "@notinha/domain/stores/store";
import {
  findChainName,
  improveStoreTexts,
} from "@notinha/domain/stores/store-texts";
import { getChainId } from "@notinha/domain/stores/tax-id";
import { compact, maxBy } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";

import { listData } from "../core/collection";
import { createHashId } from "../core/hash";
import { getStoreCollection, type Store } from "./collections";
import { requireCity } from "./find-store";

/** Enough for a majority to outvote two misreadings, and few enough that a renamed store follows within a week. */
const MAX_READING_COUNT = 5;
const MAX_BRANCH_COUNT = 10;

async function inheritChainName(
  firestore: Firestore,
  store: Store,
  printedName: string | null,
): Promise<Store> {
  const chainId = getChainId(store.taxId);
  if (store.nameSource !== "neutral" || !chainId) return store;
  const { docs } = await getStoreCollection(firestore)
    .where("taxId", ">=", chainId)
    .where("taxId", "<", `${chainId}~`)
    .limit(MAX_BRANCH_COUNT)
    .get();
  return { ...store, ...findChainName(listData(docs), printedName) };
}

/** The city that most readings print replaces an assumed one, unless the store's pin is not there. */
function selectCityId(store: Store, readings: PrintedStore[]): string {
  const cityIds = compact(readings.map(({ cityId }) => cityId));
  const cityId = maxBy(
    cityIds,
    (id) => cityIds.filter((other) => other === id).length,
  );
  const city = cityId && getCity(cityId);
  if (!city || city.id === store.cityId) return store.cityId;
  return store.locationPrecision !== "exact" || isPinNearCity(store, city)
    ? city.id
    : store.cityId;
}

/** Returns the store with the name, address and city that one more receipt's header gives it. */
export async function addReading(
  firestore: Firestore,
  store: Store,
  printedStore: PrintedStore,
  receiptId: string,
): Promise<Store> {
  const receiptHash = createHashId("storeReading", receiptId);
  if (store.readings.some((reading) => reading.receiptHash === receiptHash))
    return store;
  const readings = [...store.readings, { ...printedStore, receiptHash }].slice(
    -MAX_READING_COUNT,
  );
  const cityId = selectCityId(store, readings);
  const namedStore = await inheritChainName(
    firestore,
    store,
    printedStore.name,
  );
  return {
    ...namedStore,
    ...improveStoreTexts(namedStore, readings, requireCity(cityId)),
    cityId,
    readings,
  };
}
