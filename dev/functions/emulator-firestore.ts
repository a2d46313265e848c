import type { App } from "firebase-admin/app";
import { type Firestore, getFirestore } from "firebase-admin/firestore";

/**
 * By default the client sends a failed read again whatever its error, even one that a lock timeout aborted. Firestore
 * answers that the "transaction has expired", which `runTransaction` retries. The emulator answers "Transaction is
 * invalid or closed", which it does not. With this setting, the original ABORTED reaches `runTransaction`.
 *
 * Not for production: the setting restarts an interrupted query without a cursor, which repeats documents.
 */
export function createEmulatorFirestore(app: App): Firestore {
  const firestore = getFirestore(app);
  firestore.settings({ gaxServerStreamingRetries: true });
  return firestore;
}
