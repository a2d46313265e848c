import type { DocumentReference, Firestore } from "firebase-admin/firestore";

const MAX_BATCH_WRITE_COUNT = 500;
/** With one more document of 1 MiB, a batch stays under the 4 MiB that every Firestore client accepts. */
const MAX_BATCH_BYTES = 2_000_000;

type BatchWriter = {
  set: <Data extends object>(
    reference: DocumentReference<Data>,
    data: Data,
  ) => Promise<void>;
  delete: (reference: DocumentReference) => Promise<void>;
  flush: () => Promise<void>;
};

/** Unlike Firestore's `BulkWriter`, which sends 20 writes at a time whatever their size, it fills each request. */
export function createBatchWriter(firestore: Firestore): BatchWriter {
  let batch = firestore.batch();
  let writeCount = 0;
  let byteCount = 0;

  async function flush(): Promise<void> {
    const fullBatch = batch;
    batch = firestore.batch();
    writeCount = 0;
    byteCount = 0;
    await fullBatch.commit();
  }

  async function countWrite(writeBytes: number): Promise<void> {
    writeCount += 1;
    byteCount += writeBytes;
    if (writeCount >= MAX_BATCH_WRITE_COUNT || byteCount >= MAX_BATCH_BYTES)
      await flush();
  }

  return {
    set(reference, data) {
      batch.set(reference, data);
      return countWrite(JSON.stringify(data).length);
    },
    delete(reference) {
      batch.delete(reference);
      return countWrite(0);
    },
    flush,
  };
}
