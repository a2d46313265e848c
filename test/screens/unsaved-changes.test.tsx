import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { createUser } from "../support/control";
import { renderApp } from "../support/render-app";

async function typeNameInSheet({ shouldDiscard }: { shouldDiscard: boolean }) {
  const requestConfirmation = jest.fn(async () => shouldDiscard);
  await renderApp({
    user: await createUser(),
    path: "/me",
    services: { requestConfirmation },
  });
  await screen.findByRole("button", { name: "Sign out" });
  act(() => router.push("/name"));
  fireEvent.changeText(await screen.findByLabelText("Name"), "Carla");
  return requestConfirmation;
}

/** Sends the POP action that a native sheet dispatches for a swipe. */
async function swipeSheetAway(): Promise<void> {
  await act(async () => router.dismiss());
}

test("a sheet that is swiped away keeps its typed text when the user keeps editing", async () => {
  const requestConfirmation = await typeNameInSheet({ shouldDiscard: false });

  await swipeSheetAway();

  expect(requestConfirmation).toHaveBeenCalledTimes(1);
  expect(await screen.findByDisplayValue("Carla")).toBeOnTheScreen();
});

test("a sheet that is swiped away closes when the user discards its typed text", async () => {
  await typeNameInSheet({ shouldDiscard: true });

  await swipeSheetAway();

  await waitFor(() => expect(screen.queryByLabelText("Name")).toBeNull());
});

test("saving closes a sheet without a question", async () => {
  const requestConfirmation = await typeNameInSheet({ shouldDiscard: false });

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() => expect(screen.queryByLabelText("Name")).toBeNull());
  expect(requestConfirmation).not.toHaveBeenCalled();
});
