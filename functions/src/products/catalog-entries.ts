import {
  catalogRowSchema,
  formatCatalogName,
} from "@notinha/domain/products/catalog-entry";
import { createReading } from "@notinha/domain/products/name-readings";
import { improveName } from "@notinha/domain/products/stored-product";
import { chunk } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getDocumentsById } from "../core/collection";
import type { ImportReport } from "../imports/import-report";
import { readTable } from "../imports/read-table";
import { getCatalogEntryCollection } from "./collections";
import { loadCatalogIndex } from "./load-catalog";
import { changeProduct } from "./update-product";

const BATCH_SIZE = 500;

/** Returns the lines, each with the operator's catalogue's name for its barcode when `needsName` holds for it. */
export async function addImportedNames<Line extends { barcode: string | null }>(
  firestore: Firestore,
  lines: Line[],
  needsName: (line: Line) => boolean,
  transaction?: Transaction,
): Promise<(Line & { importedName: string | null })[]> {
  const entries = await getDocumentsById(
    getCatalogEntryCollection(firestore),
    lines.filter(needsName).flatMap(({ barcode }) => barcode ?? []),
    transaction,
  );
  return lines.map((line) => ({
    ...line,
    importedName: entries.get(line.barcode ?? "")?.name ?? null,
  }));
}

/** Stores a name for each barcode of a catalogue file, and offers it to the product that already has that barcode. */
export async function importCatalog(
  firestore: Firestore,
  bytes: Buffer,
): Promise<ImportReport> {
  const { rows, rowErrors } = readTable(bytes, catalogRowSchema);
  const namesByBarcode = new Map(
    rows.map((row) => [row.gtin, formatCatalogName(row)]),
  );
  for (const entries of chunk([...namesByBarcode], BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const [barcode, name] of entries)
      batch.set(getCatalogEntryCollection(firestore).doc(barcode), { name });
    await batch.commit();
  }

  const index = await loadCatalogIndex({ firestore });
  for (const [barcode, name] of namesByBarcode) {
    const product = index.getProductByBarcode(barcode);
    if (product?.barcode === barcode)
      await changeProduct(firestore, product.id, (storedProduct) =>
        improveName(storedProduct, [createReading(name, "import")]),
      );
  }
  return { importedCount: namesByBarcode.size, rowErrors };
}
