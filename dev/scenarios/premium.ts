import type { User } from "@notinha/domain/accounts/user";
import { type AlertCondition, ANY_DROP } from "@notinha/domain/alerts/alert";
import { REWARD_RECEIPT_GOAL } from "@notinha/domain/premium/reward";
import { setProductAlert } from "@notinha/functions/alerts/product-alerts";
import type { FunctionServices } from "@notinha/functions/core/services";
import { milliseconds } from "date-fns";

import { buildThreshold, listAlerts } from "@/test/support/alert-factories";
import {
  grantPremium,
  setRewardProgress,
} from "@/test/support/premium-factories";
import { publishPrice } from "@/test/support/price-factories";

import {
  addNearbyStore,
  addPricedProduct,
  getScenarioProductId,
} from "./nearby-prices";
import type { Scenarios } from "./scenario";

type AlertedProduct = {
  name: string;
  unitPriceCents: number;
  condition: AlertCondition;
};

const MILK: AlertedProduct = {
  name: "Leite Integral Aurea 1 L",
  unitPriceCents: 449,
  condition: buildThreshold(400),
};
const LOWER_MILK_PRICE_CENTS = 379;

const ALERTED_PRODUCTS: AlertedProduct[] = [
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

const STORE_NAME = "Mercado Boa Vista";

function addAlertedProduct(
  services: FunctionServices,
  user: User,
  { name, unitPriceCents }: AlertedProduct,
): Promise<string> {
  return addPricedProduct(services, user, name, [
    { storeName: STORE_NAME, unitPriceCents },
  ]);
}

export const premiumScenarios = {
  rewardInProgress: {
    title: "11 of 15 receipts, on a product to set an alert for",
    async run(services, user) {
      await setRewardProgress(services, user.id, 11);
      const productId = await addAlertedProduct(services, user, MILK);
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
      for (const product of ALERTED_PRODUCTS) {
        const productId = await addAlertedProduct(services, user, product);
        await setProductAlert(services, user, {
          productId,
          condition: product.condition,
        });
      }
      return { path: "/alerts" };
    },
  },

  lowerMilkPrice: {
    title: "A neighbour publishes that milk at 3.79",
    async run(services, user) {
      const productId = getScenarioProductId(MILK.name);
      const alerts = await listAlerts(services, user.id);
      if (!alerts.some(({ productIds }) => productIds.includes(productId)))
        throw new Error(
          "Set an alert for the milk first, with one of the states above.",
        );
      await publishPrice(services, {
        product: { id: productId },
        store: await addNearbyStore(services, user, STORE_NAME),
        unitPriceCents: LOWER_MILK_PRICE_CENTS,
      });
      return { path: null, productId };
    },
  },

  lapsedPremium: {
    title: "That Premium lapses",
    async run(services, user) {
      await grantPremium(services, user.id, {
        activeUntil: services.clock.getTime() - milliseconds({ minutes: 1 }),
      });
      return { path: "/alerts" };
    },
  },
} satisfies Scenarios;
