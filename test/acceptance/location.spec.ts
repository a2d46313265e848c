import { searchCities } from "@notinha/domain/cities/cities";

import {
  createEmail,
  expectMapTab,
  signInWithCode,
} from "../support/browser/account-steps";
import { getButton, pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import { createUser } from "../support/control";

test("check 11: with location denied, the map centres on the picked city and shows the banner", async ({
  app,
  page,
}) => {
  await app.open();
  await app.setSwitches({ locationPermission: "denied" });
  await signInWithCode(page, createEmail());

  await pressButton(page, /Use my location/);
  await page.getByRole("searchbox").fill("florianopolis");
  await pressButton(page, "Florianópolis, SC");

  await expectMapTab(page);
  await expect(getButton(page, /Florianópolis/)).toBeVisible();
  const [{ lat, lng }] = searchCities("Florianópolis");
  await expect(page.getByTestId("map")).toHaveAttribute(
    "data-center",
    `${lat.toFixed(4)},${lng.toFixed(4)}`,
  );
  await expect(
    page.getByText("Showing prices around Florianópolis."),
  ).toBeVisible();
  await expect(getButton(page, "Settings")).toBeVisible();
});

test("Use my location opens the map without a city choice", async ({
  app,
  page,
}) => {
  await app.signIn(await createUser({ homeCity: null }));

  await pressButton(page, /Use my location/);

  await expect(page.getByRole("img", { name: "Your location" })).toBeVisible();
  await expectMapTab(page);
});

test("a permission withdrawn in Settings turns location off at the next launch", async ({
  app,
  page,
}) => {
  await app.signIn(
    await createUser({
      locationConsent: true,
      lastLocation: { lat: -25.43, lng: -49.27 },
    }),
    "/me",
  );
  await expect(
    page.getByRole("switch", { name: "Use my location" }),
  ).toBeChecked();

  await app.setSwitches({ locationPermission: "denied" });
  await app.open("/me");

  await expect(
    page.getByRole("switch", { name: "Use my location" }),
  ).not.toBeChecked();
});
