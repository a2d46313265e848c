import { screen, userEvent } from "@testing-library/react-native";

import { createUser } from "../support/control";
import { renderApp } from "../support/render-app";

test("a signed-in user goes from Map to Me through the tab bar", async () => {
  await renderApp({ user: await createUser({ displayName: "Lívia Prado" }) });

  await userEvent.press(await screen.findByRole("tab", { name: "Me" }));

  expect(await screen.findByText("Lívia Prado")).toBeOnTheScreen();
});
