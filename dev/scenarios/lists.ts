import { randomUUID } from "node:crypto";

import { getBrasiliaDate } from "@notinha/domain/calendar";
import { getInvitePath } from "@notinha/domain/lists/invite";
import type { ItemContent } from "@notinha/domain/lists/list-item";
import { acceptInvite } from "@notinha/functions/lists/accept-invite";
import { createInvite } from "@notinha/functions/lists/create-invite";

import { grantPremium } from "@/test/support/premium-factories";

import { createTestUser } from "../control/test-users";
import { createPurchase, createSampleStore } from "../samples/purchase";
import { listSampleItems } from "../samples/receipt-samples";
import { SEED_CITY } from "../seed/city";
import { addList, createItem, createNote } from "./add-list";
import { publishPurchase } from "./add-receipts";
import { addPriceTable } from "./price-table";
import type { Scenarios } from "./scenario";

const ANY_BRAND_RICE: ItemContent = {
  subject: {
    type: "anyBrand",
    kind: "Arroz Branco",
    size: { amount: 5_000, unit: "g" },
    unit: "un",
    category: "grains",
  },
  qty: 1,
  checked: false,
};

export const listScenarios = {
  smartList: {
    title: "Check 6: 3 items for 30.00 at one store, 2 for 20.00 at another",
    async run(services, user) {
      await grantPremium(services, user.id);
      const products = await addPriceTable(
        services,
        user,
        ["Mercado Completo", "Mercado Parcial"],
        [
          ["Feijão Carioca Três Rios 1 kg", [1_000, 1_000]],
          ["Óleo de Milho Três Rios 900 ml", [1_000, 1_000]],
          ["Açúcar Mascavo Três Rios 1 kg", [1_000, null]],
        ],
      );
      const items = products.map((product) => createItem(product));
      const listId = await addList(services, user, "Três itens", items);
      return { path: `/list/${listId}`, listId };
    },
  },

  listInvite: {
    title: "Check 10: another user invites you to a list",
    async run(services, user) {
      const inviter = await createTestUser(services, {
        displayName: "Bruno Lima",
      });
      const notes = ["carvão", "pão de alho", "picanha"].map(createNote);
      const listId = await addList(services, inviter, "Churrasco", notes);
      const { email = null } = await services.auth.getUser(user.id);
      const code = randomUUID();
      await createInvite(services, inviter, { listId, code, email });
      return { path: getInvitePath({ listId, code }), listId, code, inviter };
    },
  },

  ricePrices: {
    title: "Any brand: two stores that sell different brands of rice",
    async run(services, user) {
      await grantPremium(services, user.id);
      await addPriceTable(
        services,
        user,
        ["Mercado Vila Nova", "Atacado Sul"],
        [
          ["Arroz Branco Três Rios 5 kg", [2_690, null]],
          ["Arroz Branco Pampeano 5 kg", [2_390, null]],
          ["Arroz Branco Dona Cida 5 kg", [null, 2_490]],
          ["Arroz Integral Dona Cida 5 kg", [null, 1_990]],
        ],
      );
      const listId = await addList(services, user, "Básicos", []);
      return { path: `/list/${listId}`, listId };
    },
  },

  splitShopping: {
    title: "Two stores: each is cheaper for one of two items",
    async run(services, user) {
      await grantPremium(services, user.id);
      const products = await addPriceTable(
        services,
        user,
        ["Mercado Vila Nova", "Atacado Sul"],
        [
          ["Café Solúvel Pico Azul 200 g", [1_500, 2_200]],
          ["Azeite de Oliva Olival 500 ml", [4_000, 3_400]],
        ],
      );
      const items = products.map((product) => createItem(product));
      const listId = await addList(services, user, "Dois itens", items);
      return { path: `/list/${listId}`, listId };
    },
  },

  partialPrices: {
    title: "Two stores: neither has the whole list",
    async run(services, user) {
      await grantPremium(services, user.id);
      const products = await addPriceTable(
        services,
        user,
        ["Supermercado e Panificadora Nossa Senhora Aparecida", "Super Ipê"],
        [
          ["Granola Tradicional Manhã Boa 800 g", [2_190, null]],
          ["Iogurte Natural Pasto Bom 170 g", [349, 329]],
          ["Mel Silvestre Manhã Boa 500 g", [null, 2_890]],
        ],
      );
      const items = products.map((product) => createItem(product));
      const listId = await addList(services, user, "Café da manhã", items);
      return { path: `/comparison/${listId}`, listId };
    },
  },

  lastReceipt: {
    title: "A list from a receipt: a published receipt of three items",
    async run(services, user) {
      const purchase = createPurchase(
        createSampleStore(user.homeCity ?? SEED_CITY, "Mercado do Bairro", 2),
        getBrasiliaDate(services.clock.getTime()),
        listSampleItems(0, 3),
      );
      await publishPurchase(services, user, purchase, { isShared: true });
      return { path: "/lists" };
    },
  },

  monthlyList: {
    title: "A shared list with every kind of item, and four stores",
    async run(services, user) {
      await grantPremium(services, user.id);
      const [, , coffee, apple, milk, oil, detergent] = await addPriceTable(
        services,
        user,
        ["Mercado Vila Nova", "Atacado Sul", "Super Ipê", "Empório Primavera"],
        [
          ["Arroz Branco Pampeano 5 kg", [2_390, null, 2_890, null]],
          ["Arroz Branco Dona Cida 5 kg", [2_590, 2_490, null, 2_990]],
          ["Café Pico Azul 500 g", [1_789, 2_149, 2_290, 1_820]],
          ["Maçã Fuji", [899, 949, 1_190, null], "kg"],
          ["Leite Integral Pasto Bom 1 L", [489, 519, 579, 549]],
          ["Azeite de Oliva Olival 500 ml", [4_290, 3_390, 4_490, null]],
          ["Detergente Neutro Brilha 500 ml", [279, 239, 299, 319]],
        ],
      );
      const listId = await addList(services, user, "Compra do mês", [
        ANY_BRAND_RICE,
        createItem(coffee, 2),
        createItem(apple, 1.5),
        createItem(milk, 12),
        createItem(oil),
        createNote("presente da vó"),
        { ...createItem(detergent, 3), checked: true },
      ]);
      const partner = await createTestUser(services, {
        displayName: "Bruno Lima",
      });
      const code = randomUUID();
      await createInvite(services, user, { listId, code, email: null });
      await acceptInvite(services, partner, { listId, code });
      return { path: `/list/${listId}`, listId };
    },
  },
} satisfies Scenarios;
