import { randomUUID } from "node:crypto";

import type {
  NameQueue,
  NameReportReason,
} from "@notinha/domain/moderation/names";

import { TEST_TIME } from "@/test/support/backend";
import {
  addModerator,
  type TestModerator,
} from "@/test/support/moderation-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";

import { getProductNameProposalCollection } from "../../products/collections";
import { getStoreNameProposalCollection } from "../../stores/collections";

const backend = setUpPriceBackend();
let moderator: TestModerator;

beforeEach(async () => {
  moderator = await addModerator(backend);
});

async function listNames(queue: NameQueue) {
  return (await backend.callOperation(moderator, "listQueuedNames", { queue }))
    .names;
}

function reportName(
  subjectType: "store" | "product",
  reason: NameReportReason = "offensive",
) {
  return backend.callOperation(backend.user, "reportName", {
    subjectType,
    subjectId: backend[subjectType].id,
    reason,
  });
}

async function dismissNames(queue: NameQueue) {
  for (const { id, subjectType, subjectId } of await listNames(queue))
    await backend.callOperation(moderator, "dismissName", {
      actionId: randomUUID(),
      queue,
      entryId: id,
      subjectType,
      subjectId,
    });
}

function renameSubjects(name: string) {
  return Promise.all([
    backend.callOperation(moderator, "editStore", {
      actionId: randomUUID(),
      storeId: backend.store.id,
      name,
      address: null,
      pin: null,
    }),
    backend.callOperation(moderator, "renameProduct", {
      actionId: randomUUID(),
      productId: backend.product.id,
      name,
    }),
  ]);
}

describe("reported names", () => {
  test("reports of one name share an entry, with each reason once", async () => {
    await reportName("store", "offensive");
    await reportName("store", "personalData");
    await reportName("store", "offensive");

    expect(await listNames("reported")).toMatchObject([
      {
        store: { id: backend.store.id },
        reasons: ["offensive", "personalData"],
      },
    ]);
  });

  test("a name that does not exist is refused", async () => {
    await expect(
      backend.callOperation(backend.user, "reportName", {
        subjectType: "product",
        subjectId: "missing-product",
        reason: "other",
      }),
    ).rejects.toMatchObject({ code: "notFound" });
  });

  test.each([
    ["renaming", () => renameSubjects("Bom Preço")],
    ["keeping", () => dismissNames("reported")],
  ])("%s a name closes its report", async (_name, decide) => {
    await reportName("store");
    await reportName("product");

    await decide();

    expect(await listNames("reported")).toEqual([]);
  });
});

describe("typed names", () => {
  beforeEach(async () => {
    const { services, store, product, user } = backend;
    await getStoreNameProposalCollection(services.firestore).doc("first").set({
      id: "first",
      storeId: store.id,
      userId: user.id,
      name: "Mercadinho da Ana",
      address: null,
      createdAt: TEST_TIME,
    });
    await getProductNameProposalCollection(services.firestore)
      .doc("second")
      .set({
        id: "second",
        productId: product.id,
        userId: user.id,
        name: "Arroz da Ana",
        createdAt: TEST_TIME + 1,
      });
  });

  test("are listed oldest first, beside the public name", async () => {
    expect(await listNames("typed")).toMatchObject([
      { name: "Mercadinho da Ana", store: { name: backend.store.name } },
      { name: "Arroz da Ana", product: { id: backend.product.id } },
    ]);
  });

  test("are listed without their authors", async () => {
    expect(JSON.stringify(await listNames("typed"))).not.toContain(
      backend.user.id,
    );
  });

  test.each([
    ["approved", () => renameSubjects("Da Ana")],
    ["rejected", () => dismissNames("typed")],
  ])("leave the queue when %s", async (_name, decide) => {
    await decide();

    expect(
      await backend.callOperation(moderator, "countQueuedNames", {}),
    ).toEqual({ reported: 0, typed: 0 });
  });
});
