import assert from "node:assert";

import type { User } from "@notinha/domain/accounts/user";
import type { ProductSummary } from "@notinha/domain/products/product";

import {
  buildThreshold,
  listAlerts,
  listNotifiedPrices,
} from "@/test/support/alert-factories";
import { TEST_DATE } from "@/test/support/backend";
import { addProduct } from "@/test/support/catalog-factories";
import {
  addListMember,
  addListOwner,
  readList,
} from "@/test/support/list-backend";
import {
  buildEdit,
  buildItem,
  buildRemoveEdit,
  buildWriteEdit,
  LIST_ID,
} from "@/test/support/list-factories";
import { listNotifications } from "@/test/support/notification-factories";
import { grantPremium } from "@/test/support/premium-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import {
  processPendingJobs,
  setReceiptObservations,
} from "@/test/support/price-factories";

import { createUpgradeTask } from "../../core/upgrade-documents";
import { deleteUserLists } from "../../lists/delete-user-lists";
import { markProductMerged } from "../../products/update-product";
import { getAlertCollection } from "../collections";
import { syncProductAlerts } from "../sync-product-alerts";

const backend = setUpPriceBackend();
let owner: User;

beforeEach(async () => {
  owner = await addListOwner(backend, [buildItem(backend.product.id)]);
  await watchList(owner);
});

async function watchList(user: User): Promise<void> {
  await grantPremium(backend.services, user.id);
  await backend.callOperation(user, "setListAlert", { listId: LIST_ID });
}

async function lowerPrice(
  product: ProductSummary = backend.product,
): Promise<void> {
  await backend.addPrice(499, { product });
  await backend.addPrice(379, { product });
}

test("a cheaper item notifies with the list's name", async () => {
  await lowerPrice();

  expect(await listNotifications(backend.services, owner.id)).toMatchObject([
    {
      targetId: backend.product.id,
      unitPriceCents: 379,
      listName: "Compra do mês",
    },
  ]);
});

test("an item that another member adds later notifies", async () => {
  const member = await addListMember(backend, owner);
  const product = await addProduct(backend.services);
  await backend.callOperation(
    member,
    "editList",
    buildWriteEdit(buildItem(product.id)),
  );

  await lowerPrice(product);

  expect(await listNotifiedPrices(backend.services, owner.id)).toEqual([379]);
});

test("a removed item does not notify", async () => {
  const itemId = (await readList(backend))?.items[0]?.id ?? "";
  await backend.callOperation(owner, "editList", buildRemoveEdit(itemId));

  await lowerPrice();

  expect(await listNotifiedPrices(backend.services, owner.id)).toEqual([]);
});

test("a product with its own alert and on a watched list notifies once", async () => {
  await backend.callOperation(owner, "setProductAlert", {
    productId: backend.product.id,
    condition: buildThreshold(400),
  });

  await lowerPrice();

  expect(await listNotifiedPrices(backend.services, owner.id)).toEqual([379]);
});

test("an item follows its product into a merge", async () => {
  const target = await addProduct(backend.services);
  await markProductMerged(backend.services, backend.product.id, target.id);
  await syncProductAlerts(backend.services, backend.product.id);

  await lowerPrice(target);

  expect(await listNotifiedPrices(backend.services, owner.id)).toEqual([379]);
});

test("a free member cannot watch the list", async () => {
  const member = await addListMember(backend, owner);

  await expect(
    backend.callOperation(member, "setListAlert", { listId: LIST_ID }),
  ).rejects.toMatchObject({
    code: "premiumRequired",
  });
});

test("a user who is not a member cannot watch the list", async () => {
  await expect(watchList(backend.user)).rejects.toMatchObject({
    code: "notFound",
  });
});

test("a removed member's alert is deleted", async () => {
  const member = await addListMember(backend, owner);
  await watchList(member);

  await backend.callOperation(
    owner,
    "editList",
    buildEdit({ type: "removeMember", userId: member.id }),
  );

  expect(await listAlerts(backend.services, member.id)).toEqual([]);
});

test("a deleted list's alert is deleted", async () => {
  await backend.callOperation(owner, "editList", buildEdit({ type: "delete" }));

  expect(await listAlerts(backend.services, owner.id)).toEqual([]);
});

test("the owner's account deletion deletes the members' alerts", async () => {
  const member = await addListMember(backend, owner);
  await watchList(member);

  await deleteUserLists(backend.services, owner.id);

  expect(await listAlerts(backend.services, member.id)).toEqual([]);
});

describe("an any-brand item of coffee at 18.00", () => {
  async function addCoffeePrice(
    canonicalName: string,
    unitPriceCents: number,
  ): Promise<ProductSummary> {
    const product = await addProduct(backend.services, { canonicalName });
    await backend.addPrice(unitPriceCents, { product });
    return product;
  }

  let coffee: ProductSummary;

  beforeEach(async () => {
    coffee = await addCoffeePrice("Café Pilão 500 g", 1800);
    const { kind, size, unit, category } = coffee;
    assert(kind);
    await backend.callOperation(
      owner,
      "editList",
      buildWriteEdit({
        subject: { type: "anyBrand", kind, size, unit, category },
        qty: 1,
        checked: false,
      }),
    );
  });

  test("a drop of that brand notifies", async () => {
    await backend.addPrice(1700, { product: coffee });

    expect(await listNotifiedPrices(backend.services, owner.id)).toEqual([
      1700,
    ]);
  });

  test("a cheaper brand that is created later notifies", async () => {
    await addCoffeePrice("Café Melitta 500 g", 1600);

    expect(await listNotifiedPrices(backend.services, owner.id)).toEqual([
      1600,
    ]);
  });

  test("a drop of a brand that still costs more does not notify", async () => {
    const product = await addCoffeePrice("Café Melitta 500 g", 2200);

    await backend.addPrice(1900, { product });

    expect(await listNotifiedPrices(backend.services, owner.id)).toEqual([]);
  });

  test("one receipt that lowers two brands to one price notifies once", async () => {
    const otherBrand = await addCoffeePrice("Café Melitta 500 g", 1900);

    await setReceiptObservations(backend.services, "receipt-1", {
      userId: "buyer",
      storeId: backend.store.id,
      observedAt: TEST_DATE,
      observedTime: null,
      lines: [coffee, otherBrand].map(({ id }) => ({
        lineId: id,
        productId: id,
        unitPriceCents: 1500,
        discountCents: 0,
        edited: false,
      })),
    });
    await processPendingJobs(backend.services);

    expect(await listNotifiedPrices(backend.services, owner.id)).toEqual([
      1500,
    ]);
  });

  test.each([
    [1000, []],
    [850, [850]],
  ])("half the size at %i notifies %j", async (unitPriceCents, expected) => {
    await addCoffeePrice("Café Melitta 250 g", unitPriceCents);

    expect(await listNotifiedPrices(backend.services, owner.id)).toEqual(
      expected,
    );
  });

  test("an alert of version 1 notifies after maintenance", async () => {
    const { services } = backend;
    const [{ kinds, kindFamilies, ...alert }] = await listAlerts(
      services,
      owner.id,
    );
    await services.firestore.doc(`alerts/${alert.id}`).set({
      ...alert,
      anyBrandItemIds: ["anyBrand:cafe:500g"],
      formatVersion: 1,
    });
    await createUpgradeTask(getAlertCollection)(services);

    await addCoffeePrice("Café Melitta 500 g", 1600);

    expect(await listNotifiedPrices(services, owner.id)).toEqual([1600]);
  });
});

test("an item of 2 kg of beans notifies for a pack of any variety", async () => {
  const subject = {
    type: "anyBrand",
    kind: "Feijão",
    size: null,
    unit: "kg",
    category: "grains",
  };
  await backend.callOperation(
    owner,
    "editList",
    buildWriteEdit({ subject, qty: 2, checked: false }),
  );

  await lowerPrice(
    await addProduct(backend.services, {
      canonicalName: "Feijão Preto Camil 1 kg",
    }),
  );

  expect(await listNotifiedPrices(backend.services, owner.id)).toEqual([379]);
});
