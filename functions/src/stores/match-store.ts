import type { User } from "@notinha/domain/accounts/user";
import { findCepPrefix } from "@notinha/domain/stores/address";
import {
  describePrintedStore,
  type PrintedHeader,
} from "@notinha/domain/stores/printed-store";
import {
  type PrintedStore,
  type StoreMatch,
  storeMatchSchema,
} from "@notinha/domain/stores/store";
import { parseTaxId } from "@notinha/domain/stores/tax-id";

import type { FunctionServices } from "../core/services";
import { addReading } from "./add-reading";
import { buildUnnamedStore } from "./build-store";
import { findPrintedStore } from "./find-printed-store";
import { findStoreByTaxId } from "./find-store";
import { findCepCenter, improveLocation } from "./locate-store";
import { loadOwnNames } from "./name-proposals";

/** Stands for the ids that only publishing assigns. */
const PREVIEW_ID = "preview";

/** Returns the store as publishing would leave it, or null when the user has to be asked, and what the header says. */
export async function matchStore(
  { firestore, clock }: FunctionServices,
  header: PrintedHeader,
  user: Pick<User, "id" | "homeCity">,
): Promise<{ store: StoreMatch | null; printedStore: PrintedStore }> {
  const taxId = parseTaxId(header.taxId);
  const [taxIdStore, cepCenter, applyOwnName] = await Promise.all([
    findStoreByTaxId(firestore, taxId),
    findCepCenter(firestore, findCepPrefix(header.address ?? "")),
    loadOwnNames(firestore, user.id),
  ]);
  const { printedStore, city } = describePrintedStore(
    header,
    user.homeCity?.id ?? null,
    cepCenter,
  );
  const knownStore =
    taxIdStore ??
    (city &&
      (await findPrintedStore(firestore, { ...printedStore, taxId }, city)));
  const isIdentified = taxId !== null || printedStore.name !== null;
  const previousStore =
    knownStore ??
    (city && isIdentified
      ? { ...buildUnnamedStore(PREVIEW_ID, city, clock.getTime()), taxId }
      : null);
  if (!previousStore) return { store: null, printedStore };

  const store = await improveLocation(
    firestore,
    await addReading(firestore, previousStore, printedStore, PREVIEW_ID),
    previousStore,
  );
  return {
    store: storeMatchSchema.parse({
      ...applyOwnName(store),
      id: knownStore?.id ?? null,
    }),
    printedStore,
  };
}
