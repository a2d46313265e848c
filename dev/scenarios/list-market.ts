import { randomUUID } from "node:crypto";

import type { User } from "@notinha/domain/accounts/user";
import {
  createProductSubject,
  type ItemContent,
} from "@notinha/domain/lists/list-item";
import type { ProductSummary } from "@notinha/domain/products/product";
import { createHashId } from "@notinha/functions/core/hash";
import type { FunctionServices } from "@notinha/functions/core/services";
import { editList } from "@notinha/functions/lists/edit-list";

import { addProduct, addStore } from "@/test/support/catalog-factories";
import {
  processPendingJobs,
  publishPrice,
} from "@/test/support/price-factories";

/** About 850 m. */
const STORE_SPACING_DEGREES = 0.0077;

/** A product's name, and its price in centavos at each store. Null is no price. */
export type PriceRow = [name: string, prices: (number | null)[], unit?: "kg"];

/** Adds stores north of the user's city centre, with prices up to two days old. Running it again reuses them. */
export async function addMarket<const Rows extends readonly PriceRow[]>(
  services: FunctionServices,
  { homeCity }: User,
  storeNames: string[],
  rows: Rows,
): Promise<{ [Index in keyof Rows]: ProductSummary }> {
  if (!homeCity) throw new Error("The scenario requires a user with homeCity");
  const products = await Promise.all(
    rows.map(([canonicalName, , unit]) =>
      addProduct(services, {
        id: createHashId(canonicalName),
        canonicalName,
        unit: unit ?? "un",
      }),
    ),
  );
  for (const [storeIndex, name] of storeNames.entries()) {
    const store = await addStore(services, {
      id: createHashId(homeCity.id, name),
      name,
      cityId: homeCity.id,
      lat: homeCity.lat + (storeIndex + 1) * STORE_SPACING_DEGREES,
      lng: homeCity.lng,
    });
    for (const [index, product] of products.entries()) {
      const unitPriceCents = rows[index]?.[1][storeIndex];
      if (!unitPriceCents) continue;
      const ageInDays = (storeIndex + index) % 3;
      await publishPrice(services, {
        product,
        store,
        unitPriceCents,
        ageInDays,
      });
    }
  }
  await processPendingJobs(services);
  return products as { [Index in keyof Rows]: ProductSummary };
}

export function createItem(product: ProductSummary, qty = 1): ItemContent {
  return { subject: createProductSubject(product), qty, checked: false };
}

/** Returns the list's id. */
export async function addList(
  services: FunctionServices,
  owner: User,
  name: string,
  items: ItemContent[],
): Promise<string> {
  const listId = randomUUID();
  await editList(services, owner, {
    id: randomUUID(),
    listId,
    editedAt: services.clock.getTime(),
    change: { type: "create", name, items },
  });
  return listId;
}
