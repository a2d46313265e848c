import { getBrasiliaDate } from "@notinha/domain/calendar";
import { getCellId } from "@notinha/domain/geography/cells";
import { listKindOffers } from "@notinha/domain/map/kind-offers";
import {
  convertToMapLevel,
  convertToMapStores,
  packStores,
} from "@notinha/domain/map/map-store";
import {
  type mapOperations,
  MAX_NEARBY_STORE_COUNT,
} from "@notinha/domain/map/operations";
import { uniq } from "es-toolkit";

import type { OperationHandlers } from "../core/feature";
import { loadAreaStores } from "../prices/area-prices";
import { readStoreLevels } from "../prices/cell-summaries";
import { readKindPrices } from "../prices/kind-prices";
import { requireListedStore } from "../stores/find-store";
import { loadOwnNames } from "../stores/name-proposals";

type Handlers = OperationHandlers<typeof mapOperations>;

export const listNearbyStores: Handlers["listNearbyStores"] = async (
  services,
  user,
  area,
) => {
  const [areaStores, applyOwnName] = await Promise.all([
    loadAreaStores(services, area),
    loadOwnNames(services.firestore, user.id),
  ]);
  const levels = await readStoreLevels(services.firestore, areaStores);
  const stores = convertToMapStores(
    areaStores.stores.slice(0, MAX_NEARBY_STORE_COUNT).map(applyOwnName),
    (storeId) => {
      const level = levels.get(storeId);
      return level ? convertToMapLevel(level) : null;
    },
  );
  return packStores(stores, area);
};

export const getKindPrices: Handlers["getKindPrices"] = async (
  services,
  _user,
  { kind, area },
) => {
  const pricesByKind = await readKindPrices(
    services,
    await loadAreaStores(services, area),
    [kind],
  );
  const { unit, offers } = listKindOffers(
    pricesByKind.get(kind) ?? [],
    getBrasiliaDate(services.clock.getTime()),
  );
  const productNames = uniq(offers.map(({ product }) => product.canonicalName));
  return {
    unit,
    productNames,
    prices: offers.map(({ store, unitPriceCents, observedAt, product }) => [
      store.id,
      unitPriceCents,
      observedAt,
      productNames.indexOf(product.canonicalName),
    ]),
  };
};

export const getStoreLevel: Handlers["getStoreLevel"] = async (
  { firestore },
  _user,
  { storeId },
) => {
  const store = {
    ...(await requireListedStore(firestore, storeId)),
    chainId: null,
  };
  const levels = await readStoreLevels(firestore, {
    stores: [store],
    storesByCellId: { [getCellId(store)]: [store] },
  });
  return { level: levels.get(storeId) ?? null };
};
