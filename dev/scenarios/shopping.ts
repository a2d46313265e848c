import { randomUUID } from "node:crypto";

import type { User } from "@notinha/domain/accounts/user";
import { addLocalDays, getBrasiliaDate } from "@notinha/domain/calendar";
import { createTypedItems } from "@notinha/domain/lists/typed-items";
import { NO_HABITS } from "@notinha/domain/lists/usual-purchase";
import type { FunctionServices } from "@notinha/functions/core/services";
import { acceptInvite } from "@notinha/functions/lists/accept-invite";
import { createInvite } from "@notinha/functions/lists/create-invite";

import { addStore } from "@/test/support/catalog-factories";

import { createTestUser } from "../control/test-users";
import {
  createPurchase,
  createSampleReading,
  createSampleStore,
} from "../samples/purchase";
import { listSampleItems } from "../samples/receipt-samples";
import { addSeedProducts } from "../seed/add-catalog";
import { SEED_CITY } from "../seed/city";
import { importPrices } from "../seed/import-prices";
import { SEED_PRODUCTS } from "../seed/products";
import { addList } from "./add-list";
import { addReadyReceipt } from "./add-receipts";
import { buildNearbyStore } from "./nearby-prices";
import type { Scenarios } from "./scenario";

const STAPLE_COUNT = 60;
/** The first store has no price of its own for every fifth product, so that some lines are estimates. */
const UNSEEN_PRODUCT_INTERVAL = 5;

const SHOPPING_TEXT = `
  arroz 5kg
  2 feijão preto
  café
  6 leites
  1 kg de tomate
  cebola
  12 bananas (bem maduras)
  300 g de mussarela
  10 pão francês
  2 detergentes`;

/** Adds two stores near the user, with this week's prices of the staples and the fresh goods. */
async function addEverydayPrices(
  services: FunctionServices,
  user: User,
): Promise<void> {
  const seedProducts = SEED_PRODUCTS.filter(
    ({ unit }, index) => index < STAPLE_COUNT || unit === "kg",
  );
  const products = await addSeedProducts(services, seedProducts);
  const today = getBrasiliaDate(services.clock.getTime());
  for (const [storeIndex, name] of ["Gralha Azul", "Super Ipê"].entries()) {
    const location = { distanceMeters: 900 * (storeIndex + 1), bearing: 0 };
    const store = await addStore(
      services,
      buildNearbyStore(user, name, location),
    );
    const prices = products.map(({ id }, index) => ({
      productId: id,
      storeId: store.id,
      unitPriceCents: seedProducts[index]?.typicalPriceCents ?? 1,
      observedAt: addLocalDays(today, -(index % 3)),
    }));
    await importPrices(
      services,
      prices.filter(
        (_price, index) =>
          storeIndex > 0 || (index + 1) % UNSEEN_PRODUCT_INTERVAL !== 0,
      ),
    );
  }
}

export const shoppingScenarios = {
  emptyWeeklyList: {
    title: "Pasted list: an empty list where everyday goods have prices",
    async run(services, user) {
      await addEverydayPrices(services, user);
      const listId = await addList(services, user, "Compra da semana", []);
      return { path: `/list/${listId}`, listId };
    },
  },

  shoppingTrip: {
    title:
      "Shopping mode: a shared list, and the trip's receipt ready to publish",
    async run(services, user) {
      await addEverydayPrices(services, user);
      const items = createTypedItems(SHOPPING_TEXT, NO_HABITS);
      const listId = await addList(services, user, "Compra da semana", items);
      const partner = await createTestUser(services, {
        displayName: "Bruno",
        language: user.language,
      });
      const code = randomUUID();
      await createInvite(services, user, { listId, code, email: null });
      await acceptInvite(services, partner, { listId, code });

      const purchase = createPurchase(
        createSampleStore(user.homeCity ?? SEED_CITY, "Gralha Azul"),
        getBrasiliaDate(services.clock.getTime()),
        listSampleItems(0, 3),
      );
      const receiptId = await addReadyReceipt(
        services,
        user,
        createSampleReading(purchase),
      );
      return { path: `/list/${listId}`, listId, partner, receiptId };
    },
  },
} satisfies Scenarios;
