import { browserFileTransfer } from "@/dev/services/receipts/browser-file-transfer";
import { getSwitches, requestPermission } from "@/dev/switches";
import type { CoreServices } from "@/services/core/types";
import { createMediaStore } from "@/services/receipts/media-store";
import type { ScanServices } from "@/services/receipts/types";

function EmptyView(): null {
  return null;
}

/** The gallery is empty until a test replaces it with one that returns data URIs, which pass through unscaled. */
export function createTestScanServices({
  firebase,
}: CoreServices): ScanServices {
  return {
    camera: {
      getPermission: async () => getSwitches().cameraPermission,
      requestPermission: async () => requestPermission("cameraPermission"),
      ReceiptView: EmptyView,
      BarcodeView: EmptyView,
    },
    gallery: { pickPhotos: async () => [] },
    imageProcessor: {
      openFile: async (uri) => (await fetch(uri)).blob(),
      convertToJpeg: async (uri) => uri,
      deleteTemporaryFile: jest.fn(),
    },
    mediaStore: createMediaStore(firebase, browserFileTransfer),
    Calendar: EmptyView,
  };
}
