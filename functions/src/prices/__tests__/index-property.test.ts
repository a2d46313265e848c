import { randomUUID } from "node:crypto";

import { judgeSamples } from "@notinha/domain/prices/outliers";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { groupBy, keyBy } from "es-toolkit";
import fc from "fast-check";

import { createTestBackend, TEST_CITY } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import {
  addPrice,
  processPendingJobs,
  publishPrice,
  setReceiptObservations,
  TEST_AREA,
} from "@/test/support/price-factories";

import { listData } from "../../core/collection";
import type { FunctionServices } from "../../core/services";
import {
  getIndexingJobCollection,
  type IndexingTask,
} from "../../index-queue/collections";
import { updateStore } from "../../stores/update-store";
import { getAreaPrices } from "../area-prices";
import { getObservationCollection } from "../collections";
import { processIndexingJob } from "../../indexing/indexing-jobs";
import { writeIndexingJob } from "../../index-queue/job-writers";
import { createSamples } from "../price-samples";
import { INDEX_COLLECTION_IDS, rebuildPriceIndex } from "../rebuild-index";
import {
  mergeProductObservations,
  setObservationHidden,
} from "../../moderation/update-observations";

type Scenario = {
  services: FunctionServices;
  products: ProductSummary[];
  stores: StoreSummary[];
  publications: { receiptId: string; observationId: string }[];
  /** The tasks of the jobs that have run, for replay. */
  tasks: IndexingTask[];
};

/** Selects an element of whatever exists when the step runs. */
const selector = fc.nat(100);

const stepArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constantFrom("publish", "publish", "correct"),
      publication: selector,
      product: selector,
      store: selector,
      // The extremes are outliers, and the ages cover two years.
      unitPriceCents: fc.constantFrom(100, 480, 500, 520, 2000),
      ageInDays: fc.constantFrom(0, 0, 1, 8, 25, 60, 90),
      edited: fc.constantFrom(false, false, false, true),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant("processJob"), job: selector }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("setHidden"),
      publication: selector,
      hidden: fc.boolean(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant("replay"), task: selector }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant("withdraw"),
      publication: selector,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant("moveStore"),
      store: selector,
      latOffset: fc.constantFrom(0, 1, 2),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant("merge"), source: selector }),
  },
);
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function selectItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Removes the selected item, and returns it in an array that is empty when `items` is. */
function takeItem<Item>(items: Item[], index: number): Item[] {
  return items.splice(index % items.length, 1);
}

async function runStep(
  { services, products, stores, publications, tasks }: Scenario,
  step: Step,
): Promise<void> {
  switch (step.type) {
    case "publish":
    case "correct": {
      const [corrected] =
        step.type === "correct" ? takeItem(publications, step.publication) : [];
      const receiptId = corrected?.receiptId ?? randomUUID();
      const options = {
        ...step,
        receiptId,
        product: selectItem(products, step.product),
        store: selectItem(stores, step.store),
      };
      publications.push({
        receiptId,
        observationId: await publishPrice(services, options),
      });
      return;
    }
    case "processJob": {
      const { docs } = await getIndexingJobCollection(services.firestore)
        .orderBy("retryAt")
        .limit(100)
        .get();
      if (docs.length === 0) return;
      const job = selectItem(docs, step.job);
      tasks.push(job.data().task);
      return processIndexingJob(services, job.id);
    }
    case "replay":
      if (tasks.length === 0) return;
      await services.firestore.runTransaction(async (transaction) =>
        writeIndexingJob(services, transaction, selectItem(tasks, step.task)),
      );
      return;
    case "setHidden":
      if (publications.length === 0) return;
      return setObservationHidden(
        services,
        selectItem(publications, step.publication).observationId,
        step.hidden,
      );
    case "withdraw":
      for (const { receiptId } of takeItem(publications, step.publication))
        await setReceiptObservations(services, receiptId, null);
      return;
    case "moveStore": {
      const pin = { lat: TEST_CITY.lat + step.latOffset, lng: TEST_CITY.lng };
      await updateStore(services, selectItem(stores, step.store).id, {
        name: null,
        address: null,
        pin,
      });
      return;
    }
    case "merge":
      return mergeProductObservations(
        services,
        selectItem(products, step.source).id,
        selectItem(products, step.source + 1).id,
      );
  }
}

async function readIndex({
  firestore,
}: FunctionServices): Promise<Record<string, unknown>> {
  const snapshots = await Promise.all(
    INDEX_COLLECTION_IDS.map((id) =>
      firestore.collectionGroup(id).limit(1000).get(),
    ),
  );
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) =>
      docs.map((doc) => [doc.ref.path, doc.data()]),
    ),
  );
}

/** Runs `run` against a new backend with two products and two stores. */
async function runScenario<Result>(
  run: (scenario: Scenario) => Promise<Result>,
): Promise<Result> {
  const { services, dispose } = createTestBackend();
  try {
    return await run({
      services,
      products: [await addProduct(services), await addProduct(services)],
      stores: [await addStore(services), await addStore(services)],
      publications: [],
      tasks: [],
    });
  } finally {
    await dispose();
  }
}

async function listObservations({ firestore }: FunctionServices) {
  return listData(
    (await getObservationCollection(firestore).limit(100).get()).docs,
  );
}

/** Returns the observations whose stored verdict differs from one reached from scratch. */
async function listMisjudgedSamples({ services, stores }: Scenario) {
  const observations = await listObservations(services);
  const storesById = new Map(stores.map((store) => [store.id, store]));
  const storedById = keyBy(observations, ({ id }) => id);
  return Object.values(groupBy(observations, ({ productId }) => productId))
    .flatMap((group) => judgeSamples(createSamples(group, storesById)))
    .filter(({ id, hidden }) => storedById[id]?.hidden !== hidden);
}

test("after any sequence of changes, with jobs late, reordered or replayed, verdicts and index equal rebuilt ones", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
    (steps) =>
      runScenario(async (scenario) => {
        const { services } = scenario;
        for (const step of steps) await runStep(scenario, step);
        await processPendingJobs(services);
        const incrementalIndex = await readIndex(services);

        await rebuildPriceIndex(services);

        expect(await listMisjudgedSamples(scenario)).toEqual([]);
        expect(incrementalIndex).toEqual(await readIndex(services));
      }),
  );

  await fc.assert(property, { seed: 4, numRuns: 12, endOnFailure: true });
}, 300_000);

test("the visible prices do not depend on the order of publication", async () => {
  const purchaseArbitrary = fc.record({
    unitPriceCents: fc.constantFrom(100, 110, 390, 500, 2000, 2100),
    ageInDays: fc.constantFrom(0, 1, 20, 45),
    store: selector,
    userId: fc.constantFrom("ana", "bia", "caio"),
    edited: fc.constantFrom(false, false, true),
  });
  // Each purchase has its own printed time, because publication order breaks a tie.
  const ordersArbitrary = fc
    .array(purchaseArbitrary, { minLength: 5, maxLength: 8 })
    .map((purchases) =>
      purchases.map((purchase, index) => ({
        ...purchase,
        observedTime: `10:0${index}`,
      })),
    )
    .chain((purchases) =>
      fc.tuple(
        fc.constant(purchases),
        fc.shuffledSubarray(purchases, { minLength: purchases.length }),
      ),
    );

  const property = fc.asyncProperty(ordersArbitrary, async (orders) => {
    const [first, second] = await Promise.all(
      orders.map((purchases) =>
        runScenario(async ({ services, products, stores }) => {
          const product = selectItem(products, 0);
          for (const purchase of purchases)
            await addPrice(services, {
              ...purchase,
              product,
              store: selectItem(stores, purchase.store),
            });
          const areaPrices = await getAreaPrices(
            services,
            [product.id],
            TEST_AREA,
          );
          return {
            visibleTimes: (await listObservations(services))
              .filter(({ hidden }) => !hidden)
              .map(({ orderKey }) => orderKey.split(" ")[1])
              .sort(),
            latestAmounts: areaPrices
              .get(product.id)
              ?.map(({ unitPriceCents }) => unitPriceCents)
              .sort(),
          };
        }),
      ),
    );

    expect(second).toEqual(first);
  });

  await fc.assert(property, { seed: 4, numRuns: 6, endOnFailure: true });
}, 300_000);
