import type { StoreOutcomes, StoreSummary } from "@notinha/domain/stores/store";
import { areTaxIdsDifferent, parseTaxId } from "@notinha/domain/stores/tax-id";
import {
  findTypedTexts,
  hasTypedText,
  type TypedTexts,
} from "@notinha/domain/stores/typed-texts";
import type { Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { addReading } from "./add-reading";
import type { Store } from "./collections";
import { requireCity } from "./find-store";
import { improveLocation } from "./locate-store";
import { applyProposal, prepareTypedTexts } from "./name-proposals";
import { preparePinVote } from "./pin-votes";
import { resolveStore, type StoreRequest } from "./resolve-store";
import { prepareStoreSave } from "./save-store";

type PreparedStore = {
  /** As the user sees it, with a name that they typed and others may not see yet. */
  store: StoreSummary;
  taxId: string | null;
  outcomes: StoreOutcomes;
};

/** A city that was only assumed can be corrected by the user whose receipt created the store. */
function selectCityId(store: Store, { choice, userId }: StoreRequest): string {
  const isAssumed =
    store.locationPrecision !== "exact" &&
    store.readings.every(({ cityId }) => cityId === null);
  return choice.type === "new" && isAssumed && store.creatorId === userId
    ? choice.cityId
    : store.cityId;
}

function getNameOutcome(
  typedTexts: TypedTexts | null,
  ownProposal: TypedTexts | undefined,
  isOtherStore: boolean,
): StoreOutcomes["nameOutcome"] {
  if (!hasTypedText(typedTexts)) return null;
  if (isOtherStore) return "otherStore";
  return hasTypedText(ownProposal) ? "pending" : "applied";
}

function getPinOutcome(
  store: Store,
  isOtherStore: boolean,
): StoreOutcomes["pinOutcome"] {
  if (isOtherStore) return "otherStore";
  return store.isPinConfirmed ? "locked" : "applied";
}

/** Finds or creates the store that the user chose, and improves it by the receipt's header, what they typed and their pin. */
export async function prepareStore(
  services: FunctionServices,
  transaction: Transaction,
  request: StoreRequest,
): Promise<PreparedWrite<PreparedStore>> {
  const { firestore } = services;
  const { choice, receiptId, userId } = request;
  const receiptTaxId = parseTaxId(request.taxId);
  const {
    store: previousStore,
    isNew,
    printedStore,
    taxId,
  } = await resolveStore(services, transaction, {
    ...request,
    taxId: receiptTaxId,
  });
  const isOtherStore = areTaxIdsDifferent(taxId, receiptTaxId);

  const listedStore = {
    ...previousStore,
    taxId,
    cityId: selectCityId(previousStore, request),
    isListed: true,
  };
  const readStore = printedStore
    ? await addReading(firestore, listedStore, printedStore, receiptId)
    : listedStore;

  const typedTexts = findTypedTexts(
    choice,
    readStore,
    request.printedStore,
    requireCity(readStore.cityId),
  );
  const naming = await prepareTypedTexts(services, transaction, readStore, {
    typedTexts: isOtherStore ? null : typedTexts,
    printedStore,
    userId,
  });
  const { store: namedStore, ownProposal } = naming.result;

  const pinOutcome = choice.pin && getPinOutcome(namedStore, isOtherStore);
  const pinVote =
    choice.pin && pinOutcome === "applied"
      ? await preparePinVote(
          services,
          transaction,
          namedStore,
          choice.pin,
          userId,
        )
      : null;
  // A typed address locates a new store even while its text is private.
  const { address } = isNew
    ? applyProposal(namedStore, ownProposal)
    : namedStore;
  const store =
    pinVote?.result ??
    (await improveLocation(firestore, namedStore, previousStore, address));

  const save = await prepareStoreSave(
    services,
    transaction,
    store,
    isNew ? null : previousStore,
  );
  return {
    result: {
      store: applyProposal(save.result, ownProposal),
      taxId,
      outcomes: {
        nameOutcome: getNameOutcome(typedTexts, ownProposal, isOtherStore),
        pinOutcome,
      },
    },
    write() {
      save.write();
      naming.write();
      pinVote?.write();
    },
  };
}
