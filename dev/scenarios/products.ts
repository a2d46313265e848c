import { randomInt } from "node:crypto";

import type { User } from "@notinha/domain/accounts/user";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { FunctionServices } from "@notinha/functions/core/services";

import { createTestUser } from "../control/test-users";
import { createGtin } from "../receipt-generator/identifiers";
import type { SampleItem } from "../receipt-generator/sample-receipt";
import {
  createPurchase,
  createSampleReading,
  createSampleStore,
} from "../samples/purchase";
import { SEED_CITY } from "../seed/city";
import { addReadyReceipt, publishPurchase } from "./add-receipts";
import type { Scenarios } from "./scenario";

/** Above the seeds of the sample city's barcodes. */
const MIN_BARCODE_SEED = 100_000_000;

/** Publishes `publishedItem` as a neighbour at one store, and returns the path of the user's ready receipt from another. */
async function addSecondReceipt(
  services: FunctionServices,
  user: User,
  publishedItem: SampleItem,
  readyItem: SampleItem,
): Promise<string> {
  const city = user.homeCity ?? SEED_CITY;
  const today = getBrasiliaDate(services.clock.getTime());
  await publishPurchase(
    services,
    await createTestUser(services, { homeCity: city }),
    createPurchase(createSampleStore(city, "Atacado Sul", 1), today, [
      publishedItem,
    ]),
    { isShared: true },
  );
  const purchase = createPurchase(
    createSampleStore(city, "Mercado Boa Vista"),
    today,
    [readyItem],
  );
  return `/receipt/${await addReadyReceipt(services, user, createSampleReading(purchase))}`;
}

export const productScenarios = {
  clearerPrint: {
    title: "Products: a ready receipt that prints a truncated name in full",
    async run(services, user) {
      const barcode = createGtin(
        randomInt(MIN_BARCODE_SEED, 2 * MIN_BARCODE_SEED),
      );
      const item = { code: barcode, qty: 1, unit: "UN", unitPriceCents: 1890 };
      const path = await addSecondReceipt(
        services,
        user,
        { ...item, description: "GRANOLA SERRN TR" },
        { ...item, description: "GRANOLA SERRANINHA TRAD 800G" },
      );
      return { path, barcode };
    },
  },

  looseGoods: {
    title: "Products: a ready receipt that spells another store's okra anew",
    async run(services, user) {
      const item = { qty: 0.5, unit: "KG" };
      const path = await addSecondReceipt(
        services,
        user,
        {
          ...item,
          code: "310",
          description: "QUIABO EXTRA GRANEL",
          unitPriceCents: 1298,
        },
        {
          ...item,
          code: "9020",
          description: "QUIABO NAC KG",
          unitPriceCents: 998,
        },
      );
      return { path };
    },
  },

  relatedProducts: {
    title:
      "Products: aubergines, and a cheaper preserve that shares their name",
    async run(services, user) {
      const store = createSampleStore(
        user.homeCity ?? SEED_CITY,
        "Atacado Sul",
        1,
      );
      const today = getBrasiliaDate(services.clock.getTime());
      const items = [
        {
          code: "41",
          description: "PATE DE BERINJELA 100G",
          qty: 1,
          unit: "UN",
          unitPriceCents: 499,
        },
        {
          code: "42",
          description: "BERINJELA KG",
          qty: 0.6,
          unit: "KG",
          unitPriceCents: 799,
        },
      ];
      await publishPurchase(
        services,
        user,
        createPurchase(store, today, items),
        { isShared: true },
      );
      return { path: "/search" };
    },
  },
} satisfies Scenarios;
