import type { FunctionServices } from "@notinha/functions/core/services";

/** Returns the ids of the collections that have a document with this `userId`. */
export async function findUserDocuments(
  { firestore }: FunctionServices,
  { userId }: { userId: string },
): Promise<string[]> {
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) =>
      collection.where("userId", "==", userId).select().limit(1).get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.parent.id));
}
