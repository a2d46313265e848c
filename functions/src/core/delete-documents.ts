import type { Query } from "firebase-admin/firestore";

const PAGE_SIZE = 100;

/** Deletes each document in a commit of its own: a commit is limited to 10 MiB, and counts the documents that it deletes. */
export async function deleteMatchingDocuments(
  query: Query<unknown>,
): Promise<void> {
  // An empty projection keeps large fields, such as images, out of memory.
  const pageQuery = query.select().limit(PAGE_SIZE);
  let documentCount: number;
  do {
    const { docs } = await pageQuery.get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    documentCount = docs.length;
  } while (documentCount === PAGE_SIZE);
}
