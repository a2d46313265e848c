import { randomUUID } from "node:crypto";

import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import fc from "fast-check";

import { createTestBackend, TEST_CITY } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import {
  processPendingJobs,
  publishPrice,
  setReceiptObservations,
} from "@/test/support/price-factories";

import type { FunctionServices } from "../../core/services";
import { updateStore } from "../../stores/update-store";
import { getIndexingJobCollection, type IndexingTask } from "../collections";
import { processIndexingJob } from "../indexing-jobs";
import { writeIndexingJob } from "../job-writers";
import { INDEX_COLLECTION_IDS, rebuildPriceIndex } from "../rebuild-index";
import {
  mergeProductObservations,
  setObservationHidden,
} from "../update-observations";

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
      // The extremes are outliers, and the ages cover three months.
      unitPriceCents: fc.constantFrom(100, 480, 500, 520, 2000),
      ageInDays: fc.constantFrom(0, 0, 1, 8, 25, 60),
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

test("after any sequence of changes, with jobs late, reordered or replayed, the index equals a rebuilt one", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
    async (steps) => {
      const { services, dispose } = createTestBackend();
      try {
        const products = [
          await addProduct(services),
          await addProduct(services),
        ];
        const stores = [await addStore(services), await addStore(services)];
        const scenario: Scenario = {
          services,
          products,
          stores,
          publications: [],
          tasks: [],
        };
        for (const step of steps) await runStep(scenario, step);
        await processPendingJobs(services);
        const incrementalIndex = await readIndex(services);

        await rebuildPriceIndex(services);

        expect(incrementalIndex).toEqual(await readIndex(services));
      } finally {
        await dispose();
      }
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 12, endOnFailure: true });
}, 180_000);
