import { areAddressesAlike } from "@notinha/domain/stores/address";
import type { PrintedStore, StoreChoice } from "@notinha/domain/stores/store";
import { describesAnotherStore } from "@notinha/domain/stores/store-identity";
import { areStoreNamesAlike } from "@notinha/domain/stores/store-name";
import { createNeutralName } from "@notinha/domain/stores/store-texts";
import { normalizeText } from "@notinha/domain/text";
import type { Transaction } from "firebase-admin/firestore";

import { findData, requireData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { buildUnnamedStore, deriveStoreId } from "./build-store";
import { getStoreCollection, type Store } from "./collections";
import { findPrintedStore } from "./find-printed-store";
import {
  findStoreByDescription,
  findStoreByTaxId,
  requireCity,
} from "./find-store";
import { listStoresInCity } from "./store-cells";

export type StoreRequest = {
  choice: StoreChoice;
  taxId: string | null;
  printedStore: PrintedStore | null;
  receiptId: string;
  userId: string;
};
type NewStoreChoice = Extract<StoreChoice, { type: "new" }>;

type ResolvedStore = {
  store: Store;
  isNew: boolean;
  /** The receipt's header, when it is this store's. */
  printedStore: PrintedStore | null;
  /** The tax id that the store has after this receipt. */
  taxId: string | null;
};

/** Concurrent publications of one store derive the same id, so that one creates it and the other finds it. */
function deriveChoiceId(
  { cityId, name, address, pin }: NewStoreChoice,
  taxId: string | null,
): string {
  const location = normalizeText(address) || (pin && `${pin.lat},${pin.lng}`);
  return taxId
    ? deriveStoreId(taxId)
    : deriveStoreId(cityId, normalizeText(name), location);
}

/** A user who replaces both the printed name and the printed address describes another store. */
function isPrintReplaced(
  { name, address }: PrintedStore,
  choice: NewStoreChoice,
): boolean {
  return (
    name !== null &&
    address !== "" &&
    choice.address !== "" &&
    !areStoreNamesAlike(name, choice.name) &&
    !areAddressesAlike(address, choice.address)
  );
}

async function findChosenStore(
  { firestore }: FunctionServices,
  transaction: Transaction,
  choice: NewStoreChoice,
  taxId: string | null,
): Promise<Store | null> {
  const city = requireCity(choice.cityId);
  const reference = getStoreCollection(firestore).doc(
    deriveChoiceId(choice, taxId),
  );
  const store = findData(await transaction.get(reference));
  // A neutral name identifies nothing.
  if (store || choice.name === createNeutralName(choice.address, city))
    return store ?? null;
  const cityStores = await listStoresInCity(firestore, city.id, transaction);
  return findStoreByDescription(
    firestore,
    { ...choice, taxId },
    cityStores,
    transaction,
  );
}

async function resolveNewStore(
  services: FunctionServices,
  transaction: Transaction,
  choice: NewStoreChoice,
  request: StoreRequest,
): Promise<ResolvedStore> {
  const { firestore, clock } = services;
  const city = requireCity(choice.cityId);
  const taxIdStore = await findStoreByTaxId(
    firestore,
    request.taxId,
    transaction,
  );
  const isAddressPrinted = choice.address === request.printedStore?.address;
  if (
    taxIdStore &&
    (isAddressPrinted || !describesAnotherStore(taxIdStore, choice))
  )
    return { ...request, store: taxIdStore, isNew: false };

  const taxId = taxIdStore ? null : request.taxId;
  // The city that the user chose replaces a misread one.
  const printedStore =
    request.printedStore &&
    !taxIdStore &&
    !isPrintReplaced(request.printedStore, choice)
      ? {
          ...request.printedStore,
          cityId: request.printedStore.cityId && city.id,
        }
      : null;
  const printedMatch =
    printedStore &&
    (await findPrintedStore(
      firestore,
      { ...printedStore, taxId },
      city,
      transaction,
    ));
  if (printedMatch)
    return {
      store: printedMatch,
      isNew: false,
      printedStore,
      taxId: printedMatch.taxId ?? taxId,
    };

  const knownStore = await findChosenStore(
    services,
    transaction,
    choice,
    taxId,
  );
  if (knownStore)
    return {
      store: knownStore,
      isNew: false,
      printedStore: null,
      taxId: knownStore.taxId,
    };
  const store = {
    ...buildUnnamedStore(deriveChoiceId(choice, taxId), city, clock.getTime()),
    createdFrom: request.receiptId,
    creatorId: request.userId,
  };
  return { store, isNew: true, printedStore, taxId };
}

/** A store gains a tax id only from a header that describes it, never by being picked from the list. */
async function resolveExistingStore(
  { firestore }: FunctionServices,
  transaction: Transaction,
  storeId: string,
  { taxId, printedStore }: StoreRequest,
): Promise<ResolvedStore> {
  const store = requireData(
    await transaction.get(getStoreCollection(firestore).doc(storeId)),
  );
  const resolved = { store, isNew: false, printedStore, taxId: store.taxId };
  if (!printedStore || (taxId && taxId === store.taxId)) return resolved;

  const printedMatch =
    (await findStoreByTaxId(firestore, taxId, transaction)) ??
    (await findPrintedStore(
      firestore,
      { ...printedStore, taxId },
      requireCity(store.cityId),
      transaction,
    ));
  return printedMatch?.id === store.id
    ? { ...resolved, taxId: store.taxId ?? taxId }
    : { ...resolved, printedStore: null };
}

/** Finds the store that the user chose, or builds it without a name. `request.taxId` must be parsed. */
export function resolveStore(
  services: FunctionServices,
  transaction: Transaction,
  request: StoreRequest,
): Promise<ResolvedStore> {
  const { choice } = request;
  return choice.type === "new"
    ? resolveNewStore(services, transaction, choice, request)
    : resolveExistingStore(services, transaction, choice.storeId, request);
}
