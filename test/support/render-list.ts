import { randomUUID } from "node:crypto";

import type { ItemContent } from "@notinha/domain/lists/list-item";
import { fireEvent, screen } from "@testing-library/react-native";

import type { TestUser } from "@/dev/control/test-users";
import type { Services } from "@/services/services";

import { callOperation, createUser } from "./control";
import { buildCreateEdit } from "./list-factories";
import { renderApp } from "./render-app";

/** Renders List detail in English, for a new user's list of `items`. */
export async function renderList(
  items: ItemContent[],
  services?: Partial<Services>,
): Promise<{ user: TestUser; listId: string; services: Services }> {
  const user = await createUser({ language: "en" });
  const listId = randomUUID();
  await callOperation(user, "editList", buildCreateEdit(items, listId));
  const renderedServices = await renderApp({
    user,
    path: `/list/${listId}`,
    services,
  });
  await screen.findByLabelText("Add item");
  return { user, listId, services: renderedServices };
}

export function submitText(text: string): void {
  fireEvent.changeText(screen.getByLabelText("Add item"), text);
  fireEvent(screen.getByLabelText("Add item"), "submitEditing");
}
