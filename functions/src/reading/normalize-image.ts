import sharp, { type Sharp } from "sharp";

/** A stored image must fit in one Firestore document. */
export const MAX_STORED_IMAGE_BYTES = 900_000;

/** Keeps the text of a 150-line receipt legible. */
const MAX_STORED_PIXEL_COUNT = 8_000_000;
const MAX_WEBP_SIDE = 16_383;
const THUMBNAIL_SIDE = 192;
const WEBP_QUALITY = 80;
const REDUCED_WEBP_QUALITY = 50;
/** Encoding delays every upload, so speed matters more than the last few bytes. */
const WEBP_EFFORT = 1;
const RETRY_SCALE = 0.8;

// The cache would keep the decoders of earlier photos, each with up to 300 MB.
sharp.cache(false);

function isHeif(bytes: Buffer): boolean {
  return bytes.toString("latin1", 4, 8) === "ftyp";
}

/** The prebuilt sharp has no HEVC decoder. heic-decode applies the file's rotation itself. */
async function openHeic(bytes: Buffer): Promise<Sharp> {
  const { default: decodeHeic } = await import("heic-decode");
  const { width, height, data } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
}

/** Gives up quality before size, because the reader needs pixels more than it needs quality. */
async function encodeWithinByteLimit(
  openPixels: () => Sharp,
  width: number,
  quality = WEBP_QUALITY,
): Promise<Buffer> {
  const image = await openPixels()
    .resize({ width: Math.max(1, Math.floor(width)) })
    .webp({ quality, effort: WEBP_EFFORT })
    .toBuffer();
  if (image.length < MAX_STORED_IMAGE_BYTES) return image;
  return encodeWithinByteLimit(
    openPixels,
    quality === WEBP_QUALITY ? width : width * RETRY_SCALE,
    REDUCED_WEBP_QUALITY,
  );
}

/** Converts a JPEG or HEIC photo to an oriented WebP without metadata. Rejects undecodable `bytes`. */
export async function normalizeImage(
  bytes: Buffer,
): Promise<{ image: Buffer; thumbnail: Buffer }> {
  // Some cameras write JPEGs that raise decoder warnings and are otherwise intact.
  const source = isHeif(bytes)
    ? await openHeic(bytes)
    : sharp(bytes, { autoOrient: true, failOn: "error" });
  const { width, height } = (await source.metadata()).autoOrient;
  const scale = Math.min(
    1,
    Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)),
    MAX_WEBP_SIDE / Math.max(width, height),
  );
  // Decoded once, because the decoder of a progressive JPEG holds 6 bytes for each of its pixels.
  const { data, info } = await source
    .resize({ width: Math.max(1, Math.floor(width * scale)) })
    .raw()
    .toBuffer({ resolveWithObject: true });
  // `clone` would copy the pixels.
  const openPixels = () => sharp(data, { raw: info });
  const [image, thumbnail] = await Promise.all([
    encodeWithinByteLimit(openPixels, info.width),
    openPixels()
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { position: "top" })
      .webp({ effort: WEBP_EFFORT })
      .toBuffer(),
  ]);
  return { image, thumbnail };
}
