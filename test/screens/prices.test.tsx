import { fireEvent, screen } from "@testing-library/react-native";

import { createRegion } from "@/libs/map/region";

import { createIsolatedUser, runScenario } from "../support/control";
import { renderApp } from "../support/render-app";

test("Map mounts at most 100 markers for 2,000 stores, at any zoom level", async () => {
  const user = await createIsolatedUser({ language: "en" });
  await runScenario("crowdedCity", user);
  await renderApp({ user });
  await screen.findByText(/^2,000 stores within/);

  const markerCounts = [5, 2, 1, 0.3].map((radiusKm) => {
    fireEvent(
      screen.getByTestId("map"),
      "regionChange",
      createRegion(user.homeCity, radiusKm),
    );
    return screen.getAllByTestId("map-marker").length;
  });

  expect(Math.max(...markerCounts)).toBeLessThanOrEqual(100);
});

test("Map shows a linked store that is outside the radius", async () => {
  const neighbor = await createIsolatedUser();
  const { storeId, lat, lng } = await runScenario(
    "storeWithoutPrices",
    neighbor,
  );

  await renderApp({
    user: await createIsolatedUser({ language: "en" }),
    path: `/?storeId=${storeId}&lat=${lat}&lng=${lng}`,
  });

  expect(await screen.findByTestId("map-marker")).toHaveAccessibleName(
    "Armazém Estrela",
  );
});

test("Store passes its location to the phone's maps app", async () => {
  const user = await createIsolatedUser({ language: "en" });
  const { path, lat, lng } = await runScenario("storeWithoutPrices", user);
  const { openDirections } = await renderApp({ user, path });

  fireEvent.press(await screen.findByRole("button", { name: "Directions" }));

  expect(openDirections).toHaveBeenCalledWith(
    expect.objectContaining({ lat, lng }),
  );
});

test("Product's chart has a spoken summary", async () => {
  const user = await createIsolatedUser({ language: "en" });
  const { path } = await runScenario("stalePrice", user);

  await renderApp({ user, path });

  expect(
    await screen.findByRole("img", {
      name: /^Median daily price over 30 days\. Lowest R\$\s3\.99, highest R\$\s5\.49/,
    }),
  ).toBeOnTheScreen();
});
