import type { FileTransfer } from "@/services/receipts/media-store";

const downloadUris = new Map<string, string>();

/** `fetch` reports no progress, which a transfer to the local emulator does not need. */
export const browserFileTransfer: FileTransfer = {
  async upload(localUri, { url, headers, signal }) {
    const body = await (await fetch(localUri)).blob();
    return (await fetch(url, { method: "POST", headers, body, signal })).text();
  },
  async download(fileName, { url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok)
      throw new Error(`The download has status ${response.status}`);
    const uri = URL.createObjectURL(await response.blob());
    downloadUris.set(fileName, uri);
    return uri;
  },
  findDownload: (fileName) => downloadUris.get(fileName) ?? null,
  deleteDownload: (fileName) => downloadUris.delete(fileName),
  deleteAllDownloads: () => downloadUris.clear(),
};
