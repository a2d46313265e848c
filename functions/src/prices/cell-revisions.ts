import { randomUUID } from "node:crypto";

import type { Coordinates } from "@notinha/domain/geography/area";
import { getCellId } from "@notinha/domain/geography/cells";
import { cellRevisionSchema } from "@notinha/domain/prices/cell-revision";
import { uniq } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";

import { defineCollection } from "../core/collection";

const getCellRevisionCollection = defineCollection(
  "cellRevisions",
  cellRevisionSchema,
);

/** Tells the open apps near `stores` to refresh. Call it once a job, after the index is up to date. */
export async function signalPriceChange(
  firestore: Firestore,
  stores: Coordinates[],
): Promise<void> {
  await Promise.all(
    uniq(stores.map(getCellId)).map((cellId) =>
      getCellRevisionCollection(firestore)
        .doc(cellId)
        .set({ revision: randomUUID() }),
    ),
  );
}
