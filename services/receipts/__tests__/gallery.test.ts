import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from "expo-image-picker";

import { deviceGallery } from "../gallery";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);

beforeEach(() => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });
});

test("the URIs are in the order of selection", async () => {
  launchPicker.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "top.heic" }, { uri: "bottom.heic" }] as ImagePickerAsset[],
  });

  expect(await deviceGallery.pickPhotos(6)).toEqual([
    "top.heic",
    "bottom.heic",
  ]);
});

test("a cancelled picker gives no URI", async () => {
  expect(await deviceGallery.pickPhotos(6)).toEqual([]);
});

test("the picker allows at most maxCount photos", async () => {
  await deviceGallery.pickPhotos(2);

  expect(launchPicker.mock.lastCall?.[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 2,
  });
});

test("the picker does not re-encode the files", async () => {
  await deviceGallery.pickPhotos(1);

  expect(launchPicker.mock.lastCall?.[0]).toMatchObject({
    quality: 1,
    preferredAssetRepresentationMode: "current",
  });
});
