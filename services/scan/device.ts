import { File } from "expo-file-system";

import type { CoreServices } from "../core/types";
import { DeviceCalendar } from "./calendar";
import { deviceCamera } from "./camera";
import { convertToJpeg } from "./convert-to-jpeg";
import { deviceFileTransfer } from "./file-transfer";
import { deviceGallery } from "./gallery";
import { createMediaStore } from "./media-store";
import type { ScanServices } from "./types";

export function createScanServices({ firebase }: CoreServices): ScanServices {
  return {
    camera: deviceCamera,
    gallery: deviceGallery,
    imageProcessor: {
      openFile: async (uri) => new File(uri),
      convertToJpeg,
    },
    mediaStore: createMediaStore(firebase, deviceFileTransfer),
    Calendar: DeviceCalendar,
  };
}
