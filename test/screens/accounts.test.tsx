import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getUserDirectory } from "@/libs/storage/state-file";

import { createTestLocation } from "../services/shell";
import { createUser } from "../support/control";
import { createMemoryFileStorage } from "../support/memory-file-storage";
import { renderApp } from "../support/render-app";

test("Sign-in offers only the methods that the phone supports", async () => {
  await renderApp({
    services: { requestAppleCredential: null, passkeys: null },
  });

  await screen.findByRole("button", { name: "Use phone" });

  expect(screen.queryByRole("button", { name: /Apple|passkey/ })).toBeNull();
});

test("an invalid e-mail is explained beside its field", async () => {
  await renderApp({ path: "/sign-in/email" });

  fireEvent.changeText(await screen.findByLabelText("E-mail"), "ana@");
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));

  expect(
    await screen.findByText("Enter an e-mail like you@example.com."),
  ).toBeOnTheScreen();
});

test("the city choice does not ask for the location before the tap", async () => {
  const location = createTestLocation("granted");
  await renderApp({
    user: await createUser({ homeCity: null }),
    services: { location },
  });

  await screen.findByText("Where do you shop?");

  expect(await location.getPermission()).toBe("undetermined");
});

test("a refused location permission offers the way to Settings", async () => {
  const { openSettings } = await renderApp({
    user: await createUser({ homeCity: null }),
    services: { location: createTestLocation("denied") },
  });

  fireEvent.press(await screen.findByText("Use my location"));
  fireEvent.press(await screen.findByRole("button", { name: "Settings" }));

  expect(openSettings).toHaveBeenCalled();
});

test("signing out erases the user's files", async () => {
  const user = await createUser({ language: "en" });
  const { fileStorage } = await renderApp({
    user,
    path: "/me",
    services: { requestConfirmation: async () => true },
  });
  fileStorage.writeText(`${getUserDirectory(user.id)}/draft.json`, "{}");

  fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));

  await screen.findByRole("button", { name: "Continue with e-mail" });
  await waitFor(() =>
    expect(fileStorage.listFileNames(getUserDirectory(user.id))).toEqual([]),
  );
});

test("a setting that a full disk cannot store shows the error", async () => {
  const fileStorage = createMemoryFileStorage();
  await renderApp({
    user: await createUser(),
    path: "/me",
    services: { fileStorage },
  });
  const shareSwitch = await screen.findByRole("switch", {
    name: "Share prices by default",
  });
  fileStorage.isFull = true;

  fireEvent.press(shareSwitch);

  expect(
    await screen.findByText(/^Couldn't save on this phone/),
  ).toBeOnTheScreen();
});
