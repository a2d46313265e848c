import type { Page } from "@playwright/test";

import { pressButton } from "../support/browser/buttons";
import { expect, test } from "../support/browser/fixtures";
import {
  createIsolatedUser,
  createUser,
  runScenario,
} from "../support/control";

async function failOperation(page: Page, name: string): Promise<void> {
  await page.route("**/dispatchOperation", (route) =>
    route.request().postDataJSON().data.name === name
      ? route.abort()
      : route.continue(),
  );
}

test("suggestions that fail to load say so", async ({ app, page }) => {
  const user = await createIsolatedUser();
  await app.signIn(user, (await runScenario("ricePrices", user)).path);
  await failOperation(page, "suggestListItems");

  await page.getByRole("searchbox", { name: "Add item" }).fill("arroz");

  await expect(page.getByText("Suggestions didn't load")).toBeVisible();
});

test("a list's prices that fail to load can be retried", async ({
  app,
  page,
}) => {
  const user = await createIsolatedUser();
  const { listId } = await runScenario("monthlyList", user);
  await failOperation(page, "getLowestPrices");
  await app.signIn(user, `/list/${listId}`);
  await expect(page.getByText("The prices didn't load")).toBeVisible();
  await page.unrouteAll();

  await pressButton(page, "Retry");

  await expect(page.getByText(/from R\$/).first()).toBeVisible();
});

test("open invites that fail to load can be retried", async ({ app, page }) => {
  const { listId, inviter } = await runScenario(
    "listInvite",
    await createUser(),
  );
  await failOperation(page, "listOpenInvites");
  await app.signIn(inviter, `/list-members?listId=${listId}`);
  await expect(page.getByText(/invites didn't load/)).toBeVisible();
  await page.unrouteAll();

  await pressButton(page, "Retry");

  await expect(page.getByText("Open invites", { exact: true })).toBeVisible();
});

test("an invite that was not sent says so in the form, and keeps its address", async ({
  app,
  page,
}) => {
  const { listId, inviter } = await runScenario(
    "listInvite",
    await createUser(),
  );
  await failOperation(page, "createInvite");
  await app.signIn(inviter, `/list-invite?listId=${listId}`);
  await page.getByRole("textbox").fill("rita@example.com");

  await pressButton(page, "Send invite");

  await expect(
    page.getByRole("status").filter({ hasText: /went wrong/ }),
  ).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveValue("rita@example.com");
});
