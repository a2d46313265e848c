import type { User } from "@notinha/domain/accounts/user";
import { getUserArea } from "@notinha/domain/accounts/user-area";
import { type AlertCondition, ANY_DROP } from "@notinha/domain/alerts/alert";
import { REWARD_RECEIPT_GOAL } from "@notinha/domain/premium/reward";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { setProductAlert } from "@notinha/functions/alerts/product-alerts";
import { createHashId } from "@notinha/functions/core/hash";
import { getStoreCollection } from "@notinha/functions/stores/collections";

import { buildThreshold, listAlerts } from "@/test/support/alert-factories";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import {
  grantPremium,
  setRewardProgress,
} from "@/test/support/premium-factories";
import { addPrice, publishPrice } from "@/test/support/price-factories";

import type { DevServices } from "../functions/dev-services";
import type { Scenarios } from "./scenario";

type WatchedProduct = {
  name: string;
  unitPriceCents: number;
  condition: AlertCondition;
};

const MILK: WatchedProduct = {
  name: "Leite Integral Aurea 1 L",
  unitPriceCents: 449,
  condition: buildThreshold(400),
};
const LOWER_MILK_PRICE_CENTS = 379;

const WATCHED_PRODUCTS: WatchedProduct[] = [
  {
    name: "Arroz Integral Sol 1 kg",
    unitPriceCents: 789,
    condition: buildThreshold(700),
  },
  {
    name: "Café Extraforte Morro Azul 250 g",
    unitPriceCents: 1789,
    condition: ANY_DROP,
  },
  MILK,
];

/** Ids derive from the name and the city, so that a repeated scenario reuses its store and products. */
function createScenarioId(user: User, name: string): string {
  return createHashId("premiumScenario", user.homeCity?.id ?? null, name);
}

async function getNearbyStore(
  services: DevServices,
  user: User,
): Promise<StoreSummary> {
  const area = getUserArea(user);
  if (!area?.cityId) throw new Error("The user has no homeCity");
  const name = "Mercado Boa Vista";
  const id = createScenarioId(user, name);
  const existing = await getStoreCollection(services.firestore).doc(id).get();
  return (
    existing.data() ??
    addStore(services, {
      id,
      name,
      cityId: area.cityId,
      lat: area.lat + 0.005,
      lng: area.lng,
    })
  );
}

async function addPricedProduct(
  services: DevServices,
  user: User,
  { name, unitPriceCents }: WatchedProduct,
): Promise<string> {
  const product = await addProduct(services, {
    id: createScenarioId(user, name),
    canonicalName: name,
  });
  await addPrice(services, {
    product,
    store: await getNearbyStore(services, user),
    unitPriceCents,
  });
  return product.id;
}

export const premiumScenarios = {
  rewardInProgress: {
    title: "11 of 15 receipts, on a product to set an alert for",
    async run(services, user) {
      await setRewardProgress(services, user.id, 11);
      const productId = await addPricedProduct(services, user, MILK);
      return { path: `/product/${productId}`, productId };
    },
  },

  oneReceiptBeforeReward: {
    title: "14 of 15 receipts",
    async run(services, user) {
      await setRewardProgress(services, user.id, REWARD_RECEIPT_GOAL - 1);
      return { path: "/receipts" };
    },
  },

  twoReceiptsBeforeReward: {
    title: "13 of 15 receipts, to try a duplicate of the 14th",
    async run(services, user) {
      await setRewardProgress(services, user.id, REWARD_RECEIPT_GOAL - 2);
      return { path: "/receipts" };
    },
  },

  premiumWithAlerts: {
    title: "Premium, with an alert for milk below 4.00",
    async run(services, user) {
      await grantPremium(services, user.id);
      for (const watched of WATCHED_PRODUCTS) {
        const productId = await addPricedProduct(services, user, watched);
        await setProductAlert(services, user, {
          productId,
          condition: watched.condition,
        });
      }
      return { path: "/alerts" };
    },
  },

  lowerMilkPrice: {
    title: "A neighbour publishes that milk at 3.79",
    async run(services, user) {
      const productId = createScenarioId(user, MILK.name);
      const alerts = await listAlerts(services, user.id);
      if (!alerts.some(({ productIds }) => productIds.includes(productId)))
        throw new Error(
          "Set an alert for the milk first, with one of the states above.",
        );
      await publishPrice(services, {
        product: { id: productId },
        store: await getNearbyStore(services, user),
        unitPriceCents: LOWER_MILK_PRICE_CENTS,
      });
      return { path: null, productId };
    },
  },

  lapsedPremium: {
    title: "That Premium lapses",
    async run(services, user) {
      await grantPremium(services, user.id, {
        activeUntil: services.clock.getTime() - 60_000,
      });
      return { path: "/alerts" };
    },
  },
} satisfies Scenarios;
