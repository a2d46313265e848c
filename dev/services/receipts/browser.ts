import type { CoreServices } from "@/services/core/types";
import { convertToJpeg } from "@/services/receipts/convert-to-jpeg";
import { createMediaStore } from "@/services/receipts/media-store";
import type { ScanServices } from "@/services/receipts/types";

import { getSwitches, requestPermission } from "../../switches";
import { BrowserCalendar } from "./browser-calendar";
import { browserFileTransfer } from "./browser-file-transfer";
import { SampleBarcodeView } from "./sample-barcode-view";
import { SampleReceiptView } from "./sample-camera";

/** Accepts any file, so that every refusal of the image checks can be tried. */
function pickFiles(maxCount: number): Promise<string[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map((file) => URL.createObjectURL(file)),
      );
    input.click();
  });
}

export function createBrowserScanServices({
  firebase,
}: CoreServices): ScanServices {
  return {
    camera: {
      getPermission: async () => getSwitches().cameraPermission,
      requestPermission: async () => requestPermission("cameraPermission"),
      ReceiptView: SampleReceiptView,
      BarcodeView: SampleBarcodeView,
    },
    gallery: { pickPhotos: pickFiles },
    imageProcessor: {
      openFile: async (uri) => (await fetch(uri)).blob(),
      convertToJpeg,
      deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
    },
    mediaStore: createMediaStore(firebase, browserFileTransfer),
    Calendar: BrowserCalendar,
  };
}
