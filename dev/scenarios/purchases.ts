import type { User } from "@notinha/domain/accounts/user";
import { addLocalDays, getBrasiliaDate } from "@notinha/domain/calendar";
import type { FunctionServices } from "@notinha/functions/core/services";

import type {
  SampleItem,
  SampleReceipt,
} from "../receipt-generator/sample-receipt";
import {
  createPurchase,
  createSampleReading,
  createSampleStore,
} from "../samples/purchase";
import { listSampleItems } from "../samples/receipt-samples";
import { SEED_CITY } from "../seed/city";
import { addReadyReceipt, publishPurchase } from "./add-receipts";
import type { Scenarios } from "./scenario";

const STORE_NAMES = ["Mercado Boa Vista", "Atacado Sul"];
const AGES_IN_DAYS = [126, 105, 84, 63, 42, 21, 1];
/** The last receipt leaves out this many items, which are then due. */
const DUE_ITEM_COUNT = 3;

export function createPastPurchase(
  { clock }: FunctionServices,
  { homeCity }: User,
  storeIndex: number,
  ageInDays: number,
  items: SampleItem[],
): SampleReceipt {
  return createPurchase(
    createSampleStore(
      homeCity ?? SEED_CITY,
      STORE_NAMES[storeIndex] ?? "",
      storeIndex,
    ),
    addLocalDays(getBrasiliaDate(clock.getTime()), -ageInDays),
    items,
  );
}

function listItemsWithCoffee(unitPriceCents: number): SampleItem[] {
  return [
    {
      code: "4410",
      description: "CAFE SERRA ALTA 250G",
      qty: 1,
      unit: "UN",
      unitPriceCents,
    },
    ...listSampleItems(0, 1),
  ];
}

export const purchaseScenarios = {
  secondReceipt: {
    title:
      "My purchases: a private receipt, and a ready one on which coffee costs more",
    async run(services, user) {
      await publishPurchase(
        services,
        user,
        createPastPurchase(services, user, 0, 20, listItemsWithCoffee(799)),
        { isShared: false },
      );
      const purchase = createPastPurchase(
        services,
        user,
        0,
        0,
        listItemsWithCoffee(995),
      );
      return {
        path: `/receipt/${await addReadyReceipt(services, user, createSampleReading(purchase))}`,
      };
    },
  },

  regularPurchases: {
    title: "My purchases: the same basket every three weeks",
    async run(services, user) {
      for (const [index, ageInDays] of AGES_IN_DAYS.entries()) {
        const items = listSampleItems(0, 14).map((item, itemIndex) => ({
          ...item,
          unitPriceCents: Math.round(
            item.unitPriceCents *
              (1 + 0.01 * index + 0.05 * Math.sin(index + itemIndex)),
          ),
        }));
        const boughtItems =
          ageInDays === AGES_IN_DAYS.at(-1)
            ? items.slice(DUE_ITEM_COUNT)
            : items;
        await publishPurchase(
          services,
          user,
          createPastPurchase(services, user, index % 2, ageInDays, boughtItems),
          { isShared: false },
        );
      }
      return { path: "/purchases" };
    },
  },
} satisfies Scenarios;
