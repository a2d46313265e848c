import { randomUUID } from "node:crypto";

import { getObservationCollection } from "@notinha/functions/prices/collections";

import { TEST_CITY } from "@/test/support/backend";
import { addProduct } from "@/test/support/catalog-factories";

import type { AccessFixture } from "../access-fixture";
import {
  ANY_USER,
  createEmptyInput,
  findUserDocumentId,
  MODERATOR,
  type OperationRows,
} from "./row";

function getObservationId({ backend, user }: AccessFixture): Promise<string> {
  return findUserDocumentId(
    getObservationCollection(backend.services.firestore),
    user.id,
  );
}

async function createMerge({ backend, product }: AccessFixture) {
  const source = await addProduct(backend.services, {
    canonicalName: "Arroz Agulh Vale 5 kg",
  });
  return {
    actionId: randomUUID(),
    sourceProductId: source.id,
    targetProductId: product.id,
  };
}

export const MODERATION_ROWS = {
  countQueuedPrices: [MODERATOR, createEmptyInput],
  listQueuedPrices: [MODERATOR, () => ({ queue: "flagged", cursor: null })],
  findPrices: [
    MODERATOR,
    ({ product }) => ({ productId: product.id, storeId: null, cursor: null }),
  ],
  getPriceContext: [
    MODERATOR,
    async (fixture) => ({ observationId: await getObservationId(fixture) }),
  ],
  setPriceHidden: [
    MODERATOR,
    async (fixture) => ({
      actionId: randomUUID(),
      observationId: await getObservationId(fixture),
      hidden: true,
    }),
  ],
  reportName: [
    ANY_USER,
    ({ store }) => ({
      subjectType: "store",
      subjectId: store.id,
      reason: "other",
    }),
  ],
  countQueuedNames: [MODERATOR, createEmptyInput],
  listQueuedNames: [MODERATOR, () => ({ queue: "reported" })],
  dismissName: [
    MODERATOR,
    ({ store }) => ({
      actionId: randomUUID(),
      queue: "reported",
      entryId: `store_${store.id}`,
      subjectType: "store",
      subjectId: store.id,
    }),
  ],
  findCities: [MODERATOR, () => ({ query: "curitiba" })],
  findStores: [MODERATOR, () => ({ cityId: TEST_CITY.id, query: "" })],
  listNeighboringStores: [MODERATOR, ({ store }) => ({ storeId: store.id })],
  editStore: [
    MODERATOR,
    ({ store }) => ({
      actionId: randomUUID(),
      storeId: store.id,
      name: "Boa Vista",
      address: store.address,
      pin: null,
    }),
  ],
  findProducts: [MODERATOR, () => ({ query: "arroz" })],
  renameProduct: [
    MODERATOR,
    ({ product }) => ({
      actionId: randomUUID(),
      productId: product.id,
      name: "Arroz Vale 5 kg",
    }),
  ],
  mergeProducts: [MODERATOR, createMerge],
  listModerationActions: [MODERATOR, () => ({ cursor: null })],
} satisfies OperationRows;
