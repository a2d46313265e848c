import { AppError } from "@notinha/domain/errors";
import { Directory, File, Paths } from "expo-file-system";

import type { FileTransfer } from "./media-store";

/** The system empties the cache directory when storage runs low, and leaves it out of backups. */
function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, "receipt-images");
}

export const deviceFileTransfer: FileTransfer = {
  async upload(localUri, { url, ...options }) {
    const file = new File(localUri);
    if (!file.exists)
      throw new AppError("imageCorrupt", "localUri names no file");
    return (await file.upload(url, options)).body;
  },
  async download(fileName, { url, ...options }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    // Android leaves a partial file after a failure, so the final name is given only on success.
    const partialFile = await File.downloadFileAsync(
      url,
      new File(directory, `${fileName}.partial`),
      { ...options, idempotent: true },
    );
    const file = new File(directory, fileName);
    partialFile.moveSync(file, { overwrite: true });
    return file.uri;
  },
  findDownload(fileName) {
    const file = new File(getDownloadDirectory(), fileName);
    return file.exists ? file.uri : null;
  },
  deleteDownload(fileName) {
    const file = new File(getDownloadDirectory(), fileName);
    if (file.exists) file.delete();
  },
  deleteAllDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
