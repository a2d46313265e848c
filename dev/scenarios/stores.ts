import { randomUUID } from "node:crypto";

import { TZDate } from "@date-fns/tz";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import { getCellId } from "@notinha/domain/geography/cells";
import { refreshCellSummary } from "@notinha/functions/prices/refresh-cell-summaries";
import { format, subMinutes } from "date-fns";
import { range, uniq } from "es-toolkit";

import { addStore } from "@/test/support/catalog-factories";
import {
  processPendingJobs,
  setReceiptObservations,
} from "@/test/support/price-factories";

import {
  createPurchase,
  createSampleReading,
  createSampleStore,
} from "../samples/purchase";
import { listSampleItems } from "../samples/receipt-samples";
import { SEED_CITY } from "../seed/city";
import { addReadyReceipt } from "./add-receipts";
import {
  addPricedProduct,
  addScenarioProduct,
  buildNearbyStore,
} from "./nearby-prices";
import type { Scenarios } from "./scenario";

const LEVEL_PRODUCT_COUNT = 16;
const UNUSED_STORE_INDEX = 9;
const TRIP_STORE_INDEX = 8;

/** The last store has too few prices for a level. */
const LEVEL_STORES = [
  {
    name: "Atacado Quero-Quero",
    priceFactor: 0.9,
    productCount: LEVEL_PRODUCT_COUNT,
  },
  {
    name: "Mercado Boa Vista",
    priceFactor: 1,
    productCount: LEVEL_PRODUCT_COUNT,
  },
  {
    name: "Empório Primavera",
    priceFactor: 1.12,
    productCount: LEVEL_PRODUCT_COUNT,
  },
  { name: "Armazém Estrela", priceFactor: 0.8, productCount: 2 },
];

export const storeScenarios = {
  storeLevels: {
    title: "Map: a cheap, a typical and a dear store",
    async run(services, user) {
      // Packs of 100 g to 1,600 g, at R$ 20 a kilogram.
      const packs = await Promise.all(
        range(1, LEVEL_PRODUCT_COUNT + 1).map(async (packIndex) => ({
          product: await addScenarioProduct(
            services,
            `Lentilha Sítio Doce ${packIndex * 100} g`,
          ),
          priceCents: packIndex * 200,
        })),
      );
      const stores = [];
      for (const [
        index,
        { name, priceFactor, productCount },
      ] of LEVEL_STORES.entries()) {
        const store = await addStore(
          services,
          buildNearbyStore(user, name, {
            distanceMeters: 3000,
            bearing: 30 + 90 * index,
          }),
        );
        await setReceiptObservations(services, randomUUID(), {
          userId: randomUUID(),
          storeId: store.id,
          observedAt: getBrasiliaDate(services.clock.getTime()),
          observedTime: null,
          lines: packs
            .slice(0, productCount)
            .map(({ product, priceCents }) => ({
              lineId: product.id,
              productId: product.id,
              unitPriceCents: Math.round(priceCents * priceFactor),
              discountCents: 0,
              edited: false,
            })),
        });
        await processPendingJobs(services);
        stores.push(store);
      }
      for (const cellId of uniq(stores.map(getCellId)))
        await refreshCellSummary(services, cellId);
      return { path: "/", storeIds: stores.map(({ id }) => id) };
    },
  },

  cheapestInTheNorth: {
    title: "Map: the cheapest store at the top of the view",
    async run(services, user) {
      const productId = await addPricedProduct(
        services,
        user,
        "Canjica Sítio Doce 500 g",
        [{ storeName: "Empório Primavera", unitPriceCents: 499 }],
      );
      return { path: `/?productId=${productId}` };
    },
  },

  receiptAtStore: {
    title: "Review: bought minutes ago at an unnamed store",
    async run(services, user) {
      const purchaseTime = subMinutes(
        new TZDate(services.clock.getTime(), "America/Sao_Paulo"),
        3,
      );
      // The store is in the seeded city, where the browser's position is.
      const purchase = createPurchase(
        createSampleStore(SEED_CITY, "", UNUSED_STORE_INDEX),
        format(purchaseTime, "yyyy-MM-dd"),
        listSampleItems(0, 3),
      );
      const receiptId = await addReadyReceipt(services, user, {
        ...createSampleReading(purchase),
        storeName: null,
        purchaseTime: format(purchaseTime, "HH:mm:ss"),
      });
      return { path: `/receipt/${receiptId}` };
    },
  },

  receiptWithoutCity: {
    title: "Review: a store in another state, with an unread city",
    async run(services, user) {
      const purchase = createPurchase(
        {
          ...createSampleStore(
            SEED_CITY,
            "Mercado Maré Alta",
            TRIP_STORE_INDEX,
          ),
          address: "Rua dos Coqueiros, 85, Centro - BA",
        },
        getBrasiliaDate(services.clock.getTime()),
        listSampleItems(0, 3),
      );
      const receiptId = await addReadyReceipt(services, user, {
        ...createSampleReading(purchase),
        address: "Rua dos Coqueiros, 85",
      });
      return { path: `/receipt/${receiptId}` };
    },
  },
} satisfies Scenarios;
