import { readFileSync } from "node:fs";

import {
  parseQrPayload,
  type QrFields,
} from "@notinha/domain/fiscal/qr-payload";
import { once } from "es-toolkit";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

import type { GrayImage } from "./gray-image";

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

/** Returns the fields of the receipt's QR code. The payload, which can hold a CPF, is discarded. */
export async function readQrCode(photo: GrayImage): Promise<QrFields | null> {
  prepareDecoder();
  const barcodes = await readBarcodes(encodePgm(photo), {
    formats: ["QRCode"],
    tryInvert: false,
  });
  return (
    barcodes
      .map(({ text }) => parseQrPayload(text))
      .find((fields) => fields !== null) ?? null
  );
}
