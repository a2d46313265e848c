import { createTypedItems } from "@notinha/domain/lists/typed-items";
import { NO_HABITS } from "@notinha/domain/lists/usual-purchase";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { setSwitches } from "@/dev/switches";

import { createIsolatedUser, runScenario } from "../support/control";
import { buildFreeTextItem } from "../support/list-factories";
import { renderApp } from "../support/render-app";
import { renderList, submitText } from "../support/render-list";

function renderTypedList(text: string, services = {}) {
  return renderList(createTypedItems(text, NO_HABITS), services);
}

test("Enter adds what the text means", async () => {
  await renderList([]);

  submitText("2 leites");

  expect(
    await screen.findByRole("checkbox", { name: /^Leite Integral 1\sL$/ }),
  ).toBeOnTheScreen();
});

test("one Undo takes back a whole paste", async () => {
  await renderList([{ ...buildFreeTextItem("ice"), qty: 6 }]);
  fireEvent.changeText(
    screen.getByLabelText("Add item"),
    "- arroz\n- feijão\n- ice",
  );
  await screen.findByText("3 items added");

  fireEvent.press(screen.getByText("Undo"));

  await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(1));
  expect(screen.getByText("6")).toBeOnTheScreen();
});

test("an understood item can be kept as the text that was typed", async () => {
  await renderTypedList("nescau grande");
  fireEvent.press(await screen.findByText(/^Achocolatado/));

  fireEvent.press(await screen.findByText("Keep as plain text"));

  expect(
    await screen.findByRole("checkbox", { name: "nescau grande" }),
  ).toBeOnTheScreen();
});

test("the suggestions of an earlier word leave with that word", async () => {
  const user = await createIsolatedUser({ language: "en" });
  const { path } = await runScenario("ricePrices", user);
  await renderApp({ user, path });
  fireEvent.changeText(
    await screen.findByLabelText("Add item"),
    "arroz pampeano",
  );
  await screen.findByText(/^Arroz Branco Pampeano/);

  fireEvent.changeText(screen.getByLabelText("Add item"), "tomate");

  expect(screen.queryByText(/^Arroz Branco Pampeano/)).toBeNull();
});

test("Enter adds an item offline", async () => {
  await renderList([]);
  act(() => setSwitches({ isOnline: false }));

  submitText("meia dúzia de ovos");

  expect(
    await screen.findByRole("checkbox", { name: "Ovo" }),
  ).toBeOnTheScreen();
});

test("a chip changes what was understood", async () => {
  await renderTypedList("banana");
  fireEvent.press(await screen.findByText("Banana"));

  fireEvent.press(await screen.findByText("Banana Prata"));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(
    await screen.findByRole("checkbox", { name: "Banana Prata" }),
  ).toBeOnTheScreen();
});

test("a note is shown on its row", async () => {
  await renderTypedList("banana");
  fireEvent.press(await screen.findByText("Banana"));

  fireEvent.changeText(await screen.findByLabelText("Note"), "bem madura");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText(/^bem madura/)).toBeOnTheScreen();
});

test.each([
  ["tomate", "You wrote “tomate”"],
  ["arroz", "Any brand · You wrote “arroz”"],
])("the sheet of %s says: %s", async (text, expected) => {
  await renderTypedList(text);

  fireEvent.press(await screen.findByText(new RegExp(`^${text}`, "i")));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("corrected free text can become the item that it names", async () => {
  await renderList([buildFreeTextItem("tmt")]);
  fireEvent.press(await screen.findByText("tmt"));
  fireEvent.changeText(await screen.findByLabelText("Item"), "2 kg de tomate");

  fireEvent.press(await screen.findByText(/^Use as Tomate · 2\skg$/));

  expect(
    await screen.findByRole("checkbox", { name: "Tomate" }),
  ).toBeOnTheScreen();
});

test("the share sheet gets the list as text", async () => {
  const shareText = jest.fn(async () => undefined);
  await renderTypedList("2 leites", { shareText });
  fireEvent.press(screen.getByRole("button", { name: /^Options/ }));

  fireEvent.press(await screen.findByText("Copy or send as text"));

  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Compra do mês:\n- 2 × Leite Integral 1\sL$/),
    ),
  );
});
