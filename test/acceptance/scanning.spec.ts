import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Page } from "@playwright/test";
import { Mutex } from "es-toolkit";

import { createGtin } from "@/dev/receipt-generator/identifiers";
import {
  renderReceipt,
  renderReceiptSections,
} from "@/dev/receipt-generator/render-receipt";
import type {
  SampleItem,
  SampleReceipt,
} from "@/dev/receipt-generator/sample-receipt";
import { createPurchase, createSampleStore } from "@/dev/samples/purchase";
import { listSampleItems } from "@/dev/samples/receipt-samples";

import type { AppDriver } from "../support/browser/app-driver";
import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  expectNoPublicTrace,
  openReadyReceipt,
  pickFromGallery,
  publishPrices,
  READING_TIMEOUT_MS,
  waitForIndexedPrices,
} from "../support/browser/receipt-steps";
import {
  createIsolatedUser,
  createUser,
  type IsolatedUser,
} from "../support/control";

const STORE_NAME = "Mercado Mandacaru";

const ITEMS = [
  {
    code: createGtin(7101),
    description: "TAPIOCA JANGADA 500G",
    qty: 2,
    unit: "UN",
    unitPriceCents: 649,
  },
  {
    code: createGtin(7102),
    description: "RAPADURA ENGENHO 400G",
    qty: 1,
    unit: "UN",
    unitPriceCents: 875,
  },
];

// Each test waits for the OCR.
test.slow();

async function openCamera(
  app: AppDriver,
  user: IsolatedUser,
  items: SampleItem[] = ITEMS,
): Promise<void> {
  await app.signIn(user, "/scan");
  await app.setReceiptSample({
    title: "Test",
    store: createSampleStore(user.homeCity, STORE_NAME),
    date: null,
    items,
    photo: "clear",
  });
  await pressButton(app.page, "Continue");
}

/** Holds the next upload until the returned function is called. */
async function holdUpload(page: Page): Promise<() => void> {
  const mutex = new Mutex();
  await mutex.acquire();
  await page.route(
    "**/serveMedia/*",
    async (route) => {
      await mutex.acquire();
      await route.continue();
    },
    { times: 1 },
  );
  return () => mutex.release();
}

function createTodaysPurchase(
  user: IsolatedUser,
  storeName: string,
  items: SampleItem[],
): SampleReceipt {
  return createPurchase(
    createSampleStore(user.homeCity, storeName),
    getBrasiliaDate(Date.now()),
    items,
  );
}

/** Returns the three photos of a long receipt, from top to bottom. */
function renderLongReceipt(user: IsolatedUser): Promise<Buffer[]> {
  return renderReceiptSections(
    createTodaysPurchase(user, STORE_NAME, listSampleItems(0, 30)),
    3,
  );
}

async function scanLongReceipt(
  app: AppDriver,
  selectPhotos: (photos: Buffer[]) => Buffer[],
): Promise<Buffer[]> {
  const user = await createIsolatedUser();
  const photos = await renderLongReceipt(user);
  await app.signIn(user, "/scan");
  await expect(app.page.getByText("Photograph your receipt")).toBeVisible();
  await app.setSwitches({ isOnline: false });

  await pickFromGallery(app.page, selectPhotos(photos));
  await expect(app.page.getByText("Waiting for connection")).toBeVisible();
  await app.setSwitches({ isOnline: true });
  await openReadyReceipt(app.page, STORE_NAME);
  return photos;
}

test("check 1: a scanned receipt is queued, then ready, and once published its store is on the map", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await openCamera(app, user);
  const releaseUpload = await holdUpload(page);

  await pressButton(page, "Take photo");
  await expect(
    page.getByRole("tab", { name: "Pending", selected: true }),
  ).toBeVisible();
  await expect(page.getByText(/^Queued/)).toBeVisible();
  releaseUpload();
  await openReadyReceipt(page, STORE_NAME);
  await expect(page.getByText("2 items match the total")).toBeVisible();
  await pressButton(page, "Publish 2 prices");
  await pressButton(page, "See on map");

  await expect(
    page.getByTestId("map").getByRole("button", { name: /Mercado Mandacaru/ }),
  ).toBeVisible();
  await app.navigate("/receipts?tab=published");
  await expect(
    getButton(page, /Mercado Mandacaru.*2 prices shared/),
  ).toBeVisible();
});

test("check 2: an offline scan waits for a connection, survives a restart, and then is processed", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await openCamera(app, user);
  await app.waitUntilCached(user.displayName);
  await app.setSwitches({ isOnline: false });

  await pressButton(page, "Take photo");
  await expect(page.getByText("Waiting for connection")).toBeVisible();
  await app.open("/receipts");
  await expect(page.getByText("Waiting for connection")).toBeVisible();
  await app.setSwitches({ isOnline: true });

  // This check runs on every frame, where a locator's polling could miss a short state.
  await page.waitForFunction(
    (text) => document.body.innerText.includes(text),
    "Processing the receipt",
    { timeout: READING_TIMEOUT_MS },
  );
  await expect(page.getByText("Ready to review")).toBeVisible({
    timeout: READING_TIMEOUT_MS,
  });
});

test("check 3: a second account finds no price for a line that was not shared", async ({
  app,
  page,
  secondApp,
}) => {
  const user = await createIsolatedUser();
  // No other test publishes this product, so any trace of it comes from this receipt.
  const privateItem = {
    code: createGtin(7109),
    description: "GOIABADA TAMARINEIRA 600G",
    qty: 1,
    unit: "UN",
    unitPriceCents: 1235,
  };
  await openCamera(app, user, [...ITEMS.slice(0, 1), privateItem]);
  await pressButton(page, "Take photo");
  await openReadyReceipt(page, STORE_NAME);

  await page.getByRole("switch", { name: /Share Goiabada/ }).click();
  await publishPrices(page, 1);

  // The shared line proves that the receipt's prices are indexed before the private one is looked for.
  const neighbor = await createUser({ homeCity: user.homeCity });
  await waitForIndexedPrices(neighbor, 1);
  const neighborPage = secondApp.page;
  await secondApp.signIn(neighbor, "/search");
  await neighborPage.getByRole("searchbox").fill("tapioca jangada");
  await expect(
    getButton(neighborPage, /Tapioca.*Mercado Mandacaru/),
  ).toBeVisible();
  await neighborPage.getByRole("searchbox").fill("tamarineira");
  await expect(
    neighborPage.getByText("No results for “tamarineira”"),
  ).toBeVisible();
  await expectNoPublicTrace(neighbor, "tamarineira");
});

test("feature: long receipt in three overlapping photos, taken offline, has each item once", async ({
  app,
  page,
}) => {
  await scanLongReceipt(app, (photos) => photos);

  await expect(page.getByText("30 items match the total")).toBeVisible();
});

test("feature: long receipt without its middle photo reports the missing section", async ({
  app,
  page,
}) => {
  await scanLongReceipt(app, (photos) => photos.toSpliced(1, 1));

  await expect(page.getByText("Part of the receipt is missing")).toBeVisible();
});

test("feature: several receipts at once become one receipt each, in any order and despite a refused file", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const [top, middle, bottom] = await renderLongReceipt(user);
  const other = await renderReceipt(
    createTodaysPurchase(user, "Mercado Juazeiro", ITEMS),
  );
  await app.signIn(user, "/scan");

  await pickFromGallery(page, [
    bottom,
    Buffer.from("not an image"),
    other,
    top,
    middle,
  ]);

  await expect(page.getByText("One photo was left out")).toBeVisible();
  await openReadyReceipt(page, "Mercado Juazeiro");
  await expect(page.getByText("2 items match the total")).toBeVisible();
  await app.navigate("/receipts?tab=pending");
  await openReadyReceipt(page, STORE_NAME);
  await expect(page.getByText("30 items match the total")).toBeVisible();
});

test("feature: add a photo completes a receipt that lacks its middle", async ({
  app,
  page,
}) => {
  const [, middle] = await scanLongReceipt(app, (photos) =>
    photos.toSpliced(1, 1),
  );

  await pressButton(page, "Add a photo");
  await pickFromGallery(page, [middle]);

  await openReadyReceipt(page, STORE_NAME);
  await expect(page.getByText("30 items match the total")).toBeVisible();
});

test("feature: long receipt photos survive a restart, and a double tap sends them once", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await openCamera(app, user);
  await app.waitUntilCached(user.displayName);
  await pressButton(page, "Long receipt");
  await pressButton(page, "Take photo");
  await expect(getButton(page, "Send 1 photo")).toBeVisible();
  await app.setSwitches({ isOnline: false });

  await app.open("/scan");
  await getButton(page, "Send 1 photo").dblclick();

  await expect(page.getByText("Waiting for connection")).toHaveCount(1);
});
