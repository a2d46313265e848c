import { randomUUID } from "node:crypto";

import { describeProduct } from "@notinha/domain/products/describe-product";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import type { FunctionServices } from "@notinha/functions/core/services";
import { writeProduct } from "@notinha/functions/products/collections";
import type { Store } from "@notinha/functions/stores/collections";
import { prepareStoreSave } from "@notinha/functions/stores/save-store";

import { TEST_CITY } from "./backend";

/** The brand, category, size and kind follow `canonicalName` unless they are given. */
export function buildProduct(
  overrides: Partial<ProductSummary> = {},
): ProductSummary {
  const { canonicalName = "Arroz Branco Camil 5 kg", unit = "un" } = overrides;
  return {
    id: randomUUID(),
    canonicalName,
    unit,
    barcode: null,
    imageUrl: null,
    ...describeProduct(canonicalName, unit),
    ...overrides,
  };
}

/** A store with an exact location at the centre of TEST_CITY. */
export function buildStore(
  overrides: Partial<StoreSummary> = {},
): StoreSummary {
  return {
    id: randomUUID(),
    name: "Mercado Bom Dia",
    address: "Rua das Flores, 100 - Centro",
    cityId: TEST_CITY.id,
    lat: TEST_CITY.lat,
    lng: TEST_CITY.lng,
    locationPrecision: "exact",
    ...overrides,
  };
}

export async function addProduct(
  { firestore }: FunctionServices,
  overrides: Partial<ProductSummary> = {},
): Promise<ProductSummary> {
  const product = buildProduct(overrides);
  const batch = firestore.batch();
  writeProduct(firestore, batch, { ...product, mergedIntoId: null });
  await batch.commit();
  return product;
}

/** Stores of one cell contend for its document, so add them one after another. */
export function addStore(
  services: FunctionServices,
  overrides: Partial<Store> = {},
): Promise<StoreSummary> {
  const store: Store = {
    ...buildStore(),
    taxId: null,
    isPinConfirmed: false,
    createdFrom: null,
    creatorId: null,
    createdAt: services.clock.getTime(),
    ...overrides,
  };
  return services.firestore.runTransaction(async (transaction) => {
    const save = await prepareStoreSave(services, transaction, store, null);
    save.write();
    return save.result;
  });
}
