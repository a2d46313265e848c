import { randomUUID } from "node:crypto";

import sharp from "sharp";

import type { ImageProcessor } from "@/services/receipts/types";

const files = new Map<string, Buffer>();

/** Returns the URI under which `memoryImageProcessor` finds `content`. */
export function addMemoryFile(content: Buffer): string {
  const uri = `memory://${randomUUID()}`;
  files.set(uri, content);
  return uri;
}

export function readMemoryFile(uri: string): Buffer {
  const content = files.get(uri);
  if (!content) throw new Error(`No memory file has the uri ${uri}`);
  return content;
}

/** Cannot decode HEIC, like some Android phones. */
export const memoryImageProcessor: ImageProcessor = {
  async openFile(uri) {
    const content = new Uint8Array(readMemoryFile(uri));
    return { size: content.length, arrayBuffer: async () => content.buffer };
  },
  deleteTemporaryFile: (uri) => files.delete(uri),
  async convertToJpeg(uri, { getOutputSize, getCropRegion, quality }) {
    const image = sharp(readMemoryFile(uri)).autoOrient();
    const { autoOrient } = await image.metadata();
    const size = getOutputSize(autoOrient);
    const { originX, originY, ...cropSize } = getCropRegion?.(size) ?? {
      originX: 0,
      originY: 0,
      ...size,
    };
    return addMemoryFile(
      await image
        .resize({ ...size, fit: "fill", kernel: "linear" })
        .extract({ left: originX, top: originY, ...cropSize })
        .jpeg({ quality: quality * 100 })
        .toBuffer(),
    );
  },
};
