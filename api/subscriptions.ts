import type { AppError } from "@notinha/domain/errors";
import { parseStoredDocument } from "@notinha/domain/stored-format";
import { attempt } from "es-toolkit";
import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from "firebase/firestore";
import type { z } from "zod";

import { convertToAppError } from "./request";

export type Observer<Data> = {
  onData: (data: Data) => void;
  onError: (error: AppError) => void;
};

/** Starts listening, and returns the function that stops it. */
export type Subscription<Data> = (observer: Observer<Data>) => () => void;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Firestore's cache starts empty at every launch, so offline it reports that nothing exists.
 * Snapshots are therefore ignored until the server has answered once.
 */
function createSnapshotObserver<
  Snapshot extends { metadata: SnapshotMetadata },
  Data,
>(
  { onData, onError }: Observer<Data>,
  parseSnapshot: (snapshot: Snapshot) => Data,
): { next: (snapshot: Snapshot) => void; error: (error: unknown) => void } {
  let hasServerData = false;
  return {
    next(snapshot) {
      hasServerData ||= !snapshot.metadata.fromCache;
      if (!hasServerData) return;
      try {
        onData(parseSnapshot(snapshot));
      } catch (error) {
        onError(convertToAppError(error));
      }
    },
    error: (error) => onError(convertToAppError(error)),
  };
}

/** Leaves out a document that `schema` refuses, so that it does not hide the others. */
export function createQuerySubscription<Data>(
  query: Query,
  schema: z.ZodType<Data>,
): Subscription<Data[]> {
  return (observer) =>
    onSnapshot(
      query,
      LISTEN_OPTIONS,
      createSnapshotObserver(observer, (snapshot: QuerySnapshot) =>
        snapshot.docs.flatMap((document) => {
          const [, data] = attempt(() => parseStoredDocument(schema, document));
          return data ?? [];
        }),
      ),
    );
}

/** Reports null for a document that is missing or is not the user's to read: the rules refuse both alike. */
export function createDocumentSubscription<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
): Subscription<Data | null> {
  return ({ onData, onError }) =>
    onSnapshot(
      reference,
      LISTEN_OPTIONS,
      createSnapshotObserver(
        {
          onData,
          onError: (error) =>
            error.code === "forbidden" ? onData(null) : onError(error),
        },
        (snapshot: DocumentSnapshot) =>
          snapshot.exists() ? parseStoredDocument(schema, snapshot) : null,
      ),
    );
}
