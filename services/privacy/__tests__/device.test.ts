import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createPrivacyServices } from "../device";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expo-file-system-fake"),
);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { createArchiveFile } = createPrivacyServices();
const storedFile = new File(Paths.cache, "export.zip");

test("an archive has its own bytes in order, and none of an earlier export", () => {
  storedFile.write("earlier");
  const archive = createArchiveFile("export.zip");

  archive.append(new TextEncoder().encode("P"));
  archive.append(new TextEncoder().encode("K"));

  expect(storedFile.textSync()).toBe("PK");
});

test("an archive is shared as a ZIP file", async () => {
  await createArchiveFile("export.zip").share();

  expect(shareAsync).toHaveBeenCalledWith(storedFile.uri, {
    mimeType: "application/zip",
    UTI: "public.zip-archive",
  });
});

test("an archive can be deleted twice", () => {
  const archive = createArchiveFile("export.zip");

  archive.delete();
  archive.delete();

  expect(storedFile.exists).toBe(false);
});
