/** Private storage for receipt images. A path has the form `{userId}/{receiptId}/{fileName}`. */
export type MediaStorage = {
  write: (path: string, content: Buffer) => Promise<void>;
  /** Returns null when there is no file at `path`. */
  read: (path: string) => Promise<Buffer | null>;
  /** Deletes the file at `path`, or every file below it. */
  delete: (path: string) => Promise<void>;
};
