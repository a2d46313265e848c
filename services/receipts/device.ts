import { DeviceCalendar } from "./calendar";
import { deviceCamera } from "./camera";
import { deviceFileTransfer } from "./file-transfer";
import { deviceGallery } from "./gallery";
import { deviceImageProcessor } from "./image-processor";
import { createMediaStore } from "./media-store";
import type { ScanServices } from "./types";
import type { CoreServices } from "../core/types";

export function createScanServices({ firebase }: CoreServices): ScanServices {
  return {
    camera: deviceCamera,
    gallery: deviceGallery,
    imageProcessor: deviceImageProcessor,
    mediaStore: createMediaStore(firebase, deviceFileTransfer),
    Calendar: DeviceCalendar,
  };
}
