import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

export async function* iteratePages<Data>(
  query: Query<Data>,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let pageQuery = query.limit(pageSize);
  while (true) {
    const { docs } = await pageQuery.get();
    yield docs;
    if (docs.length < pageSize) return;
    pageQuery = query.limit(pageSize).startAfter(docs.at(-1));
  }
}
