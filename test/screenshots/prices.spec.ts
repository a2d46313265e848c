import type { Page } from "@playwright/test";

import { pressLastButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { findCity } from "../support/cities";
import {
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

const SEEDED_PRODUCT_NAME = /^Café Torrado e Moído Serra Alta 500\sg$/;
const ZOOM_STEP_COUNT = 6;
/** The wheel distance of half a zoom level. */
const ZOOM_STEP_PIXELS = 300;
/** Longer than the map's delay before it reports a new region. */
const MARKER_LAYOUT_DELAY_MS = 400;

/** Returns the number of pairs of markers whose drawn pills intersect. */
async function countMarkerOverlaps(page: Page): Promise<number> {
  const pills = page
    .getByTestId("map")
    .getByRole("button")
    .locator(":scope > * > :first-child");
  await expect(pills.first()).toBeAttached();
  return pills.evaluateAll((elements) => {
    const boxes = elements.map((element) => element.getBoundingClientRect());
    return boxes.flatMap((box, index) =>
      boxes
        .slice(index + 1)
        .filter(
          (other) =>
            box.left < other.right &&
            other.left < box.right &&
            box.top < other.bottom &&
            other.top < box.bottom,
        ),
    ).length;
  });
}

/** Zooms in step by step, and checks the markers after each step. */
async function expectNoOverlapsWhileZooming(page: Page): Promise<void> {
  await page.getByTestId("map").hover();
  for (let stepIndex = 0; stepIndex < ZOOM_STEP_COUNT; stepIndex++) {
    await page.mouse.wheel(0, -ZOOM_STEP_PIXELS);
    await page.waitForTimeout(MARKER_LAYOUT_DELAY_MS);
    await expect.poll(() => countMarkerOverlaps(page)).toBe(0);
  }
}

test("Map and Store in the seeded city", async ({ app, page, capture }) => {
  await app.signIn(await createUser());
  await expect(page.getByText(/\d+ (mercados|stores) /)).toBeVisible();
  await capture("map-stores");

  await page.getByTestId("map").dblclick({ position: { x: 100, y: 420 } });
  await capture("map-store-names");

  await page.getByRole("searchbox").fill("cafe");
  await expect(page.getByText(SEEDED_PRODUCT_NAME).first()).toBeVisible();
  await capture("map-filter-results");

  await page.getByText(SEEDED_PRODUCT_NAME).first().click();
  await expect(page.getByTestId("cheapest-card")).toBeVisible();
  await capture("map-filtered-seeded");

  await page.getByTestId("cheapest-card").getByRole("button").click();
  await expect(
    page.getByText(/^(Últimos preços|Latest prices)$/),
  ).toBeVisible();
  await capture("store");

  await page.getByRole("searchbox").last().fill("leite");
  await expect(
    page.getByRole("button", { name: /^Leite/ }).first(),
  ).toBeVisible();
  await capture("store-search");

  await page.getByRole("searchbox").last().fill("xyzzy");
  await expect(page.getByText(/“xyzzy”/)).toBeVisible();
  await capture("store-search-empty");

  await pressLastButton(page, /Ver no mapa|See on map/);
  await capture("map-focused-store");

  await app.setSwitches({ locationPermission: "denied" });
  await pressLastButton(page, /minha localização|my location/);
  await capture("map-location-denied");
});

test("price clusters at the widest radius", async ({ app, page, capture }) => {
  await app.signIn(await createUser({ radiusKm: 20 }));
  await page.getByRole("searchbox").fill("cafe");
  await page.getByText(SEEDED_PRODUCT_NAME).first().click();
  await expect(page.getByTestId("cheapest-card")).toBeVisible();
  await capture("map-filtered-clusters");

  await pressLastButton(page, /mercados, a partir de|stores, from/);
  await capture("map-cluster-opened");

  await expectNoOverlapsWhileZooming(page);
});

test("Search and Product in the seeded city", async ({
  app,
  page,
  capture,
}) => {
  await app.signIn(await createUser(), "/search");
  await expect(page.getByText(/Baixou perto|Price drops/)).toBeVisible();
  await capture("search-price-drops");

  await page.getByRole("searchbox").fill("xyzzy");
  await expect(page.getByText(/“xyzzy”/)).toBeVisible();
  await capture("search-empty");

  await page.getByRole("searchbox").fill("tomate");
  await expect(page.getByText(/relacionados|Related/)).toBeVisible();
  await capture("search-related");

  await page.getByRole("searchbox").fill("cafe");
  await expect(page.getByText(SEEDED_PRODUCT_NAME).first()).toBeVisible();
  await capture("search-results");

  await page.getByText(SEEDED_PRODUCT_NAME).first().click();
  const chart = page.getByRole("img", { name: /mediano|Median/ });
  await expect(chart).toBeVisible();
  await capture("product");

  await page.getByRole("tab", { name: /1 (ano|year)/ }).click();
  await chart.hover();
  await page.mouse.down();
  await capture("product-history-touched");
  await page.mouse.up();

  await pressLastButton(page, /^(Voltar|Back)$/);
  await pressLastButton(page, /^(Limpar|Clear)$/);
  await capture("search-recent");
});

test("every price level", async ({ app, page, capture }) => {
  const homeCity = findCity("Londrina");
  const user = await createUser({
    homeCity,
    locationConsent: true,
    lastLocation: { lat: homeCity.lat, lng: homeCity.lng },
  });
  const { path, productId } = await runScenario("everyPriceLevel", user);
  await app.signIn(user, path);
  await expect(page.getByTestId("cheapest-card")).toBeVisible();
  await capture("map-filtered");

  await app.navigate(`/product/${productId}`);
  await pressLastButton(page, /6 (mercados|stores)$/);
  await capture("product-all-prices");

  await page
    .getByText(/comparado por quilo|compared by the kilo/)
    .scrollIntoViewIfNeeded();
  await capture("product-equivalents");

  await pressLastButton(page, /^Super Ipê/);
  await capture("product-price-menu");

  await pressLastButton(page, /Denunciar|Report this/);
  await capture("report-price");

  await app.setSwitches({ isOnline: false });
  await pressLastButton(page, /Enviar|Send/);
  await capture("report-price-failed");

  await pressLastButton(page, /^(Fechar|Close)$/);
  await page
    .getByText(/Sem internet|You're offline/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture("product-offline");

  await pressLastButton(page, /^(Voltar|Back)$/);
  await capture("map-offline");
});

test("a product without a current price", async ({ app, page, capture }) => {
  const user = await createUser({ homeCity: findCity("Maringá") });
  const { path, productId } = await runScenario("onlyStalePrice", user);
  await app.signIn(user, path);
  await expect(page.getByRole("img", { name: /90 (dias|days)/ })).toBeVisible();
  await capture("product-only-stale");

  await page.getByText(/^30 (dias|days)$/).click();
  await expect(page.getByText(/neste período|in this period/)).toBeVisible();
  await capture("product-history-empty");

  await app.navigate(`/?productId=${productId}`);
  await expect(
    page.getByText(/Sem preço atual|No current price/),
  ).toBeVisible();
  await capture("map-no-current-price");
});

test("a city without stores", async ({ app, page, capture }) => {
  const { path } = await runScenario(
    "onlyStalePrice",
    await createUser({ homeCity: findCity("Maringá") }),
  );
  await app.signIn(await createUser({ homeCity: findCity("Parintins") }));
  await expect(page.getByText(/Ainda sem mercados|No stores in/)).toBeVisible();
  await capture("map-empty");

  await app.navigate("/search");
  await expect(
    page.getByText(/O que você procura|What do you need/),
  ).toBeVisible();
  await capture("search-start");

  await app.navigate(path);
  await expect(page.getByText(/neste período|in this period/)).toBeVisible();
  await capture("product-empty");
});

test("stores at one location", async ({ app, page, capture }) => {
  const user = await createUser({ homeCity: findCity("Corumbá") });
  await runScenario("storesAtOneSpot", user);
  await app.signIn(user);
  await pressLastButton(page, /^3 (mercados|stores)$/);
  await capture("map-stores-at-one-location");

  await pressLastButton(page, /^Quitanda Central/);
  await expect(page.getByText(/Ainda sem preços|No prices yet/)).toBeVisible();
  await capture("store-empty");
});

test("2,000 stores", async ({ app, page, capture }) => {
  const user = await createIsolatedUser();
  await runScenario("crowdedCity", user);
  await app.signIn(user);
  await expect(page.getByText(/2\D?000 (mercados|stores) /)).toBeVisible();
  await capture("map-2000-stores");

  await expectNoOverlapsWhileZooming(page);
  await capture("map-2000-stores-zoomed");
});

test("not found", async ({ app, page, capture }) => {
  await app.signIn(await createUser());
  for (const name of ["product", "store"]) {
    await app.navigate(`/${name}/removed`);
    await expect(
      page.getByRole("heading", { name: /achamos|find/ }).last(),
    ).toBeVisible();
    await capture(`${name}-not-found`);
  }
});
