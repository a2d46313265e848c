import type { ListChange } from "@notinha/domain/lists/list-edit";
import { MAX_LIST_ITEM_COUNT } from "@notinha/domain/lists/shopping-list";

import { ListDevice } from "@/test/support/list-device";
import {
  buildItem,
  buildItems,
  buildList,
  OWNER,
} from "@/test/support/list-factories";

import { listEditQueue, localEditsAtom } from "../list-state";

const ADD_RICE: ListChange = {
  type: "writeItems",
  items: [buildItem("rice")],
  removedItemIds: [],
};
const CREATE_LIST: ListChange = { type: "create", name: "Feira", items: [] };

let now: number;
let device: ListDevice;

beforeEach(() => {
  now = 1_000;
  device = new ListDevice(OWNER, () => now);
});

function getItemIds(): string[] | undefined {
  return device.getList()?.items.map(({ id }) => id);
}

test("a list that was created and filled offline survives a restart", () => {
  device.queueChange(CREATE_LIST);
  device.queueChange(ADD_RICE);

  device.restart();

  expect(getItemIds()).toEqual(["product:rice"]);
});

test("a confirmed edit stays visible through an older snapshot and a restart", async () => {
  device.receiveSnapshot(buildList());
  device.queueChange(ADD_RICE);
  await device.sendFirstEntry(async () => ({ revision: 3 }));

  device.receiveSnapshot({ ...buildList(), revision: 2 });
  device.restart();

  expect(getItemIds()).toEqual(["product:rice"]);
});

test("a confirmed edit is dropped once a snapshot has its revision", async () => {
  device.receiveSnapshot(buildList());
  device.queueChange(ADD_RICE);
  await device.sendFirstEntry(async () => ({ revision: 2 }));

  device.receiveSnapshot({ ...buildList(), revision: 2 });

  expect(device.store.get(localEditsAtom)).toEqual([]);
});

test("a deleted list does not return before its snapshot arrives", async () => {
  device.receiveSnapshot(buildList());
  device.queueChange({ type: "delete" });

  await device.sendFirstEntry(async () => ({ revision: 2 }));

  expect(device.getList()).toBeUndefined();
});

test("a created list that no snapshot confirms within a minute is dropped", async () => {
  device.queueChange(CREATE_LIST);
  await device.sendFirstEntry(async () => ({ revision: 1 }));
  now += 60_000;

  device.receiveSnapshot(undefined);

  expect(device.getList()).toBeUndefined();
});

test("a rejected edit leaves the optimistic view", () => {
  device.receiveSnapshot(buildList());
  device.queueChange(ADD_RICE);

  device.store.set(listEditQueue.updateEntryAtom, 1, {
    rejectionCode: "listItemLimitReached",
  });

  expect(getItemIds()).toEqual([]);
});

test("an item beyond the limit is refused before it is queued", () => {
  device.receiveSnapshot(buildList(buildItems(MAX_LIST_ITEM_COUNT)));

  expect(() => device.queueChange(ADD_RICE)).toThrow(
    expect.objectContaining({ code: "listItemLimitReached" }),
  );
  expect(device.getFirstEntry()).toBeUndefined();
});
