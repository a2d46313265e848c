import { onAuthStateChanged, signOut } from "firebase/auth";

import { File, Paths } from "@/test/support/expo-file-system-fake";

import type { FirebaseClient } from "../../core/types";
import { deviceFileTransfer } from "../file-transfer";
import { createMediaStore } from "../media-store";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expo-file-system-fake"),
);
jest.mock("firebase/auth", () => ({
  onAuthStateChanged: jest.fn(),
  signOut: jest.fn(),
}));

let idToken: string;

async function getIdToken(isRefreshForced = false): Promise<string> {
  if (isRefreshForced) idToken = "fresh-token";
  return idToken;
}

const firebase = {
  auth: { currentUser: { getIdToken } },
  functionsUrl: "https://functions.test",
} as FirebaseClient;
const mediaStore = createMediaStore(firebase, deviceFileTransfer);
const authStateListener = jest.mocked(onAuthStateChanged).mock
  .lastCall?.[1] as (user: null) => void;

const uploadFile = jest.fn();
Object.assign(File.prototype, { upload: uploadFile });

function putPhoto(responseBody: string): Promise<string> {
  const photo = new File(Paths.document, "0.jpg");
  photo.write("pixels");
  uploadFile.mockResolvedValue({ body: responseBody });
  return mediaStore.put(photo.uri, "receipt-1");
}

beforeEach(() => {
  jest.clearAllMocks();
  idToken = "id-token";
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    destination.write("pixels");
    return destination;
  });
});

test("put returns the imagePath from the response", async () => {
  expect(await putPhoto('{"imagePath":"receipt-1/a"}')).toBe("receipt-1/a");
});

test("put sends the ID token to the receipt's URL", async () => {
  await putPhoto('{"imagePath":"receipt-1/a"}');

  expect(uploadFile.mock.lastCall).toMatchObject([
    "https://functions.test/serveMedia/receipt-1",
    { headers: { Authorization: "Bearer id-token" } },
  ]);
});

test("put rejects with the server's error code", async () => {
  await expect(putPhoto('{"code":"imageTooSmall"}')).rejects.toMatchObject({
    code: "imageTooSmall",
  });
});

test("a captive portal's page is a transient error", async () => {
  await expect(putPhoto("<html>")).rejects.toMatchObject({ code: "internal" });
});

test("an upload with an expired ID token is repeated with a fresh one", async () => {
  uploadFile.mockResolvedValueOnce({ body: '{"code":"unauthenticated"}' });

  expect(await putPhoto('{"imagePath":"receipt-1/a"}')).toBe("receipt-1/a");
  expect(uploadFile.mock.lastCall?.[1].headers.Authorization).toBe(
    "Bearer fresh-token",
  );
});

test("a refused fresh ID token signs the user out", async () => {
  await expect(putPhoto('{"code":"unauthenticated"}')).rejects.toThrow();

  expect(signOut).toHaveBeenCalled();
});

test("an image is downloaded once", async () => {
  await mediaStore.getImage("receipt-1/a");
  await mediaStore.getImage("receipt-1/a");

  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
});

test("deleteDownloads deletes the image and its thumbnail", async () => {
  const uris = [
    await mediaStore.getImage("receipt-1/a"),
    await mediaStore.getThumbnail("receipt-1/a"),
  ];

  mediaStore.deleteDownloads("receipt-1/a");

  expect(uris.filter((uri) => new File(uri).exists)).toEqual([]);
});

test("signing out deletes the downloads", async () => {
  const uri = await mediaStore.getImage("receipt-1/a");

  authStateListener(null);

  expect(new File(uri).exists).toBe(false);
});
