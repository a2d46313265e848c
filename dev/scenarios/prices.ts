import { range } from "es-toolkit";

import { addStore, addStoresInBulk } from "@/test/support/catalog-factories";

import {
  addNearbyStore,
  addPricedProduct,
  buildNearbyStore,
} from "./nearby-prices";
import type { Scenarios } from "./scenario";

const CROWDED_STORE_COUNT = 2000;
const CROWDED_RADIUS_METERS = 4900;
/** Successive multiples of this angle spread points evenly over a disc. */
const GOLDEN_ANGLE_DEGREES = 137.508;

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
      const { id, lat, lng } = await addNearbyStore(
        services,
        user,
        "Armazém Estrela",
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
