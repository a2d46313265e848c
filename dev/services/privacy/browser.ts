import type { ArchiveFile, PrivacyServices } from "@/services/privacy/types";

/** A download stands in for the share sheet. */
function createArchiveFile(fileName: string): ArchiveFile {
  let chunks: Uint8Array<ArrayBuffer>[] = [];
  return {
    append: (bytes) => void chunks.push(bytes),
    async share() {
      const href = URL.createObjectURL(
        new Blob(chunks, { type: "application/zip" }),
      );
      Object.assign(document.createElement("a"), {
        href,
        download: fileName,
      }).click();
    },
    delete() {
      chunks = [];
    },
  };
}

export function createBrowserPrivacyServices(): PrivacyServices {
  return { createArchiveFile };
}
