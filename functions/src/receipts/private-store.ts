import { getCity } from "@notinha/domain/cities/cities";
import { AppError } from "@notinha/domain/errors";
import {
  type StoreChoice,
  type StoreMatch,
  storeSummarySchema,
} from "@notinha/domain/stores/store";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { requireData } from "../core/collection";
import { getStoreCollection } from "../stores/collections";

/** Describes the chosen store for a receipt that shares no line, which must create and move nothing public. */
export async function getPrivateStore(
  firestore: Firestore,
  transaction: Transaction,
  choice: StoreChoice,
): Promise<StoreMatch> {
  if (choice.type === "existing") {
    return storeSummarySchema.parse(
      requireData(
        await transaction.get(
          getStoreCollection(firestore).doc(choice.storeId),
        ),
      ),
    );
  }
  const { name, address, cityId, pin } = choice;
  const location = pin ?? getCity(cityId);
  if (!location)
    throw new AppError("invalidInput", `No city has cityId ${cityId}`);
  return {
    id: null,
    name,
    address,
    cityId,
    lat: location.lat,
    lng: location.lng,
    locationPrecision: pin ? "exact" : "city",
  };
}

/** Null for a store that publishing would create. */
export async function getChosenTaxId(
  firestore: Firestore,
  transaction: Transaction,
  choice: StoreChoice,
): Promise<string | null> {
  if (choice.type === "new") return null;
  return requireData(
    await transaction.get(getStoreCollection(firestore).doc(choice.storeId)),
  ).taxId;
}
