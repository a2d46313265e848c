import { AppError } from "@notinha/domain/errors";
import type { Coordinates } from "@notinha/domain/geography/area";
import { applyPinVote, isPinNearCity } from "@notinha/domain/stores/pin-votes";
import type {
  Firestore,
  QueryDocumentSnapshot,
  Transaction,
} from "firebase-admin/firestore";

import { listData, type PreparedWrite } from "../core/collection";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { getPinVoteCollection, type Store } from "./collections";
import { requireCity } from "./find-store";

const MAX_PIN_VOTE_COUNT = 50;

export async function readPinVotes(
  firestore: Firestore,
  transaction: Transaction,
  storeId: string,
): Promise<QueryDocumentSnapshot<Coordinates & { userId: string }>[]> {
  const { docs } = await transaction.get(
    getPinVoteCollection(firestore)
      .where("storeId", "==", storeId)
      .limit(MAX_PIN_VOTE_COUNT),
  );
  return docs;
}

export function requirePinNearCity(pin: Coordinates, cityId: string): void {
  if (!isPinNearCity(pin, requireCity(cityId)))
    throw new AppError(
      "pinOutsideCity",
      `The pin is too far from cityId ${cityId}`,
    );
}

/** Counts the user's pin, and returns the store at the location that the votes give it. */
export async function preparePinVote(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  store: Store,
  pin: Coordinates,
  userId: string,
): Promise<PreparedWrite<Store>> {
  requirePinNearCity(pin, store.cityId);
  const earlierVotes = listData(
    await readPinVotes(firestore, transaction, store.id),
  );
  const vote = {
    ...pin,
    storeId: store.id,
    userId,
    createdAt: clock.getTime(),
  };
  return {
    result: {
      ...store,
      ...applyPinVote(vote, earlierVotes),
      locationPrecision: "exact",
    },
    write: () =>
      transaction.set(
        getPinVoteCollection(firestore).doc(createHashId(store.id, userId)),
        vote,
      ),
  };
}
