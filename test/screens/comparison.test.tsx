import { createTypedItems } from "@notinha/domain/lists/typed-items";
import { NO_HABITS } from "@notinha/domain/lists/usual-purchase";
import { fireEvent, screen } from "@testing-library/react-native";

import {
  callOperation,
  createIsolatedUser,
  runScenario,
} from "../support/control";
import { buildEdit, buildFreeTextItem } from "../support/list-factories";
import { renderApp } from "../support/render-app";

/** Adds `items` to the list of a scenario, and opens its comparison. */
async function renderComparison(scenario, items = []) {
  const user = await createIsolatedUser({ language: "en" });
  const { listId } = await runScenario(scenario, user);
  const change = { type: "writeItems", items, removedItemIds: [] };
  await callOperation(user, "editList", buildEdit(change, 1_000, listId));
  await renderApp({ user, path: `/comparison/${listId}` });
}

function showEstimate(): void {
  fireEvent.press(screen.getByText("Estimate"));
}

describe("with 2 of 5 items compared", () => {
  beforeEach(async () => {
    const items = ["sofá", "cortina", "colchão"].map(buildFreeTextItem);
    await renderComparison("splitShopping", items);
    await screen.findByText("For 2 of the list’s 5 items");
  });

  test("current prices claim no saving", () => {
    expect(screen.queryByText(/You save|Saving on/)).toBeNull();
  });

  test("the estimate claims no saving", () => {
    showEstimate();

    expect(screen.queryByText("Below typical")).toBeNull();
  });
});

test("the estimate has a saving and never the cheapest tag", async () => {
  await renderComparison("splitShopping");
  await screen.findByText("Cheapest");

  showEstimate();

  expect(screen.getByText("Below typical")).toBeOnTheScreen();
  expect(screen.queryByText("Cheapest")).toBeNull();
});

test("the estimate's breakdown has a range", async () => {
  await renderComparison("partialPrices");

  fireEvent.press(await screen.findByText("See item by item"));

  await screen.findByText("Estimated total");
  expect(screen.getByText(/^Between R\$/)).toBeOnTheScreen();
});

test("a partial breakdown says how many of the list's items its total covers", async () => {
  await renderComparison("partialPrices", [buildFreeTextItem("sofá")]);
  fireEvent.press(await screen.findByText("This week’s prices"));

  fireEvent.press(await screen.findByText("Super Ipê"));

  await screen.findByText("Partial total");
  expect(screen.getByText("For 2 of the list’s 4 items")).toBeOnTheScreen();
});

test("an estimate without current prices says what it counts", async () => {
  await renderComparison("ownPrices");

  expect(await screen.findByText(/^\d+ older prices/)).toBeOnTheScreen();
});

test("the pair names the branch of each store", async () => {
  await renderComparison("splitShopping");

  expect(
    await screen.findByText(/Vila Nova \(Centro\) and Atacado Sul \(Centro\)$/),
  ).toBeOnTheScreen();
});

test("a comparison of the remaining items makes no claim about the whole list", async () => {
  await renderComparison(
    "splitShopping",
    createTypedItems("[x] arroz", NO_HABITS),
  );

  fireEvent.press(await screen.findByText("Still to buy (2)"));

  expect(
    await screen.findByText("Have the 2 compared items"),
  ).toBeOnTheScreen();
  expect(screen.getByText("For 2 of the list’s 3 items")).toBeOnTheScreen();
});

test("a list without any price nearby says so", async () => {
  await renderComparison("ricePrices", createTypedItems("picanha", NO_HABITS));

  expect(await screen.findByText("No prices nearby yet")).toBeOnTheScreen();
});

describe("free text that names a kind", () => {
  beforeEach(async () => {
    await renderComparison("ricePrices", [buildFreeTextItem("arroz")]);
    fireEvent.press(await screen.findByText("Include"));
  });

  test("is compared after one tap", async () => {
    expect(await screen.findByText("Cheapest")).toBeOnTheScreen();
  });

  test("is text again after Undo", async () => {
    fireEvent.press(await screen.findByText("Undo"));

    expect(
      await screen.findByText("1 text item can be compared"),
    ).toBeOnTheScreen();
  });
});
