import type { Page } from "@playwright/test";

import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

function getPin(page: Page, name: RegExp) {
  return page.getByTestId("map").getByRole("button", { name });
}

test("feature: store levels show on the map, in the ranking, on Store and in Search", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await runScenario("storeLevels", user);
  await app.signIn(user);

  await expect(getPin(page, /^Atacado Quero-Quero, \d+% below/)).toHaveText(
    /^Quero-Quero −\d+%$/,
  );
  await expect(getPin(page, /^Empório Primavera, \d+% above/)).toBeAttached();
  await expect(getPin(page, /^Armazém Estrela$/)).toBeAttached();

  await pressButton(page, /^Best value nearby/);
  await expect(page.getByText("Too few prices to compare")).toBeVisible();
  await expect(getButton(page, /Centro/)).toHaveText([
    /Quero-Quero.*16 prices.*−/,
    /Boa Vista/,
    /Primavera.*\+/,
    /Armazém Estrela[^%]*$/,
  ]);

  await app.open("/search");
  await page.getByRole("searchbox").last().fill("quero quero");
  await pressButton(page, /^Atacado Quero-Quero/);
  await expect(page.getByText(/^\d+% below typical prices$/)).toBeVisible();
  await expect(page.getByText("Rice and beans")).toBeVisible();
});

test("the map's filter compares a kind per kilogram, whatever the pack", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await runScenario("storeLevels", user);
  await app.signIn(user);

  await page.getByRole("searchbox").fill("lentilha");
  await pressButton(page, /^Lentilha, any brand/);

  await expect(
    getPin(page, /^Armazém Estrela, R\$\s16\.00\/kg, Cheapest/),
  ).toBeVisible();
  await expect(
    getPin(page, /^Empório Primavera, R\$\s22\.40\/kg/),
  ).toBeAttached();
});

test("offline, another radius is not loaded", async ({ app, page }) => {
  const user = await createIsolatedUser();
  await runScenario("twoCurrentPrices", user);
  await app.signIn(user);
  await expect(page.getByText("2 stores within 5 km")).toBeVisible();
  await app.setSwitches({ isOnline: false });

  await pressButton(page, /^Radius/);
  await pressButton(page, /^10\skm$/);
  await pressButton(page, "Save");

  await expect(page.getByText("Not loaded")).toBeVisible();
  await expect(page.getByText(/stores within/)).toBeHidden();
});

test("the location banner leaves the cheapest pin visible at the top of the area", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { path } = await runScenario("cheapestInTheNorth", user);
  await app.signIn(user, path);
  await app.setSwitches({ locationPermission: "denied" });

  await pressButton(page, "Use my location");

  await expect(getButton(page, "Settings")).toBeVisible();
  // A trial click waits until nothing covers the pin.
  await getPin(page, /Cheapest/).click({ trial: true });
});

test("at the store, one tap pins it, and no name is needed", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("receiptAtStore", user)).path);
  await expect(page.getByText("Mercado na Rua das Araucárias")).toBeVisible();

  await pressButton(page, "I'm at the store now");

  await expect(getButton(page, "Location confirmed")).toBeVisible();
});

test("a receipt from another state with an unread city needs no typing", async ({
  app,
  page,
}) => {
  const user = await createUser();
  await app.signIn(user, (await runScenario("receiptWithoutCity", user)).path);
  await expect(page.getByText("Only the city is missing")).toBeVisible();

  await pressButton(page, "Choose store");
  await pressButton(page, "Salvador, BA");

  await expect(page.getByText(/Rua dos Coqueiros, 85.*Salvador/)).toBeVisible();
  await expect(getButton(page, "Change store")).toBeVisible();
});
