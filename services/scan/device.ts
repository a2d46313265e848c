import { attempt } from "es-toolkit";
import { File, Paths } from "expo-file-system";

import type { CoreServices } from "../core/types";
import { DeviceCalendar } from "./calendar";
import { deviceCamera } from "./camera";
import { convertToJpeg } from "./convert-to-jpeg";
import { deviceFileTransfer } from "./file-transfer";
import { deviceGallery } from "./gallery";
import { createMediaStore } from "./media-store";
import type { ScanServices } from "./types";

/** The check on the directory guarantees that a user's original is never deleted. */
function deleteTemporaryFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) attempt(() => new File(uri).delete());
}

export function createScanServices({ firebase }: CoreServices): ScanServices {
  return {
    camera: deviceCamera,
    gallery: deviceGallery,
    imageProcessor: {
      openFile: async (uri) => new File(uri),
      convertToJpeg,
      deleteTemporaryFile,
    },
    mediaStore: createMediaStore(firebase, deviceFileTransfer),
    Calendar: DeviceCalendar,
  };
}
