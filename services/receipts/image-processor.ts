import { attempt } from "es-toolkit";
import { File, Paths } from "expo-file-system";

import { convertToJpeg } from "./convert-to-jpeg";
import type { ImageProcessor } from "./types";

/** The check on the directory guarantees that a user's original is never deleted. */
function deleteTemporaryFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) attempt(() => new File(uri).delete());
}

export const deviceImageProcessor: ImageProcessor = {
  openFile: async (uri) => new File(uri),
  convertToJpeg,
  deleteTemporaryFile,
};
