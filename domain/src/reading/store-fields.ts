import { difference, meanBy } from "es-toolkit";

import {
  MAX_STORE_ADDRESS_LENGTH,
  MAX_STORE_NAME_LENGTH,
} from "../stores/store";
import type { ClassifiedRow } from "./classify-row";
import { joinAddressRows, selectAddressRows } from "./find-address";
import { findStoreName } from "./find-store-name";
import { readIssuerText, selectIssuerRows } from "./issuer-rows";

export type StoreFields = {
  storeName: string | null;
  address: string | null;
  /** The mean of the recogniser's confidence in the two, where a missing one counts 0. */
  confidence: number;
  /** The issuer's texts other than its address. */
  nameTexts: string[];
};

export function findStoreFields(headerRows: ClassifiedRow[]): StoreFields {
  const rows = selectIssuerRows(headerRows).map(readIssuerText);
  const addressRows = selectAddressRows(rows);
  const address = joinAddressRows(addressRows);
  const addressIndex = addressRows[0]
    ? rows.indexOf(addressRows[0])
    : rows.length;
  const name = findStoreName(
    difference(rows.slice(0, addressIndex), addressRows),
    difference(rows.slice(addressIndex), addressRows),
    address,
  );
  const addressConfidence = meanBy(addressRows, (row) => row.confidence) || 0;
  return {
    storeName: name?.text.slice(0, MAX_STORE_NAME_LENGTH) ?? null,
    address: address.slice(0, MAX_STORE_ADDRESS_LENGTH) || null,
    confidence: ((name?.confidence ?? 0) + addressConfidence) / 2,
    nameTexts: difference(rows, addressRows).map(({ text }) => text),
  };
}
