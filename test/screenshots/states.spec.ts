import { getUserArea } from "@notinha/domain/accounts/user-area";
import { areaSchema } from "@notinha/domain/geography/area";
import { unpackStores } from "@notinha/domain/map/map-store";
import type { Page, Route } from "@playwright/test";

import type { TestUser } from "@/dev/control/test-users";

import type { AppDriver } from "../support/browser/app-driver";
import { pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { findCity } from "../support/cities";
import { callOperation, createUser, runScenario } from "../support/control";

const OPERATION_URL = "**/dispatchOperation";
const FIRESTORE_URL = "**/google.firestore.v1.Firestore/**";

type PopulatedUser = { user: TestUser; screenPaths: Record<string, string> };

/** Creates a Premium user who has content on every main screen. */
async function createPopulatedUser(): Promise<PopulatedUser> {
  const user = await createUser({ homeCity: findCity("Cascavel") });
  const { productId } = await runScenario("everyPriceLevel", user);
  const { listId } = await runScenario("monthlyList", user);
  const review = await runScenario("readyReceipt", user);
  await runScenario("lastReceipt", user);
  await runScenario("premiumWithAlerts", user);
  const area = areaSchema.parse(getUserArea(user));
  const stores = unpackStores(
    await callOperation(user, "listNearbyStores", area),
  );
  const screenPaths = {
    map: `/?productId=${productId}`,
    search: "/search",
    lists: "/lists",
    me: "/me",
    product: `/product/${productId}`,
    store: `/store/${stores[0]?.id}`,
    receipts: "/receipts",
    review: review.path,
    spending: "/purchases?tab=spending",
    list: `/list/${listId}`,
    comparison: `/comparison/${listId}`,
    alerts: "/alerts",
    notifications: "/notifications",
  };
  return { user, screenPaths };
}

function sendServerError(route: Route): Promise<void> {
  return route.fulfill({
    status: 500,
    headers: { "access-control-allow-origin": "*" },
    json: { error: { status: "INTERNAL" } },
  });
}

function waitUntilLoaded(page: Page): Promise<void> {
  return expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
}

const STATES: Record<string, (app: AppDriver) => Promise<unknown>> = {
  async loading({ page }) {
    // A request whose route is never resolved stays pending.
    await page.route(OPERATION_URL, () => undefined);
    await page.route(FIRESTORE_URL, () => undefined);
  },
  "server-error": ({ page }) => page.route(OPERATION_URL, sendServerError),
  "first-visit-offline": (app) => app.setSwitches({ isOnline: false }),
  async "large-text"(app) {
    await app.setSwitches({ fontScale: 2 });
    await app.open("/credits");
    await expect(app.page.getByText("GeoNames")).toBeVisible();
  },
};

test.describe("main screens", () => {
  let populatedUser: PopulatedUser;
  test.beforeAll(async () => {
    populatedUser = await createPopulatedUser();
  });

  for (const [state, enterState] of Object.entries(STATES)) {
    test(state, async ({ app, page, capture }) => {
      const { user, screenPaths } = populatedUser;
      // This screen requests nothing, so the others start without cached data. Only lists load at launch.
      await app.signIn(user, "/credits");
      await expect(page.getByText("GeoNames")).toBeVisible();
      await enterState(app);

      for (const [name, path] of Object.entries(screenPaths)) {
        await app.navigate(path);
        await expect(page).toHaveURL(path);
        if (state !== "loading") await waitUntilLoaded(page);
        await capture(`${name}-${state}`);
      }
    });
  }
});

test("first run in large text", async ({ app, page, capture }) => {
  await app.open();
  await app.setSwitches({ fontScale: 2, cameraPermission: "granted" });
  await app.open();
  await expect(page.getByRole("button", { name: /Google/ })).toBeVisible();
  await capture("sign-in-large-text");

  await app.signIn(await createUser(), "/scan");
  await expect(page.getByText(/QR code/)).toBeVisible();
  await capture("scan-large-text");

  await app.navigate("/paywall");
  await expect(page.getByRole("radio").first()).toBeVisible();
  await capture("paywall-large-text");
});

test("a scan that the server rejects", async ({ app, page, capture }) => {
  await page.route("**/serveMedia/*", (route) =>
    route.fulfill({
      status: 400,
      headers: { "access-control-allow-origin": "*" },
      json: { code: "imageCorrupt" },
    }),
  );
  await app.signIn(await createUser(), "/scan");
  await pressButton(page, /^(Continuar|Continue)$/);
  await pressButton(page, /^(Tirar foto|Take photo)$/);
  await expect(page.getByText(/^(Não enviada|Not sent)$/)).toBeVisible();
  await capture("receipts-rejected");

  await pressButton(page, /Não enviada|Not sent/);
  await capture("receipts-rejected-menu");
});
