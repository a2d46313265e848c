import { findCepPrefix } from "@notinha/domain/stores/address";
import {
  type StoreChoice,
  type StoreMatch,
  storeSummarySchema,
} from "@notinha/domain/stores/store";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { requireData } from "../core/collection";
import { getStoreCollection } from "../stores/collections";
import { requireCity } from "../stores/find-store";
import { locateAddress } from "../stores/locate-store";

/** Describes the chosen store for a receipt that shares no line, which must create and move nothing public. */
export async function getPrivateStore(
  firestore: Firestore,
  transaction: Transaction,
  choice: StoreChoice,
): Promise<StoreMatch> {
  const pinLocation = choice.pin && {
    ...choice.pin,
    locationPrecision: "exact" as const,
  };
  if (choice.type === "existing") {
    const store = requireData(
      await transaction.get(getStoreCollection(firestore).doc(choice.storeId)),
    );
    return storeSummarySchema.parse({
      ...store,
      ...choice.correction,
      ...pinLocation,
    });
  }
  const { name, address, cityId } = choice;
  const city = requireCity(cityId);
  const location =
    pinLocation ??
    (await locateAddress(
      firestore,
      { address, cepPrefix: findCepPrefix(address) },
      city,
    ));
  return { id: null, name, address, cityId, ...location };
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
