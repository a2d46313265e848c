import { randomUUID } from "node:crypto";

import type { ItemContent } from "@notinha/domain/lists/list-item";
import { MAX_LIST_ITEM_COUNT } from "@notinha/domain/lists/shopping-list";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { Touchable } from "@/components/ui/touchable";

import {
  callOperation,
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";
import {
  buildEdit,
  buildFreeTextItem,
  buildItem,
  buildProductSubject,
} from "../support/list-factories";
import { renderApp } from "../support/render-app";
import { renderList, submitText } from "../support/render-list";

// Each row renders one checkbox, so the calls of Touchable count the rows' renders.
jest.mock("@/components/ui/touchable", () => ({
  Touchable: jest.fn(jest.requireActual("@/components/ui/touchable").Touchable),
}));

function buildFullList(): ItemContent[] {
  return range(MAX_LIST_ITEM_COUNT).map((index) =>
    buildFreeTextItem(`item ${index}`),
  );
}

function listRenderedRowNames(): string[] {
  return jest
    .mocked(Touchable)
    .mock.calls.filter(([props]) => props.role === "checkbox")
    .map(([props]) => String(props["aria-label"]));
}

test("checking an item of a 200-item list re-renders no other row", async () => {
  const { user, listId, services } = await renderList(buildFullList());
  const checkbox = await screen.findByRole("checkbox", { name: "item 1" });
  const otherNames = listRenderedRowNames().filter((name) => name !== "item 1");
  jest.mocked(Touchable).mockClear();

  fireEvent.press(checkbox);
  await screen.findByRole("checkbox", { name: "item 1", checked: true });
  // The snapshot of a later edit shows that the checked item's snapshot has been rendered too.
  await waitFor(() =>
    expect(
      services.fileStorage.listFileNames(`users/${user.id}/list-edits`),
    ).toEqual([]),
  );
  const rename = buildEdit({ type: "rename", name: "Renamed" }, 1, listId);
  await callOperation(user, "editList", rename);
  await screen.findByRole("heading", { name: "Renamed" });

  expect(otherNames.length).toBeGreaterThan(3);
  expect(
    listRenderedRowNames().filter((name) => otherNames.includes(name)),
  ).toEqual([]);
});

test("adding an item again raises its quantity", async () => {
  await renderList([{ ...buildFreeTextItem("ice"), qty: 6 }]);

  submitText("Ice");

  expect(await screen.findByText("7")).toBeOnTheScreen();
});

test("a full list says why it refuses an item", async () => {
  await renderList(buildFullList());

  submitText("ice");

  expect(await screen.findByText(/holds up to 200 items/)).toBeOnTheScreen();
});

test("a quantity can be typed with a comma", async () => {
  await renderList([buildFreeTextItem("ice")]);
  fireEvent.press(await screen.findByText("ice"));

  fireEvent.changeText(await screen.findByLabelText("Quantity"), "1,5");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("1.5")).toBeOnTheScreen();
});

test("Undo restores a removed item", async () => {
  await renderList([buildFreeTextItem("ice")]);
  fireEvent.press(await screen.findByText("ice"));
  fireEvent.press(await screen.findByText("Remove from list"));
  await screen.findByText("What's missing at home?");

  fireEvent.press(await screen.findByText("Undo"));

  expect(
    await screen.findByRole("checkbox", { name: "ice" }),
  ).toBeOnTheScreen();
});

test("the share sheet gets the invite's link", async () => {
  const shareText = jest.fn(async () => undefined);
  const { listId } = await renderList([], { shareText });
  fireEvent.press(screen.getByRole("button", { name: "Invite" }));

  fireEvent.press(await screen.findByText("Share invite link"));

  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith(
      expect.stringMatching(`/list/${listId}\\?invite=[0-9a-f-]{36}$`),
    ),
  );
});

test("Lists shows an invite that the user has not opened", async () => {
  const user = await createUser({ language: "en" });
  await runScenario("listInvite", user);

  await renderApp({ user, path: "/lists" });

  expect(
    await screen.findByRole("button", { name: "Bruno Lima invited you" }),
  ).toBeOnTheScreen();
});

test("a double tap checks one item", async () => {
  await renderList([buildFreeTextItem("first"), buildFreeTextItem("second")]);
  await screen.findByRole("checkbox", { name: "first" });

  fireEvent.press(screen.getAllByRole("checkbox")[0]);
  fireEvent.press(screen.getAllByRole("checkbox")[0]);

  await screen.findByText("In the cart");
  expect(screen.getByRole("checkbox", { name: "first" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "second" })).not.toBeChecked();
});

test("the owner revokes an open invite", async () => {
  const { user, listId } = await renderList([]);
  const invite = { listId, code: randomUUID(), email: null };
  await callOperation(user, "createInvite", invite);
  fireEvent.press(screen.getByRole("button", { name: "Invite" }));

  fireEvent.press(await screen.findByLabelText("Revoke: Invite link"));

  await waitFor(() => expect(screen.queryByText("Open invites")).toBeNull());
});

test("an opened list takes its products' current names", async () => {
  const user = await createIsolatedUser();
  const { productId } = await runScenario("everyPriceLevel", user);
  const subject = { ...buildProductSubject(productId), name: "Old name" };

  await renderList([buildItem(productId, { subject })]);

  expect(
    await screen.findByRole("checkbox", { name: /^(?!Old name)./ }),
  ).toBeOnTheScreen();
});
