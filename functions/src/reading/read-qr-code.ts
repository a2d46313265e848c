import { readFileSync } from "node:fs";

import {
  parseQrPayload,
  type QrFields,
} from "@notinha/domain/fiscal/qr-payload";
import { once } from "es-toolkit";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

import {
  type GrayImage,
  openGrayImage,
  renderGrayImage,
  resizeGrayImage,
} from "./gray-image";

const QUICK_SHORT_SIDE = 1100;
const ENLARGED_PIXEL_COUNT = 6_000_000;
/** sharp's own `sharpen` converts to LAB, which makes the enlarged pass four times slower. */
const SHARPENING_KERNEL = {
  width: 3,
  height: 3,
  kernel: [-1, -1, -1, -1, 16, -1, -1, -1, -1],
};

/** Without `wasmBinary`, the library downloads its WebAssembly from a CDN. */
const prepareDecoder = once(() => {
  const wasmBytes = readFileSync(
    require.resolve("zxing-wasm/reader/zxing_reader.wasm"),
  );
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer },
  });
});

/** The decoder accepts pixels only as RGBA or as an image file, and PGM is the simplest file. */
function encodePgm({ data, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), data]);
}

async function decodeQrCode(image: GrayImage): Promise<QrFields | null> {
  prepareDecoder();
  const barcodes = await readBarcodes(encodePgm(image), {
    formats: ["QRCode"],
    tryInvert: false,
  });
  return (
    barcodes
      .map(({ text }) => parseQrPayload(text))
      .find((fields) => fields !== null) ?? null
  );
}

/** Returns the fields of the receipt's QR code. The payload, which can hold a CPF, is discarded. */
export async function readQrCode(photo: GrayImage): Promise<QrFields | null> {
  const scale = Math.min(
    1,
    QUICK_SHORT_SIDE / Math.min(photo.width, photo.height),
  );
  return decodeQrCode(
    await resizeGrayImage(photo, photo.width * scale, photo.height * scale),
  );
}

/** Slower than `readQrCode`, and decodes smaller and softer codes. */
export async function readEnlargedQrCode(
  photo: GrayImage,
): Promise<QrFields | null> {
  const scale = Math.min(
    2,
    Math.sqrt(ENLARGED_PIXEL_COUNT / (photo.width * photo.height)),
  );
  const sharpenedPhoto = await renderGrayImage(
    openGrayImage(photo).convolve(SHARPENING_KERNEL),
  );
  return decodeQrCode(
    await resizeGrayImage(
      sharpenedPhoto,
      photo.width * scale,
      photo.height * scale,
    ),
  );
}
