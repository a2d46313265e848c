import { File, Paths } from "expo-file-system";

import { deviceImageProcessor } from "../image-processor";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expo-file-system-fake"),
);
jest.mock("expo-image-manipulator", () => ({}));

test("deleteTemporaryFile deletes a file in the cache directory", () => {
  const file = new File(Paths.cache, "photo.jpg");
  file.write("pixels");

  deviceImageProcessor.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

test("deleteTemporaryFile keeps a file in any other directory", () => {
  const file = new File(Paths.document, "photo.jpg");
  file.write("pixels");

  deviceImageProcessor.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(true);
});
