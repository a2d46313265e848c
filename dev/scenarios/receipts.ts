import type { User } from "@notinha/domain/accounts/user";
import { addLocalDays, getBrasiliaDate } from "@notinha/domain/calendar";
import { failReasonSchema } from "@notinha/domain/receipts/receipt";
import type { FunctionServices } from "@notinha/functions/core/services";

import { createTestUser } from "../control/test-users";
import type {
  SampleItem,
  SampleReceipt,
  SampleStore,
} from "../receipt-generator/sample-receipt";
import {
  createPurchase,
  createSampleReading,
  createSampleStore,
} from "../samples/purchase";
import { listSampleItems } from "../samples/receipt-samples";
import { SEED_CITY } from "../seed/city";
import { addReceipt, addReadyReceipt, publishPurchase } from "./add-receipts";
import type { Scenarios } from "./scenario";

const STORE_NAMES = ["Mercado Boa Vista", "Atacado Sul"] as const;

const SPENDING_AGES_IN_DAYS = [125, 95, 70, 62, 34, 26, 4, 0];

/** Matches several seeded brands, so that Review offers candidates. */
const UNCERTAIN_ITEM: SampleItem = {
  code: "4410",
  description: "CAFE TORR MOIDO 500G",
  qty: 1,
  unit: "UN",
  unitPriceCents: 1849,
};

const HEALTH_RECEIPT_ITEMS = createItems([
  ["COCADA BAIANINHA 200G", 975],
  ["PACOCA ROLHA FESTANCA 300G", 1190],
  ["DIPIRONA 500MG 10 COMP", 649],
  ["BRINDE COPO DE VIDRO", 1],
  ["BSCT RCHDQ XNTL 13OG", 389],
  ["SACOLA PLASTICA", 15],
]);

const PHARMACY_ITEMS = createItems([
  ["SERTRALINA 50MG", 4290],
  ["TESTE GRAVIDEZ", 1590],
  ["FORMULA MANIP JOANA PRADO", 8900],
  ["SABONETE LIRIO DO VALE 85G", 329],
]);

function createItems(prices: [string, number][]): SampleItem[] {
  return prices.map(([description, unitPriceCents], index) => ({
    code: String(7200 + index),
    description,
    qty: 1,
    unit: "UN",
    unitPriceCents,
  }));
}

function getStore({ homeCity }: User, index: 0 | 1): SampleStore {
  return createSampleStore(homeCity ?? SEED_CITY, STORE_NAMES[index], index);
}

function createOwnPurchase(
  { clock }: FunctionServices,
  user: User,
  items: SampleItem[],
  ageInDays = 0,
): SampleReceipt {
  return createPurchase(
    getStore(user, 0),
    addLocalDays(getBrasiliaDate(clock.getTime()), -ageInDays),
    items,
  );
}

export const receiptScenarios = {
  receiptStates: {
    title: "Receipts: one in each state",
    async run(services, user) {
      const purchase = createOwnPurchase(
        services,
        user,
        listSampleItems(0, 23),
      );
      const failedIds: Record<string, string> = {};
      for (const failReason of failReasonSchema.options.toReversed())
        failedIds[failReason] = (
          await addReceipt(services, user, { status: "failed", failReason })
        ).id;
      const processing = await addReceipt(services, user, {
        status: "processing",
      });
      await addReadyReceipt(
        services,
        user,
        createSampleReading(purchase),
        purchase,
      );
      return { path: "/receipts", failedIds, processingId: processing.id };
    },
  },

  readyReceipt: {
    title: "Review: an uncertain product and a doubtful price",
    async run(services, user) {
      const [rice, ...otherItems] = listSampleItems(0, 9);
      const discountedItems = rice ? [{ ...rice, discountCents: 199 }] : [];
      const purchase = createOwnPurchase(services, user, [
        UNCERTAIN_ITEM,
        ...discountedItems,
        ...otherItems,
      ]);
      const reading = createSampleReading(purchase);
      const lines = reading.lines.map((line) =>
        line.unit === "kg" ? { ...line, confidence: 0.4 } : line,
      );
      const receiptId = await addReadyReceipt(
        services,
        user,
        { ...reading, lines },
        purchase,
      );
      return { path: `/receipt/${receiptId}` };
    },
  },

  healthReceipt: {
    title: "Review: a medicine, a gift, an illegible line and a bag",
    async run(services, user) {
      const purchase = createOwnPurchase(services, user, HEALTH_RECEIPT_ITEMS);
      const receiptId = await addReadyReceipt(
        services,
        user,
        createSampleReading(purchase),
      );
      return { path: `/receipt/${receiptId}` };
    },
  },

  pharmacyReceipt: {
    title: "Review: a pharmacy",
    async run(services, user) {
      const purchase = {
        ...createOwnPurchase(services, user, PHARMACY_ITEMS),
        store: createSampleStore(user.homeCity ?? SEED_CITY, "Drogaria Ipê", 2),
      };
      const receiptId = await addReadyReceipt(services, user, {
        ...createSampleReading(purchase),
        businessType: "pharmacy",
      });
      return { path: `/receipt/${receiptId}` };
    },
  },

  rareProductReceipt: {
    title: "Review: one product that no other receipt has",
    async run(services, user) {
      const items = createItems([["GELEIA DE MORANGO BOSQUEIRA 320G", 1890]]);
      const purchase = createOwnPurchase(services, user, items);
      const receiptId = await addReadyReceipt(
        services,
        user,
        createSampleReading(purchase),
      );
      return { path: `/receipt/${receiptId}` };
    },
  },

  duplicateReceipt: {
    title: "Receipts: one with an unread total, and its duplicate",
    async run(services, user) {
      const reading = {
        ...createSampleReading(
          createOwnPurchase(services, user, listSampleItems(0, 6)),
        ),
        totalCents: null,
      };
      await addReadyReceipt(services, user, reading);
      await addReadyReceipt(services, user, reading);
      return { path: "/receipts" };
    },
  },

  publishedReceipts: {
    title: "Receipts: three of two stores, published out of purchase order",
    async run(services, user) {
      for (const [storeIndex, ageInDays] of [
        [0, 0],
        [0, 45],
        [1, 3],
      ] as const) {
        const purchase = {
          ...createOwnPurchase(
            services,
            user,
            listSampleItems(ageInDays, 8),
            ageInDays,
          ),
          store: getStore(user, storeIndex),
        };
        await publishPurchase(services, user, purchase, { isShared: false });
      }
      return { path: "/receipts?tab=published" };
    },
  },

  incompleteReceipt: {
    title: "Review: no store, no date and a missing section",
    async run(services, user) {
      const reading = createSampleReading(
        createOwnPurchase(services, user, listSampleItems(0, 6)),
      );
      const receiptId = await addReadyReceipt(services, user, {
        ...reading,
        storeName: null,
        taxId: null,
        address: null,
        purchaseDate: null,
        hasMissingSection: true,
        lines: reading.lines.slice(0, 3),
      });
      return { path: `/receipt/${receiptId}` };
    },
  },

  receiptSavings: {
    title:
      "Savings: a ready receipt with five items that were R$ 0,50 cheaper nearby",
    async run(services, user) {
      const purchase = createOwnPurchase(services, user, listSampleItems(0, 7));
      const cheaperItems = listSampleItems(0, 5).map((item) => ({
        ...item,
        unitPriceCents: item.unitPriceCents - 50,
      }));
      const neighbor = await createTestUser(services, {
        homeCity: user.homeCity,
      });
      await publishPurchase(
        services,
        neighbor,
        createPurchase(getStore(user, 1), purchase.date, cheaperItems),
        { isShared: true },
      );

      const receiptId = await addReadyReceipt(
        services,
        user,
        createSampleReading(purchase),
      );
      return { path: `/receipt/${receiptId}`, receiptId };
    },
  },

  spendingHistory: {
    title: "Spending: five months of private receipts",
    async run(services, user) {
      for (const [index, ageInDays] of SPENDING_AGES_IN_DAYS.entries()) {
        const purchase = createOwnPurchase(
          services,
          user,
          listSampleItems((index * 5) % 12, 12 + ((index * 7) % 11)),
          ageInDays,
        );
        await publishPurchase(services, user, purchase, { isShared: false });
      }
      return { path: "/purchases?tab=spending" };
    },
  },
} satisfies Scenarios;
