import { AppError } from "@notinha/domain/errors";
import {
  checkImage,
  checkImageFileSize,
} from "@notinha/domain/receipts/image-checks";
import {
  getSharpnessSampleSize,
  getSharpnessStrip,
  getUploadSize,
} from "@notinha/domain/receipts/scan/photo-size";
import { isBlurry } from "@notinha/domain/receipts/scan/sharpness";
import { decode as decodeJpeg } from "jpeg-js";

import type { ImageProcessor } from "@/services/receipts/types";

// The server encodes the photo again. At quality 0.85, the two losses together garbled small print.
const UPLOAD_OPTIONS = { getOutputSize: getUploadSize, quality: 0.95 };
const SAMPLE_OPTIONS = {
  getOutputSize: getSharpnessSampleSize,
  getCropRegion: getSharpnessStrip,
  quality: 0.9,
};
const JPEG_FIRST_BYTE = 0xff;

/** A photo that passed the image checks and is ready to upload. */
export type PreparedPhoto = { uri: string; isBlurry: boolean };

async function readImageFile(
  processor: ImageProcessor,
  uri: string,
): Promise<Uint8Array> {
  const file = await processor.openFile(uri);
  checkImageFileSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}

async function downscalePhoto(
  processor: ImageProcessor,
  originalUri: string,
): Promise<PreparedPhoto> {
  const uri = await processor.convertToJpeg(originalUri, UPLOAD_OPTIONS);
  const sampleUri = await processor.convertToJpeg(uri, SAMPLE_OPTIONS);
  const sample = decodeJpeg(await readImageFile(processor, sampleUri), {
    useTArray: true,
  });
  [originalUri, sampleUri].forEach(processor.deleteTemporaryFile);
  return { uri, isBlurry: isBlurry(sample) };
}

/** Checks after downscaling, because the user cannot choose the size of the camera's files. */
export async function prepareCameraPhoto(
  processor: ImageProcessor,
  uri: string,
): Promise<PreparedPhoto> {
  const photo = await downscalePhoto(processor, uri);
  checkImage(await readImageFile(processor, photo.uri));
  return photo;
}

export async function prepareGalleryPhoto(
  processor: ImageProcessor,
  uri: string,
): Promise<PreparedPhoto> {
  const content = await readImageFile(processor, uri);
  checkImage(content);
  try {
    return await downscalePhoto(processor, uri);
  } catch (cause) {
    // Android before version 9 has no HEIC decoder, so the server converts the original.
    if (content[0] !== JPEG_FIRST_BYTE) return { uri, isBlurry: false };
    throw new AppError("imageCorrupt", "The JPEG file cannot be decoded", {
      cause,
    });
  }
}

/** Prepares one file at a time, because each holds a full-size bitmap. A refused file does not stop the others. */
export async function prepareGalleryPhotos(
  processor: ImageProcessor,
  uris: string[],
): Promise<{ photos: PreparedPhoto[]; errors: unknown[] }> {
  const photos: PreparedPhoto[] = [];
  const errors: unknown[] = [];
  for (const uri of uris) {
    try {
      photos.push(await prepareGalleryPhoto(processor, uri));
    } catch (error) {
      errors.push(error);
      processor.deleteTemporaryFile(uri);
    }
  }
  return { photos, errors };
}
