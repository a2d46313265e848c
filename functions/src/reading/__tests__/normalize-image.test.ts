import { randomBytes } from "node:crypto";

import sharp from "sharp";

import { MAX_STORED_IMAGE_BYTES, normalizeImage } from "../normalize-image";

function createPhoto() {
  return sharp({
    create: { width: 1200, height: 900, channels: 3, background: "white" },
  }).jpeg();
}

it("applies the EXIF orientation", async () => {
  const { image } = await normalizeImage(
    await createPhoto().withMetadata({ orientation: 6 }).toBuffer(),
  );
  expect(await sharp(image).metadata()).toMatchObject({
    format: "webp",
    width: 900,
    height: 1200,
  });
});

it("removes the photo's location", async () => {
  const { image } = await normalizeImage(
    await createPhoto()
      .withExif({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "25/1 25/1 0/1" } })
      .toBuffer(),
  );
  expect((await sharp(image).metadata()).exif).toBeUndefined();
});

it("shrinks an incompressible photo to the byte limit", async () => {
  const raw = { width: 1400, height: 1400, channels: 1 } as const;
  const { image } = await normalizeImage(
    await sharp(randomBytes(raw.width * raw.height), { raw })
      .jpeg()
      .toBuffer(),
  );
  expect(image.length).toBeLessThan(MAX_STORED_IMAGE_BYTES);
});

it("rejects a truncated photo", async () => {
  const photo = await createPhoto().toBuffer();
  await expect(normalizeImage(photo.subarray(0, 400))).rejects.toThrow();
});

it("releases the memory of progressive JPEGs that declare 52 MP", async () => {
  const photo = await createPhoto()
    .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
    .toBuffer();
  const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc2]));
  photo.writeUInt16BE(7200, frameHeaderOffset + 5);
  photo.writeUInt16BE(7200, frameHeaderOffset + 7);
  const initialBytes = process.memoryUsage.rss();

  await normalizeImage(photo);
  await normalizeImage(Buffer.from(photo));

  expect(process.memoryUsage.rss() - initialBytes).toBeLessThan(400_000_000);
});
