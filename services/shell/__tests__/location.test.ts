import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
} from "expo-location";

import { deviceLocation } from "../location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

function createPosition(latitude: number, longitude: number): LocationObject {
  return { coords: { latitude, longitude } } as LocationObject;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(null);
  jest
    .mocked(getCurrentPositionAsync)
    .mockResolvedValue(createPosition(-19.9, -43.9));
});

test("a recent position is preferred to a new one", async () => {
  jest
    .mocked(getLastKnownPositionAsync)
    .mockResolvedValue(createPosition(-23.5, -46.6));

  expect(await deviceLocation.getPosition({ shouldPrompt: true })).toEqual({
    lat: -23.5,
    lng: -46.6,
  });
});

test("without a recent position the device finds a new one", async () => {
  expect(await deviceLocation.getPosition({ shouldPrompt: true })).toEqual({
    lat: -19.9,
    lng: -43.9,
  });
});

test("a request without shouldPrompt opens no settings dialog", async () => {
  await deviceLocation.getPosition({ shouldPrompt: false });

  expect(getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test("an approximate position is refused when a precise one is required", async () => {
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({
    coords: { latitude: -19.9, longitude: -43.9, accuracy: 2000 },
  } as LocationObject);

  await expect(
    deviceLocation.getPosition({ shouldPrompt: true, isPrecise: true }),
  ).rejects.toThrow("2000 m");
});
