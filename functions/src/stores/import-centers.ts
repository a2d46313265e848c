import { chunk } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";

import { getDocumentsById } from "../core/collection";
import type { ImportReport } from "../imports/import-report";
import {
  readCepPrefixTable,
  readNeighborhoodTable,
  removeRepeatedNeighborhoods,
} from "./center-tables";
import {
  getCepPrefixCollection,
  getCityNeighborhoodCollection,
} from "./collections";

/** A city's document is usually under 5 KB, and São Paulo's 170 KB. */
const CITIES_PER_BATCH = 100;
const PREFIXES_PER_BATCH = 500;

/** Adds the file's neighbourhoods to their cities, and replaces those of the same name. */
export async function importNeighborhoods(
  firestore: Firestore,
  bytes: Buffer,
): Promise<ImportReport> {
  const { neighborhoodsByCityId, rowCount, rowErrors } =
    readNeighborhoodTable(bytes);
  const collection = getCityNeighborhoodCollection(firestore);
  for (const cities of chunk(
    Object.entries(neighborhoodsByCityId),
    CITIES_PER_BATCH,
  )) {
    const storedCities = await getDocumentsById(
      collection,
      cities.map(([cityId]) => cityId),
    );
    const batch = firestore.batch();
    for (const [cityId, neighborhoods] of cities)
      batch.set(collection.doc(cityId), {
        neighborhoods: removeRepeatedNeighborhoods([
          ...neighborhoods,
          ...(storedCities.get(cityId)?.neighborhoods ?? []),
        ]),
      });
    await batch.commit();
  }
  return { importedCount: rowCount, rowErrors };
}

export async function importCepPrefixes(
  firestore: Firestore,
  bytes: Buffer,
): Promise<ImportReport> {
  const { centersByPrefix, rowErrors } = readCepPrefixTable(bytes);
  const collection = getCepPrefixCollection(firestore);
  for (const centers of chunk([...centersByPrefix], PREFIXES_PER_BATCH)) {
    const batch = firestore.batch();
    for (const [prefix, center] of centers)
      batch.set(collection.doc(prefix), center);
    await batch.commit();
  }
  return { importedCount: centersByPrefix.size, rowErrors };
}
