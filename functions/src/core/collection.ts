import { AppError } from "@notinha/domain/errors";
import {
  getFormatVersion,
  parseStoredDocument,
} from "@notinha/domain/stored-format";
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  FirestoreDataConverter,
  Transaction,
} from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import type { z } from "zod";

export type CollectionGetter<Data> = {
  (parent: Firestore | DocumentReference): CollectionReference<Data>;
  collectionId: string;
  formatVersion: number;
};

/** Validates a document when it is written and read, and migrates it to the version of `schema`. */
export function createConverter<Data extends object>(
  schema: z.ZodType<Data>,
): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data: object) => ({
      ...data,
      ...schema.parse(data),
      formatVersion: getFormatVersion(schema),
    }),
    fromFirestore: (snapshot) => parseStoredDocument(schema, snapshot),
  };
}

export function defineCollection<Data extends object>(
  collectionId: string,
  schema: z.ZodType<Data>,
): CollectionGetter<Data> {
  const converter = createConverter(schema);
  function getCollection(
    parent: Firestore | DocumentReference,
  ): CollectionReference<Data> {
    return parent.collection(collectionId).withConverter(converter);
  }
  return Object.assign(getCollection, {
    collectionId,
    formatVersion: getFormatVersion(schema),
  });
}

/** Returns undefined for a document that is missing, or that its schema refuses, which is logged. */
export function findData<Data>(
  snapshot: DocumentSnapshot<Data>,
): Data | undefined {
  try {
    return snapshot.data();
  } catch (error) {
    logger.error("Skipped an unreadable document", {
      path: snapshot.ref.path,
      reason: String(error),
    });
    return undefined;
  }
}

/** Leaves out missing and unreadable documents, so that one of them fails no request. */
export function listData<Data>(snapshots: DocumentSnapshot<Data>[]): Data[] {
  return snapshots.flatMap((snapshot) => findData(snapshot) ?? []);
}

/** Rewrites the whole document, because Firestore's `update` would skip validation and migration. */
export function updateDocument<Data>(
  transaction: Transaction,
  snapshot: DocumentSnapshot<Data>,
  changes: Partial<NoInfer<Data>>,
): void {
  transaction.set(snapshot.ref, { ...requireData(snapshot), ...changes });
}

/** `updateDocument` in a transaction of its own. A missing document stays missing. */
export function updateDocumentIfExists<Data>(
  reference: DocumentReference<Data>,
  changes: Partial<NoInfer<Data>>,
): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) updateDocument(transaction, snapshot, changes);
  });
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

/** Reads the documents in one round trip, and returns the readable ones, by id. */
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
    snapshots.flatMap((snapshot) => {
      const data = findData(snapshot) as Data | undefined;
      return data ? [[snapshot.id, data] as const] : [];
    }),
  );
}

/**
 * The result of a step inside a transaction. Firestore requires all reads before the first write,
 * so the step reads when it is called, and writes when `write` is. Await one step before the next:
 * a read that is in flight when contention aborts the transaction can fail with an error that is not retried.
 */
export type PreparedWrite<Result> = { result: Result; write: () => void };
