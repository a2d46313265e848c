import type { User } from "@notinha/domain/accounts/user";
import type { Alert } from "@notinha/domain/alerts/alert";

import { setUpTestBackend } from "@/test/support/backend";
import { addProduct } from "@/test/support/catalog-factories";
import { addListMember, addListOwner } from "@/test/support/list-backend";
import {
  buildEdit,
  buildItem,
  buildWriteEdit,
  LIST_ID,
} from "@/test/support/list-factories";
import { grantPremium } from "@/test/support/premium-factories";

import { getAlertCollection } from "../../alerts/collections";
import { deleteUserLists } from "../user-lists";

const backend = setUpTestBackend();

let owner: User;
let watcher: User;

beforeEach(async () => {
  owner = await addListOwner(backend);
  watcher = await addListMember(backend, owner);
  await grantPremium(backend.services, watcher.id);
  await backend.callOperation(watcher, "setListAlert", { listId: LIST_ID });
});

async function readAlerts(): Promise<Alert[]> {
  const { docs } = await getAlertCollection(backend.services.firestore).get();
  return docs.map((snapshot) => snapshot.data());
}

test("an item that another member adds later is watched", async () => {
  const { id } = await addProduct(backend.services);

  await backend.callOperation(owner, "editList", buildWriteEdit(buildItem(id)));

  expect(await readAlerts()).toMatchObject([{ productIds: [id] }]);
});

test("a removed member stops watching the list", async () => {
  const edit = buildEdit({ type: "removeMember", userId: watcher.id });

  await backend.callOperation(owner, "editList", edit);

  expect(await readAlerts()).toEqual([]);
});

test("the owner's account deletion ends the members' alerts", async () => {
  await deleteUserLists(backend.services, owner.id);

  expect(await readAlerts()).toEqual([]);
});
