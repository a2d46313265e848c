import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { setSwitches } from "@/dev/switches";
import type { Services } from "@/services/services";

import { createUser, runScenario } from "../support/control";
import { renderApp } from "../support/render-app";

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function renderIncompleteReview(): Promise<Services> {
  const user = await createUser();
  const { path } = await runScenario("incompleteReceipt", user);
  return renderApp({ user, path });
}

test("a gallery file that is not a JPEG is refused with its cause, even without the camera", async () => {
  setSwitches({ cameraPermission: "denied" });
  const gallery = { pickPhotos: async () => ["data:image/jpeg,not-an-image"] };
  await renderApp({
    user: await createUser(),
    path: "/scan",
    services: { gallery },
  });

  await pressButton("Choose from gallery");

  await waitFor(() =>
    expect(screen.getByText(/^Only JPEG and HEIC/)).toBeOnTheScreen(),
  );
});

test("publishing a receipt whose store was not read asks for the store", async () => {
  await renderIncompleteReview();

  await pressButton("Publish 3 prices");

  expect(await screen.findByText("Which store?")).toBeOnTheScreen();
});

test("adding the missing amount offline makes the lines match the total", async () => {
  await renderIncompleteReview();
  await screen.findByText(/17\.37 short of the total/);
  act(() => setSwitches({ isOnline: false }));

  await pressButton("Add an item");
  fireEvent.changeText(await screen.findByLabelText("Product"), "Sabão em Pó");
  fireEvent.changeText(screen.getByLabelText("Unit price"), "17,37");
  await pressButton("Save");

  expect(await screen.findByText("4 items match the total")).toBeOnTheScreen();
});
