import type { ListEdit } from "@notinha/domain/lists/list-edit";
import fc from "fast-check";

import {
  createTestBackend,
  TEST_TIME,
  type TestBackend,
} from "../support/backend";
import { addListMember, addListOwner, readList } from "../support/list-backend";
import { ListDevice } from "../support/list-device";
import { buildItem } from "../support/list-factories";

/** The phones' clocks are right, an hour slow and an hour fast. */
const CLOCK_OFFSETS_MS = [0, -3_600_000, 3_600_000];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat({ max: CLOCK_OFFSETS_MS.length - 1 }),
  action: fc.constantFrom(
    "write",
    "remove",
    "send",
    "loseResponse",
    "receiveSnapshot",
    "restart",
  ),
  productId: fc.constantFrom("rice", "beans"),
  qty: fc.integer({ min: 1, max: 9 }),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createDevices(backend: TestBackend): Promise<ListDevice[]> {
  const owner = await addListOwner(backend);
  const users = [
    owner,
    await addListMember(backend, owner),
    await addListMember(backend, owner),
  ];
  const list = await readList(backend);
  return users.map((user, index) => {
    const getTime = () =>
      backend.services.clock.getTime() + (CLOCK_OFFSETS_MS[index] ?? 0);
    const device = new ListDevice(user, getTime);
    device.receiveSnapshot(list);
    return device;
  });
}

function createEditSender(backend: TestBackend, { user }: ListDevice) {
  return (edit: ListEdit) => backend.callOperation(user, "editList", edit);
}

async function runStep(
  backend: TestBackend,
  device: ListDevice,
  { action, productId, qty }: Step,
): Promise<unknown> {
  const sendEdit = createEditSender(backend, device);
  const entry = device.getFirstEntry();
  switch (action) {
    case "write":
      return device.queueChange({
        type: "writeItems",
        items: [buildItem(productId, { qty })],
        removedItemIds: [],
      });
    case "remove":
      return device.queueChange({
        type: "writeItems",
        items: [],
        removedItemIds: [`product:${productId}`],
      });
    case "send":
      return device.sendFirstEntry(sendEdit);
    case "loseResponse":
      return entry && sendEdit(entry.payload);
    case "receiveSnapshot":
      return device.receiveSnapshot(await readList(backend));
    case "restart":
      return device.restart();
  }
}

async function expectConvergence(
  backend: TestBackend,
  steps: Step[],
): Promise<void> {
  const devices = await createDevices(backend);
  for (const [index, step] of steps.entries()) {
    backend.setTime(new Date(TEST_TIME + index * 1_000).toISOString());
    await runStep(backend, devices[step.deviceIndex] as ListDevice, step);
  }
  for (const device of devices) {
    while (device.getFirstEntry())
      await device.sendFirstEntry(createEditSender(backend, device));
  }

  const serverList = await readList(backend);
  for (const device of devices) {
    device.receiveSnapshot(serverList);
    expect(device.getList()).toEqual(serverList);
  }
}

test("after offline edits in any order, every member's list equals the server's", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
      async (steps) => {
        const backend = createTestBackend();
        await expectConvergence(backend, steps).finally(backend.dispose);
      },
    ),
    { seed: 6, numRuns: 5 },
  );
});
