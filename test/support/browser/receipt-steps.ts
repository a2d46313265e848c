import { getUserArea } from "@notinha/domain/accounts/user-area";
import { areaSchema } from "@notinha/domain/geography/area";
import { unpackStores } from "@notinha/domain/map/map-store";
import type { Page } from "@playwright/test";
import { milliseconds } from "date-fns";

import type { TestUser } from "@/dev/control/test-users";

import { callOperation } from "../control";
import { getButton, pressButton } from "./buttons";
import { expect } from "./fixtures";

/** The first receipt also waits for its function to start and load the OCR models. */
export const READING_TIMEOUT_MS = milliseconds({ minutes: 2 });

/** Opens the gallery from Scan and picks the files, in order. */
export async function pickFromGallery(
  page: Page,
  photos: Buffer[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, /Choose from gallery|Escolher da galeria/),
  ]);
  await fileChooser.setFiles(
    photos.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: "image/jpeg",
      buffer,
    })),
  );
}

export function openReadyReceipt(page: Page, storeName: string): Promise<void> {
  return getButton(page, new RegExp(`${storeName}.*Ready to review`)).click({
    timeout: READING_TIMEOUT_MS,
  });
}

/** Publishes the open review. */
export async function publishPrices(
  page: Page,
  priceCount: number,
): Promise<void> {
  await pressButton(page, new RegExp(`^Publish ${priceCount} prices?$`));
  await expect(page.getByText("Published. Thank you!")).toBeVisible();
}

async function listNearbyPrices(user: TestUser) {
  const area = areaSchema.parse(getUserArea(user));
  const stores = unpackStores(
    await callOperation(user, "listNearbyStores", area),
  );
  const pages = await Promise.all(
    stores.map(({ id }) =>
      callOperation(user, "listStorePrices", {
        storeId: id,
        query: "",
        cursor: null,
      }),
    ),
  );
  return { stores, prices: pages.flatMap(({ items }) => items) };
}

/** Waits until `word` is in nothing that `user` gets from the map, the stores' prices or the product search. */
export function expectNoPublicTrace(
  user: TestUser,
  word: string,
): Promise<void> {
  const area = areaSchema.parse(getUserArea(user));
  // `toPass` also retries when a store leaves the map between two of the calls.
  return expect(async () => {
    const responses = [
      await listNearbyPrices(user),
      await callOperation(user, "searchProducts", { query: word, area }),
    ];
    expect(JSON.stringify(responses)).not.toMatch(new RegExp(word, "i"));
  }).toPass({ timeout: milliseconds({ seconds: 30 }) });
}

/** A trigger indexes the prices after publication, and a screen that opens earlier caches their absence. */
export function waitForIndexedPrices(
  user: TestUser,
  priceCount: number,
): Promise<void> {
  return expect
    .poll(async () => (await listNearbyPrices(user)).prices)
    .toHaveLength(priceCount);
}
