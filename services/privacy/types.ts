/** A temporary file that is written in order and then handed to the user. */
export type ArchiveFile = {
  append: (bytes: Uint8Array<ArrayBuffer>) => void;
  /** Opens the share sheet. It can be called again. */
  share: () => Promise<void>;
  delete: () => void;
};

export type PrivacyServices = {
  createArchiveFile: (fileName: string) => ArchiveFile;
};
