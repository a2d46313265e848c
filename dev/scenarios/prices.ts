import type { User } from "@notinha/domain/accounts/user";
import { getUserArea } from "@notinha/domain/accounts/user-area";
import { getCellId } from "@notinha/domain/geography/cells";
import type {
  LocationPrecision,
  StoreSummary,
} from "@notinha/domain/stores/store";
import { createHashId } from "@notinha/functions/core/hash";
import { createBatchWriter } from "@notinha/functions/prices/batch-writer";
import { getStoreCollection } from "@notinha/functions/stores/collections";
import { prepareCellUpdate } from "@notinha/functions/stores/store-cells";
import { groupBy, range } from "es-toolkit";
import { computeDestinationPoint } from "geolib";

import {
  addProduct,
  addStore,
  buildStore,
} from "@/test/support/catalog-factories";
import { addPrice } from "@/test/support/price-factories";

import type { DevServices } from "../functions/dev-services";
import type { Scenarios } from "./scenario";

type Location = {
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
} satisfies Record<string, Location>;

type ScenarioPrice = {
  storeName: keyof typeof STORE_LOCATIONS;
  unitPriceCents: number;
  ageInDays?: number;
  discountCents?: number;
};

const CROWDED_STORE_COUNT = 2000;
const CROWDED_RADIUS_METERS = 4900;
/** Successive multiples of this angle spread points evenly over a disc. */
const GOLDEN_ANGLE_DEGREES = 137.508;

/** Ids derive from the name and the city, so that a repeated scenario reuses its stores and products. */
function createScenarioId(user: User, name: string): string {
  return createHashId("priceScenario", user.homeCity?.id ?? null, name);
}

function buildNearbyStore(
  user: User,
  name: string,
  { distanceMeters, bearing, locationPrecision = "exact" }: Location,
): StoreSummary {
  const area = getUserArea(user);
  if (!area?.cityId) throw new Error("The user has no homeCity");
  const { latitude, longitude } = computeDestinationPoint(
    area,
    distanceMeters,
    bearing,
  );
  return buildStore({
    id: createScenarioId(user, name),
    name,
    cityId: area.cityId,
    lat: latitude,
    lng: longitude,
    locationPrecision,
  });
}

/** Returns the product's id. */
async function addPricedProduct(
  services: DevServices,
  user: User,
  canonicalName: string,
  prices: ScenarioPrice[],
): Promise<string> {
  const product = await addProduct(services, {
    id: createScenarioId(user, canonicalName),
    canonicalName,
  });
  for (const { storeName, ...price } of prices) {
    const store = await addStore(
      services,
      buildNearbyStore(user, storeName, STORE_LOCATIONS[storeName]),
    );
    await addPrice(services, { product, store, ...price });
  }
  return product.id;
}

/** `addStore` rewrites a cell for each store, which is too slow for thousands. */
async function addStoresInBulk(
  { firestore, clock }: DevServices,
  stores: StoreSummary[],
): Promise<void> {
  const writer = createBatchWriter(firestore);
  const privateFields = {
    taxId: null,
    isPinConfirmed: false,
    createdFrom: null,
    creatorId: null,
    createdAt: clock.getTime(),
  };
  for (const store of stores)
    await writer.set(getStoreCollection(firestore).doc(store.id), {
      ...store,
      ...privateFields,
    });
  await writer.flush();
  for (const [cellId, cellStores] of Object.entries(
    groupBy(stores, getCellId),
  )) {
    await firestore.runTransaction(async (transaction) => {
      const writeCell = await prepareCellUpdate(
        firestore,
        transaction,
        cellId,
        cellStores,
      );
      writeCell();
    });
  }
}

export const priceScenarios = {
  twoCurrentPrices: {
    title: "Guava paste at 5.49 and at 4.99",
    async run(services, user) {
      const productId = await addPricedProduct(
        services,
        user,
        "Goiabada Cascão Sítio Doce 300 g",
        [
          { storeName: "Mercado Boa Vista", unitPriceCents: 549 },
          { storeName: "Super Ipê", unitPriceCents: 499 },
        ],
      );
      return { path: `/?productId=${productId}`, productId };
    },
  },

  stalePrice: {
    title: "A lower price that is 10 days old",
    async run(services, user) {
      const productId = await addPricedProduct(
        services,
        user,
        "Farofa Pronta Sítio Doce 250 g",
        [
          { storeName: "Mercado Boa Vista", unitPriceCents: 549 },
          {
            storeName: "Empório Primavera",
            unitPriceCents: 399,
            ageInDays: 10,
          },
        ],
      );
      return { path: `/product/${productId}`, productId };
    },
  },

  onlyStalePrice: {
    title: "A product without a current price",
    async run(services, user) {
      const productId = await addPricedProduct(
        services,
        user,
        "Polvilho Azedo Sítio Doce 500 g",
        [{ storeName: "Atacado Sul", unitPriceCents: 729, ageInDays: 45 }],
      );
      return { path: `/product/${productId}`, productId };
    },
  },

  everyPriceLevel: {
    title: "Coffee at six stores, with a cheaper brand",
    async run(services, user) {
      await addPricedProduct(
        services,
        user,
        "Café Torrado e Moído Pingado 1 kg",
        [{ storeName: "Atacado Sul", unitPriceCents: 3290 }],
      );
      const productId = await addPricedProduct(
        services,
        user,
        "Café Torrado e Moído Montebelo 500 g",
        [
          { storeName: "Mercado Boa Vista", unitPriceCents: 1789 },
          {
            storeName: "Atacado Sul",
            unitPriceCents: 1949,
            ageInDays: 1,
            discountCents: 150,
          },
          { storeName: "Super Ipê", unitPriceCents: 2099, ageInDays: 2 },
          {
            storeName: "Mercearia do Lago",
            unitPriceCents: 2150,
            ageInDays: 3,
          },
          { storeName: "Armazém Estrela", unitPriceCents: 2290, ageInDays: 6 },
          {
            storeName: "Empório Primavera",
            unitPriceCents: 1820,
            ageInDays: 12,
          },
        ],
      );
      return { path: `/?productId=${productId}`, productId };
    },
  },

  storeWithoutPrices: {
    title: "A store without prices",
    async run(services, user) {
      const name = "Armazém Estrela";
      const { id, lat, lng } = await addStore(
        services,
        buildNearbyStore(user, name, STORE_LOCATIONS[name]),
      );
      return { path: `/store/${id}`, storeId: id, lat, lng };
    },
  },

  storesAtOneSpot: {
    title: "Three stores known only by their city",
    async run(services, user) {
      for (const name of [
        "Mercado da Praça",
        "Quitanda Central",
        "Super Família",
      ])
        await addStore(
          services,
          buildNearbyStore(user, name, {
            distanceMeters: 0,
            bearing: 0,
            locationPrecision: "city",
          }),
        );
      return { path: "/" };
    },
  },

  crowdedCity: {
    title: "2,000 more stores in this city",
    async run(services, user) {
      const stores = range(CROWDED_STORE_COUNT).map((index) =>
        buildNearbyStore(user, `Mercado ${index + 1}`, {
          distanceMeters:
            CROWDED_RADIUS_METERS * Math.sqrt(index / CROWDED_STORE_COUNT),
          bearing: (index * GOLDEN_ANGLE_DEGREES) % 360,
        }),
      );
      await addStoresInBulk(services, stores);
      return { path: "/" };
    },
  },
} satisfies Scenarios;
