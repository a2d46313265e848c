/** Private storage for receipt images. A path starts with `{userId}/{receiptId}/`. */
export type MediaStorage = {
  write: (path: string, content: Buffer) => Promise<void>;
  /** Returns null when there is no file at `path`. */
  read: (path: string) => Promise<Buffer | null>;
  /** Deletes every file below `path`. */
  deleteDirectory: (path: string) => Promise<void>;
};
