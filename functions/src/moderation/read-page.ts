import type { CollectionReference, Query } from "firebase-admin/firestore";

import { listData, requireData } from "../core/collection";

export const PAGE_SIZE = 30;

/** The cursor is a document's id, because the value that orders the query can be private. */
export async function readPage<Data>(
  collection: CollectionReference<Data>,
  query: Query<Data>,
  cursor: string | null,
): Promise<{ documents: Data[]; nextCursor: string | null }> {
  let pageQuery = query.limit(PAGE_SIZE + 1);
  if (cursor) {
    const cursorSnapshot = await collection.doc(cursor).get();
    requireData(cursorSnapshot);
    pageQuery = pageQuery.startAfter(cursorSnapshot);
  }
  const { docs } = await pageQuery.get();
  const page = docs.slice(0, PAGE_SIZE);
  return {
    documents: listData(page),
    nextCursor: docs.length > PAGE_SIZE ? (page.at(-1)?.id ?? null) : null,
  };
}
