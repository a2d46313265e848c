import { File, Paths } from "expo-file-system";

import { deviceFileStorage } from "../file-storage";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expo-file-system-fake"),
);

test("a missing file reads as null", () => {
  expect(deviceFileStorage.readText("users/ana/lists.json")).toBeNull();
});

test("a write replaces the file's content", () => {
  deviceFileStorage.writeText("users/ana/lists.json", "old");

  deviceFileStorage.writeText("users/ana/lists.json", "new");

  expect(deviceFileStorage.readText("users/ana/lists.json")).toBe("new");
});

describe("after a crash that left only the temporary file", () => {
  beforeEach(() => new File(Paths.document, "1.json.tmp").write("entry"));

  test("its content is read", () => {
    expect(deviceFileStorage.readText("1.json")).toBe("entry");
  });

  test("it is listed under its final name", () => {
    expect(deviceFileStorage.listFileNames("")).toEqual(["1.json"]);
  });

  test("deleting the final name deletes it", () => {
    deviceFileStorage.delete("1.json");

    expect(deviceFileStorage.readText("1.json")).toBeNull();
  });
});

test("a copied photo outlives its source", async () => {
  const source = new File(Paths.cache, "photo.jpg");
  source.write("pixels");

  await deviceFileStorage.copyFile(source.uri, "users/ana/photos/0.jpg");
  source.delete();

  expect(deviceFileStorage.readText("users/ana/photos/0.jpg")).toBe("pixels");
});

test("deleting a user's directory leaves the other users' files", () => {
  deviceFileStorage.writeText("users/ana/lists.json", "[]");
  deviceFileStorage.writeText("users/bia/lists.json", "[]");

  deviceFileStorage.delete("users/ana");

  expect(deviceFileStorage.listFileNames("users")).toEqual(["bia"]);
});
