import { imageDimensionsFromData } from "image-dimensions";

import { AppError } from "../errors";

export const MIN_IMAGE_SIDE_PX = 800;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
/** Just above the 8160 × 6144 pixels of a 50 MP phone camera. */
const MAX_IMAGE_PIXEL_COUNT = 52_000_000;

const ACCEPTED_FORMATS = ["jpeg", "heic"];

export type ImageDimensions = { width: number; height: number };

/** Separate from `checkImage`, so that an oversized file is refused before it is read. */
export function checkImageFileSize(byteCount: number): void {
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new AppError(
      "imageFileTooLarge",
      `The file has ${byteCount} bytes; the limit is ${MAX_IMAGE_BYTES}`,
    );
  }
}

/** Checks the file's header without decoding it. The dimensions are as stored, before any EXIF rotation. */
export function checkImage(content: Uint8Array): ImageDimensions {
  checkImageFileSize(content.length);
  const header = imageDimensionsFromData(content);
  if (!header || !ACCEPTED_FORMATS.includes(header.type)) {
    throw new AppError(
      "imageFormatUnsupported",
      `The format is ${header?.type ?? "unknown"}, not JPEG or HEIC`,
    );
  }
  const { width, height } = header;
  if (Math.min(width, height) < MIN_IMAGE_SIDE_PX) {
    throw new AppError(
      "imageTooSmall",
      `The image is ${width} × ${height}; the minimum side is ${MIN_IMAGE_SIDE_PX}`,
    );
  }
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new AppError(
      "imageTooManyPixels",
      `The image is ${width} × ${height}; the limit is ${MAX_IMAGE_PIXEL_COUNT} pixels`,
    );
  }
  return { width, height };
}
