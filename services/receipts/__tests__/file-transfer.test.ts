import { File } from "@/test/support/expo-file-system-fake";

import { deviceFileTransfer } from "../file-transfer";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expo-file-system-fake"),
);

const REQUEST = {
  url: "https://notinha.test/serveMedia/photo",
  headers: {},
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

beforeEach(() => {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    destination.write("pixels");
    return destination;
  });
});

test("a finished download is found again", async () => {
  const uri = await deviceFileTransfer.download("photo.webp", REQUEST);

  expect(deviceFileTransfer.findDownload("photo.webp")).toBe(uri);
});

test("an interrupted download is not found", async () => {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    destination.write("pix");
    throw new Error("The connection was lost");
  });

  await expect(
    deviceFileTransfer.download("photo.webp", REQUEST),
  ).rejects.toThrow("lost");

  expect(deviceFileTransfer.findDownload("photo.webp")).toBeNull();
});

test("deleteAllDownloads removes a downloaded photo", async () => {
  await deviceFileTransfer.download("photo.webp", REQUEST);

  deviceFileTransfer.deleteAllDownloads();

  expect(deviceFileTransfer.findDownload("photo.webp")).toBeNull();
});

test("uploading a missing file fails with imageCorrupt", async () => {
  await expect(
    deviceFileTransfer.upload("/missing/0.jpg", REQUEST),
  ).rejects.toMatchObject({ code: "imageCorrupt" });
});
