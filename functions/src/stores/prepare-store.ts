import type { Coordinates } from "@notinha/domain/geography/area";
import { geocodeAddress } from "@notinha/domain/stores/geocode-address";
import { applyPinVote } from "@notinha/domain/stores/pin-votes";
import {
  type StoreChoice,
  type StoreSummary,
  storeSummarySchema,
} from "@notinha/domain/stores/store";
import { describesAnotherStore } from "@notinha/domain/stores/store-identity";
import { areTaxIdsDifferent, parseTaxId } from "@notinha/domain/stores/tax-id";
import { normalizeText } from "@notinha/domain/text";
import { noop } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { type PreparedWrite, requireData } from "../core/collection";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import {
  getPinVoteCollection,
  getStoreCollection,
  type Store,
} from "./collections";
import {
  findStoreByDescription,
  findStoreByTaxId,
  requireCity,
} from "./find-store";
import { prepareStoreSave } from "./save-store";
import { listStoresInCity } from "./store-cells";

const MAX_PIN_VOTE_COUNT = 50;

/** A store id is repeated in every price cell, so it is kept short: 64 bits. */
const STORE_ID_LENGTH = 16;

type StoreRequest = {
  choice: StoreChoice;
  taxId: string | null;
  receiptId: string;
  userId: string;
};
type NewStoreChoice = Extract<StoreChoice, { type: "new" }>;
type ResolvedStore = { store: Store; isNew: boolean };

/** Concurrent publications of one store derive the same id, so that one creates it and the other finds it. */
function deriveStoreId(
  { cityId, name, address, pin }: NewStoreChoice,
  taxId: string | null,
): string {
  const location = normalizeText(address) || (pin && `${pin.lat},${pin.lng}`);
  const hash = taxId
    ? createHashId(taxId)
    : createHashId(cityId, normalizeText(name), location);
  return hash.slice(0, STORE_ID_LENGTH);
}

async function resolveNewStore(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  choice: NewStoreChoice,
  request: StoreRequest,
): Promise<ResolvedStore> {
  const city = requireCity(choice.cityId);
  const taxIdStore = await findStoreByTaxId(
    firestore,
    request.taxId,
    transaction,
  );
  if (taxIdStore && !describesAnotherStore(taxIdStore, choice))
    return { store: taxIdStore, isNew: false };

  const taxId = taxIdStore ? null : request.taxId;
  const id = deriveStoreId(choice, taxId);
  const cityStores = await listStoresInCity(firestore, city.id, transaction);
  const knownStore =
    (await transaction.get(getStoreCollection(firestore).doc(id))).data() ??
    (await findStoreByDescription(
      firestore,
      { ...choice, taxId },
      cityStores,
      transaction,
    ));
  if (knownStore) return { store: knownStore, isNew: false };

  const store: Store = {
    id,
    name: choice.name,
    address: choice.address,
    cityId: city.id,
    ...geocodeAddress(choice.address, city, cityStores),
    taxId,
    isPinConfirmed: false,
    isListed: true,
    isImported: false,
    createdFrom: request.receiptId,
    creatorId: request.userId,
    createdAt: clock.getTime(),
  };
  return { store, isNew: true };
}

async function resolveStore(
  services: FunctionServices,
  transaction: Transaction,
  request: StoreRequest,
): Promise<ResolvedStore> {
  const { choice } = request;
  if (choice.type === "new")
    return resolveNewStore(services, transaction, choice, request);
  const snapshot = await transaction.get(
    getStoreCollection(services.firestore).doc(choice.storeId),
  );
  return { store: requireData(snapshot), isNew: false };
}

async function preparePinVote(
  services: FunctionServices,
  transaction: Transaction,
  { store, isNew }: ResolvedStore,
  pin: Coordinates,
  userId: string,
): Promise<PreparedWrite<StoreSummary>> {
  const collection = getPinVoteCollection(services.firestore);
  const earlierVotes = await transaction.get(
    collection.where("storeId", "==", store.id).limit(MAX_PIN_VOTE_COUNT),
  );
  const vote = {
    ...pin,
    storeId: store.id,
    userId,
    createdAt: services.clock.getTime(),
  };
  const pinnedStore: Store = {
    ...store,
    ...applyPinVote(
      vote,
      earlierVotes.docs.map((snapshot) => snapshot.data()),
    ),
    locationPrecision: "exact",
    isListed: true,
  };
  const save = await prepareStoreSave(
    services,
    transaction,
    pinnedStore,
    isNew ? null : store,
  );
  return {
    result: save.result,
    write() {
      save.write();
      transaction.set(collection.doc(createHashId(store.id, userId)), vote);
    },
  };
}

/** Finds or creates the store that the user chose, and counts the pin that they placed. */
export async function prepareStore(
  services: FunctionServices,
  transaction: Transaction,
  request: StoreRequest,
): Promise<PreparedWrite<StoreSummary>> {
  const taxId = parseTaxId(request.taxId);
  const resolved = await resolveStore(services, transaction, {
    ...request,
    taxId,
  });
  const { store, isNew } = resolved;
  const { pin } = request.choice;
  const isReceiptFromStore = !areTaxIdsDifferent(store.taxId, taxId);
  if (pin && isReceiptFromStore && !store.isPinConfirmed)
    return preparePinVote(services, transaction, resolved, pin, request.userId);
  if (isNew) return prepareStoreSave(services, transaction, store, null);
  if (!store.isListed)
    return prepareStoreSave(
      services,
      transaction,
      { ...store, isListed: true },
      store,
    );
  return { result: storeSummarySchema.parse(store), write: noop };
}
