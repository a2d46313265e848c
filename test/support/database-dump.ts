import type { DocumentReference, Firestore } from "firebase-admin/firestore";

/** Returns every document below `parent`, subcollections included, by path. */
export async function dumpDocuments(
  parent: Firestore | DocumentReference,
): Promise<Record<string, unknown>> {
  const documents: Record<string, unknown> = {};
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      Object.assign(
        documents,
        snapshot.exists ? { [reference.path]: snapshot.data() } : {},
        await dumpDocuments(reference),
      );
    }
  }
  return documents;
}

/** Returns the paths of the documents whose path or content contains any of `values`, in any case. */
export async function findDocumentsContaining(
  firestore: Firestore,
  values: string[],
): Promise<string[]> {
  return Object.entries(await dumpDocuments(firestore))
    .filter((entry) =>
      values.some((value) =>
        JSON.stringify(entry).toLowerCase().includes(value.toLowerCase()),
      ),
    )
    .map(([path]) => path);
}
