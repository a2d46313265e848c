import { randomUUID } from "node:crypto";

import type { QueueName } from "@notinha/domain/moderation/operations";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { range } from "es-toolkit";

import { setUpTestBackend, TEST_DATE } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import {
  addModerator,
  type TestModerator,
} from "@/test/support/moderation-factories";
import {
  addPrice,
  type PriceOptions,
  publishPrice,
  TEST_AREA,
} from "@/test/support/price-factories";

import { getAreaPrices } from "../../prices/area-prices";
import { PAGE_SIZE } from "../read-page";

const backend = setUpTestBackend();
let moderator: TestModerator;
let product: ProductSummary;
let store: StoreSummary;

beforeEach(async () => {
  moderator = await addModerator(backend);
  product = await addProduct(backend.services);
  store = await addStore(backend.services);
});

function addStorePrice(
  unitPriceCents: number,
  options?: Partial<PriceOptions>,
) {
  return addPrice(backend.services, {
    product,
    store,
    unitPriceCents,
    ...options,
  });
}

function listQueue(queue: QueueName, cursor: string | null = null) {
  return backend.callOperation(moderator, "listQueuedPrices", {
    queue,
    cursor,
  });
}

function setHidden(observationId: string, hidden: boolean) {
  return backend.callOperation(moderator, "setPriceHidden", {
    actionId: randomUUID(),
    observationId,
    hidden,
  });
}

async function getShownPriceCents() {
  const prices = await getAreaPrices(backend.services, [product.id], TEST_AREA);
  return prices.get(product.id)?.[0]?.unitPriceCents;
}

test("a reported price is queued with its reason, product and store", async () => {
  await addStorePrice(2590);
  await backend.callOperation(await backend.addUser(), "reportPrice", {
    productId: product.id,
    storeId: store.id,
    observedAt: TEST_DATE,
    unitPriceCents: 2590,
    reason: "wrongStore",
  });

  expect((await listQueue("flagged")).prices).toMatchObject([
    { unitPriceCents: 2590, flagReasons: ["wrongStore"], product, store },
  ]);
});

test("each queue counts only its own prices", async () => {
  await addStorePrice(2550);
  await addStorePrice(2590, { edited: true });
  await addStorePrice(2490, { edited: true });
  await addStorePrice(25900);

  expect(
    await backend.callOperation(moderator, "countQueuedPrices", {}),
  ).toEqual({ flagged: 0, outlier: 1, edited: 2 });
});

test("no response names the contributor, the receipt or the time of day", async () => {
  const { id } = await addStorePrice(2590, {
    edited: true,
    userId: "contributor-id",
    receiptId: "receipt-id",
    observedTime: "18:42",
  });
  await addStorePrice(2490, {
    userId: "contributor-id",
    observedTime: "18:42",
  });

  const responses = JSON.stringify([
    await listQueue("edited"),
    await backend.callOperation(moderator, "getPriceContext", {
      observationId: id,
    }),
  ]);

  expect(responses).toContain(id);
  expect(responses).not.toMatch(/contributor-id|receipt-id|18:42|publishedAt/);
});

test("an outlier's context has the median and the history without it", async () => {
  await addStorePrice(2400, { ageInDays: 2 });
  await addStorePrice(2600, { ageInDays: 1 });
  const outlier = await addStorePrice(25900);

  expect(
    await backend.callOperation(moderator, "getPriceContext", {
      observationId: outlier.id,
    }),
  ).toMatchObject({
    medianCents: 2500,
    history: [{ medianCents: 2400 }, { medianCents: 2600 }],
    storePrices: [{ unitPriceCents: 2600 }, { unitPriceCents: 2400 }],
  });
});

test("hiding a price brings back the previous one", async () => {
  await addStorePrice(2590, { ageInDays: 2 });
  const { id } = await addStorePrice(1990, { edited: true });

  await setHidden(id, true);

  expect(await getShownPriceCents()).toBe(2590);
});

test("a hidden price moves from its queue to the hidden prices", async () => {
  const { id } = await addStorePrice(1990, { edited: true });

  await setHidden(id, true);

  expect((await listQueue("edited")).prices).toEqual([]);
  expect((await listQueue("hidden")).prices).toMatchObject([{ id }]);
});

test("restoring an outlier shows it", async () => {
  await addStorePrice(2590, { ageInDays: 2 });
  const outlier = await addStorePrice(9990);

  await setHidden(outlier.id, false);

  expect(await getShownPriceCents()).toBe(9990);
});

test("the next page continues after a price that was decided meanwhile", async () => {
  const ids = [];
  for (const index of range(PAGE_SIZE + 1))
    ids.push(
      await publishPrice(backend.services, {
        product,
        store,
        unitPriceCents: 2590 + index,
        edited: true,
      }),
    );
  const { nextCursor } = await listQueue("edited");
  await setHidden(String(nextCursor), true);

  expect(await listQueue("edited", nextCursor)).toMatchObject({
    prices: [{ id: ids[0] }],
    nextCursor: null,
  });
});

test("a double click on Restore records one action and no error", async () => {
  const { id } = await addStorePrice(2590);
  await setHidden(id, true);
  const input = { actionId: randomUUID(), observationId: id, hidden: false };

  await Promise.all([
    backend.callOperation(moderator, "setPriceHidden", input),
    backend.callOperation(moderator, "setPriceHidden", input),
  ]);

  const { actions } = await backend.callOperation(
    moderator,
    "listModerationActions",
    { cursor: null },
  );
  expect(
    actions.filter(({ change }) => change.type === "showPrice"),
  ).toMatchObject([{ isCompleted: true }]);
});

describe("findPrices", () => {
  async function findAmounts(storeId: string | null) {
    const { prices } = await backend.callOperation(moderator, "findPrices", {
      productId: product.id,
      storeId,
      cursor: null,
    });
    return prices.map(({ unitPriceCents }) => unitPriceCents);
  }

  beforeEach(async () => {
    await addStorePrice(2590, { ageInDays: 1 });
    await addStorePrice(2490, { store: await addStore(backend.services) });
  });

  test("lists the prices that are in no queue, newest first", async () => {
    expect(await findAmounts(null)).toEqual([2490, 2590]);
  });

  test("lists only the chosen store's prices", async () => {
    expect(await findAmounts(store.id)).toEqual([2590]);
  });
});
