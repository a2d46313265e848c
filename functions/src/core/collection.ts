import { DOCUMENT_FORMAT_VERSION } from "@notinha/domain/deployment";
import { AppError } from "@notinha/domain/errors";
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from "firebase-admin/firestore";
import type { z } from "zod";

export type CollectionGetter<Data> = {
  (parent: Firestore | DocumentReference): CollectionReference<Data>;
  collectionId: string;
};

/** Declares a collection whose documents are validated on read and carry a format version. */
export function defineCollection<Data extends object>(
  collectionId: string,
  schema: z.ZodType<Data>,
): CollectionGetter<Data> {
  function getCollection(
    parent: Firestore | DocumentReference,
  ): CollectionReference<Data> {
    return parent.collection(collectionId).withConverter<Data>({
      toFirestore: (data: object) => ({
        ...data,
        formatVersion: DOCUMENT_FORMAT_VERSION,
      }),
      fromFirestore: (snapshot) => schema.parse(snapshot.data()),
    });
  }
  return Object.assign(getCollection, { collectionId });
}

function createNotFoundError({ ref }: DocumentSnapshot<unknown>): AppError {
  return new AppError("notFound", `No such document in ${ref.parent.id}`);
}

export function requireData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (!data) throw createNotFoundError(snapshot);
  return data;
}

/** Reports another user's document as missing, so that its existence is not revealed. */
export function requireOwnData<Data extends { userId: string }>(
  snapshot: DocumentSnapshot<Data>,
  userId: string,
): Data {
  const data = snapshot.data();
  if (data?.userId !== userId) throw createNotFoundError(snapshot);
  return data;
}

/** Reads the documents in one round trip, and returns the ones that exist, by id. */
export async function getDocumentsById<Data>(
  collection: CollectionReference<Data>,
  ids: string[],
  reader: Pick<Firestore, "getAll"> = collection.firestore,
): Promise<Map<string, Data>> {
  if (ids.length === 0) return new Map();
  const references = [...new Set(ids)].map(
    (id) => collection.doc(id) as DocumentReference,
  );
  const snapshots = await reader.getAll(...references);
  return new Map(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.id, snapshot.data() as Data]),
  );
}

/**
 * The result of a step inside a transaction. Firestore requires all reads before the first write,
 * so the step reads when it is called, and writes when `write` is. Await one step before the next:
 * a read that is in flight when contention aborts the transaction can fail with an error that is not retried.
 */
export type PreparedWrite<Result> = { result: Result; write: () => void };
