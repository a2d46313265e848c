import { getUserArea } from "@notinha/domain/accounts/user-area";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import { getCity } from "@notinha/domain/cities/cities";
import { areaSchema } from "@notinha/domain/geography/area";
import type { Page } from "@playwright/test";

import type { TestUser } from "@/dev/control/test-users";
import { createCnpj, createGtin } from "@/dev/receipt-generator/identifiers";
import { renderReceiptSections } from "@/dev/receipt-generator/render-receipt";
import type { SampleStore } from "@/dev/receipt-generator/sample-receipt";
import { createSampleItem } from "@/dev/samples/receipt-samples";
import { createPurchase } from "@/dev/scenarios/sample-readings";
import { SEED_PRODUCTS } from "@/dev/seed/products";

import { pressButton } from "../support/browser/buttons";
import type { AppDriver } from "../support/browser/app-driver";
import { expect, test } from "../support/browser/fixtures";
import { pickFromGallery } from "../support/browser/receipt-steps";
import { callOperation, createUser, runScenario } from "../support/control";

const CITY_IDS = {
  sobral: "2312908",
  caruaru: "2604106",
  maraba: "1504208",
  ilheus: "2913606",
  chapeco: "4204202",
  dourados: "5003702",
  bage: "4301602",
};

const READING_TIMEOUT_MS = 90_000;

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

async function createShopper(
  cityId: string,
): Promise<{ user: TestUser; store: SampleStore }> {
  const homeCity = getCity(cityId);
  const address = `Rua do Sol, 25, Centro, ${homeCity?.name} - ${homeCity?.stateCode}`;
  return {
    user: await createUser({ homeCity }),
    store: {
      name: "Mercado Mandacaru",
      taxId: createCnpj(Number(cityId)),
      address,
    },
  };
}

async function openCamera(
  app: AppDriver,
  user: TestUser,
  store: SampleStore,
): Promise<void> {
  await app.signIn(user, "/scan");
  await app.setReceiptSample({
    title: "Test",
    store,
    date: null,
    items: ITEMS,
    photo: "clear",
  });
  await app.page.getByRole("button", { name: "Use the camera" }).click();
}

/** Waits until the only store in the user's city shows `priceCount` prices, which a trigger indexes. */
async function waitForIndexedPrices(
  user: TestUser,
  priceCount: number,
): Promise<void> {
  const area = areaSchema.parse(getUserArea(user));
  const { stores } = await callOperation(user, "listNearbyStores", area);
  const input = { storeId: stores[0]?.id ?? "", query: "", cursor: null };
  await expect
    .poll(
      async () => (await callOperation(user, "listStorePrices", input)).items,
    )
    .toHaveLength(priceCount);
}

/** Reading takes longer than any other step, most of all when its function starts cold. */
function openReadyReceipt(page: Page): Promise<void> {
  return page
    .getByRole("button", { name: /Mercado Mandacaru.*Ready to review/ })
    .click({ timeout: READING_TIMEOUT_MS });
}

test("check 1: a scanned receipt is queued, then ready, and once published its store is on the map", async ({
  app,
  page,
}) => {
  const { user, store } = await createShopper(CITY_IDS.sobral);
  await openCamera(app, user, store);
  // Holding the upload keeps the receipt queued until the test has seen it.
  const heldUpload = new Promise<() => Promise<void>>((resolve) => {
    void page.route(
      "**/serveMedia/*",
      (route) => resolve(() => route.continue()),
      { times: 1 },
    );
  });

  await pressButton(page, "Take photo");
  await expect(page.getByRole("tab", { name: "Pending" })).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await expect(page.getByText(/^Queued/)).toBeVisible();
  await (
    await heldUpload
  )();
  await openReadyReceipt(page);
  await expect(page.getByText("2 items match the total")).toBeVisible();
  await pressButton(page, "Publish 2 prices");
  await pressButton(page, "See on map");

  await expect(
    page.getByTestId("map").getByRole("button", { name: /Mercado Mandacaru/ }),
  ).toBeVisible();
  await app.navigate("/receipts?tab=published");
  await expect(
    page.getByRole("button", { name: /Mercado Mandacaru.*2 prices shared/ }),
  ).toBeVisible();
});

test("check 2: an offline scan waits for a connection, survives a restart, and then is processed", async ({
  app,
  page,
}) => {
  const { user, store } = await createShopper(CITY_IDS.caruaru);
  await openCamera(app, user, store);
  await app.setSwitches({ isOnline: false });

  await pressButton(page, "Take photo");
  await expect(page.getByText("Waiting for connection")).toBeVisible();
  await app.open("/receipts");
  await expect(page.getByText("Waiting for connection")).toBeVisible();
  await app.setSwitches({ isOnline: true });

  // This check runs on every frame, where a locator's polling could miss a short state.
  await page.waitForFunction(() =>
    document.body.innerText.includes("Processing the receipt"),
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
  const { user, store } = await createShopper(CITY_IDS.maraba);
  await openCamera(app, user, store);
  await pressButton(page, "Take photo");
  await openReadyReceipt(page);

  await page.getByRole("switch", { name: /Share Rapadura/ }).click();
  await pressButton(page, "Publish 1 price");
  await expect(page.getByText("Published. Thank you!")).toBeVisible();

  // The shared line proves that the receipt's prices are indexed before the private one is looked for.
  const neighbor = await createUser({ homeCity: user.homeCity });
  await waitForIndexedPrices(neighbor, 1);
  const neighborPage = secondApp.page;
  await secondApp.signIn(neighbor, "/search");
  await neighborPage.getByRole("searchbox").fill("tapioca jangada");
  await expect(
    neighborPage.getByRole("button", { name: /Tapioca.*Mercado Mandacaru/ }),
  ).toBeVisible();
  await neighborPage.getByRole("searchbox").fill("rapadura engenho");
  await expect(
    neighborPage.getByText(/Nothing for “rapadura|No price within/),
  ).toBeVisible();
  await expect(neighborPage.getByText(/Mercado Mandacaru/)).toHaveCount(0);
});

async function scanLongReceipt(
  app: AppDriver,
  selectPhotos: (photos: Buffer[]) => Buffer[],
): Promise<void> {
  const { user, store } = await createShopper(CITY_IDS.ilheus);
  const purchase = createPurchase(
    store,
    getBrasiliaDate(Date.now()),
    SEED_PRODUCTS.slice(0, 30).map(createSampleItem),
  );
  const photos = selectPhotos(await renderReceiptSections(purchase, 3));
  await app.signIn(user, "/scan");
  await expect(app.page.getByText("Photograph your receipt")).toBeVisible();
  await app.setSwitches({ isOnline: false });

  await pickFromGallery(app.page, photos);
  await pressButton(app.page, `Send ${photos.length} photos as one receipt`);
  await expect(app.page.getByText("Waiting for connection")).toBeVisible();
  await app.setSwitches({ isOnline: true });
  await openReadyReceipt(app.page);
}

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

test("feature: receipt savings show what was cheaper nearby, and the receipt counts in spending", async ({
  app,
  page,
}) => {
  const { user } = await createShopper(CITY_IDS.chapeco);
  const { path } = await runScenario("receiptSavings", user);
  await waitForIndexedPrices(user, 5);
  await app.signIn(user, path);

  await pressButton(page, "Publish 7 prices");

  await expect(
    page.getByText("5 items were cheaper within 5 km"),
  ).toBeVisible();
  await expect(page.getByLabel(/^R\$\s2\.50$/)).toBeVisible();
  await expect(
    page.getByRole("button", {
      name: /Arroz Branco.*Atacado Sul.*25\.40 instead of/,
    }),
  ).toBeVisible();
  await app.navigate("/spending");
  await expect(
    page.getByRole("progressbar", { name: "Rice and beans" }),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: /\d{4}: R\$\s75\.14/ }),
  ).toBeVisible();
});

test("a review draft survives a restart, and a doubtful price is shared only once it is confirmed", async ({
  app,
  page,
}) => {
  const { user } = await createShopper(CITY_IDS.dourados);
  const { path } = await runScenario("readyReceipt", user);
  await app.signIn(user, path);
  await expect(
    page.getByRole("button", { name: "Publish 9 prices" }),
  ).toBeVisible();

  await pressButton(page, "It's right");
  await app.open(path);

  await expect(
    page.getByRole("button", { name: "Publish 10 prices" }),
  ).toBeVisible();
});

test("the owner corrects the store of a published receipt by adding the right one", async ({
  app,
  page,
}) => {
  const { user } = await createShopper(CITY_IDS.dourados);
  await app.signIn(user, (await runScenario("readyReceipt", user)).path);
  await pressButton(page, "Publish 9 prices");
  await expect(page.getByText("Published. Thank you!")).toBeVisible();

  await pressButton(page, "Change store");
  await pressButton(page, "Add a store");
  await page.getByLabel("Store name", { exact: true }).fill("Empório Tereré");
  await page.getByLabel("Address").fill("Avenida Marcelino Pires, 900, Centro");
  await pressButton(page, "Save");

  await expect(page.getByText("Store corrected")).toBeVisible();
  await expect(page.getByText("Empório Tereré")).toBeVisible();
});

test("See on map centres on a store in another city when the app was launched at the receipt", async ({
  app,
  page,
}) => {
  const { user } = await createShopper(CITY_IDS.bage);
  const { path } = await runScenario("readyReceipt", user);
  await app.signIn(user);
  await pressButton(page, /^City: Bagé/);
  await page.getByRole("searchbox").last().fill("Sobral");
  await page.getByText("Sobral", { exact: true }).click();
  await expect(
    page.getByRole("button", { name: "City: Sobral" }),
  ).toBeVisible();
  await app.open(path);
  await pressButton(page, "Publish 9 prices");

  await pressButton(page, "See on map");

  await expect(
    page.getByTestId("map").getByRole("button", { name: /Mercado Boa Vista/ }),
  ).toBeInViewport();
});
