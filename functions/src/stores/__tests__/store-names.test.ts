import { unpackStores } from "@notinha/domain/map/map-store";

import { setUpTestBackend, TEST_CITY } from "@/test/support/backend";
import { addStore } from "@/test/support/catalog-factories";

import { anonymizeUserStores } from "../anonymize-user-stores";
import { getStoreNameProposalCollection } from "../collections";
import { listStoresInCity } from "../store-cells";
import { updateStore } from "../update-store";
import {
  commitStore,
  NEW_STORE,
  OTHER_TAX_ID,
  PRINTED_STORE,
  publishStore,
  TAX_ID,
} from "./publish-store";

const backend = setUpTestBackend();

const AREA = { ...TEST_CITY, radiusKm: 20, cityId: TEST_CITY.id };
const INSULT = "Dono Ladrão 99999-0000";

/** Publishes a receipt with that header, untouched. */
function publishHeader(printed, taxId = TAX_ID) {
  const { name, address } = { ...PRINTED_STORE, ...printed };
  const choice = {
    ...NEW_STORE,
    name: name ?? "Mercado na Rua das Flores",
    address,
  };
  return publishStore(backend.services, choice, { taxId, printed });
}

function correctStore(storeId: string, texts, options = {}) {
  const correction = {
    name: NEW_STORE.name,
    address: NEW_STORE.address,
    ...texts,
  };
  return commitStore(
    backend.services,
    { type: "existing", storeId, correction, pin: null },
    { taxId: TAX_ID, ...options },
  );
}

async function getPublicStore() {
  const stores = await listStoresInCity(
    backend.services.firestore,
    TEST_CITY.id,
  );
  return stores.at(-1);
}

async function countProposals() {
  return (
    await getStoreNameProposalCollection(backend.services.firestore).get()
  ).size;
}

describe("readings", () => {
  test.each([
    [
      "a more legible one replaces the first",
      ["Mercado Bom Diia", "Mercado Bom Dia"],
    ],
    ["a less legible one does not", ["Mercado Bom Dia", "Mercado Bmh Dia"]],
    [
      "two that agree outvote one",
      ["Mercado Bom Dio", "Mercado Bom Dia", "Mercado Bom Dia"],
    ],
    [
      "a complete one replaces a cut-off one",
      ["Mercado Bom", "Mercado Bom Dia"],
    ],
    ["a name replaces a neutral one", [null, "Mercado Bom Dia"]],
    ["an unread one changes nothing", ["Mercado Bom Dia", null]],
  ])("%s", async (_case, names) => {
    for (const name of names) await publishHeader({ name });
    expect((await getPublicStore()).name).toBe("Mercado Bom Dia");
  });

  test("an address is put together from its parts", async () => {
    await publishHeader({ address: "Rua das Flores, 100" });
    await publishHeader({ address: "Rua das Fl0res - Centro" });
    expect((await getPublicStore()).address).toBe(
      "Rua das Flores, 100 - Centro",
    );
  });

  test("a printed city replaces an assumed one", async () => {
    await publishHeader({ cityId: null });
    expect(await publishHeader({ cityId: "4113700" })).toMatchObject({
      cityId: "4113700",
      lat: expect.closeTo(-23.3, 1),
    });
  });

  test("a moderator's name is final", async () => {
    const { id } = await publishHeader({});
    await updateStore(backend.services, id, {
      name: "Bom Dia Centro",
      address: null,
      pin: null,
    });
    await publishHeader({});
    expect((await getPublicStore()).name).toBe("Bom Dia Centro");
  });

  test("a name of unknown origin is respelled", async () => {
    await addStore(backend.services, {
      name: "Mercado Bom Diia",
      nameSource: "inherited",
      taxId: TAX_ID,
    });
    expect((await publishHeader({})).name).toBe("Mercado Bom Dia");
  });

  test("a name of unknown origin is not replaced by another", async () => {
    await addStore(backend.services, {
      name: "Mercado do Zé",
      nameSource: "inherited",
      taxId: TAX_ID,
    });
    expect((await publishHeader({})).name).toBe("Mercado do Zé");
  });

  test("a receipt filed under another store does not rename it", async () => {
    const { id } = await addStore(backend.services, {
      name: "Super Sol",
      nameSource: "printed",
    });
    await publishStore(
      backend.services,
      { type: "existing", storeId: id, pin: null },
      { taxId: TAX_ID },
    );
    expect(await getPublicStore()).toMatchObject({
      name: "Super Sol",
      chainId: null,
    });
  });
});

describe("a new branch", () => {
  const BRANCH = {
    name: "Irmãos Teixeira",
    address: "Avenida do Sol, 9 - Batel",
  };

  test("takes its chain's name, without the other branch's neighbourhood", async () => {
    await addStore(backend.services, {
      name: "Super Manhã Centro",
      taxId: "11222333000262",
    });
    expect((await publishHeader(BRANCH)).name).toBe("Super Manhã");
  });

  test("of a company with several banners keeps its own", async () => {
    await addStore(backend.services, {
      name: "Bretas",
      taxId: "11222333000262",
    });
    expect((await publishHeader({ ...BRANCH, name: "Prezunic" })).name).toBe(
      "Prezunic",
    );
  });
});

describe("a typed name", () => {
  test.each([
    ["the printed name", {}, "Mercado Bom Dia"],
    ["a neutral name", { name: null }, "Mercado na Rua das Flores"],
  ])("leaves others %s", async (_case, printed, expected) => {
    await publishStore(
      backend.services,
      { ...NEW_STORE, name: INSULT },
      { printed },
    );
    expect((await getPublicStore()).name).toBe(expected);
  });

  test("and address without a header leave others nothing typed", async () => {
    await publishStore(
      backend.services,
      { ...NEW_STORE, name: INSULT, address: `Rua ${INSULT}` },
      { printed: null },
    );
    expect(await getPublicStore()).toMatchObject({
      name: "Mercado em Curitiba",
      address: "",
    });
  });

  test("shows to its author at once", async () => {
    const user = await backend.addUser();
    await publishStore(
      backend.services,
      { ...NEW_STORE, name: "Mercado do Zé" },
      { userId: user.id },
    );
    expect(
      unpackStores(await backend.callOperation(user, "listNearbyStores", AREA)),
    ).toMatchObject([{ name: "Mercado do Zé" }]);
  });

  test.each([
    ["Mercado Bom Dia", "applied"],
    ["Supermercado Bom Dia", "applied"],
    ["Mercado Dia", "pending"],
    ["Mercado Bom Dia Ladrão", "pending"],
    ["Mercado Bom Dia Ltda 99999-0000", "pending"],
    ["Mercado Bom Dia 🖕", "pending"],
  ])("%s, for a printed Mercado Bon Dla, is %s", async (name, expected) => {
    const printed = { name: "Mercado Bon Dla" };
    const { id } = await publishHeader(printed);
    const { outcomes } = await correctStore(id, { name }, { printed });
    expect(outcomes.nameOutcome).toBe(expected);
  });

  test("that one user misspelled is healed by later readings", async () => {
    const printed = { name: "Mercado Primavera" };
    const { id } = await publishHeader(printed);
    await correctStore(id, { name: "Mercado Primaveru" }, { printed });
    expect((await publishHeader(printed)).name).toBe("Mercado Primavera");
  });

  test("becomes public when a second account gives it", async () => {
    const { id } = await publishHeader({});
    await correctStore(id, { name: "Mercado do Zé" });
    await correctStore(id, { name: "Mercado do Zé" }, { userId: "bia" });
    expect((await getPublicStore()).name).toBe("Mercado do Zé");
    expect(await countProposals()).toBe(0);
  });

  test("stays private when its author gives it twice", async () => {
    const { id } = await publishHeader({});
    await correctStore(id, { name: INSULT });
    await correctStore(id, { name: INSULT });
    expect((await getPublicStore()).name).toBe("Mercado Bom Dia");
  });

  test("does not count with another company's receipt", async () => {
    const { id } = await publishHeader({});
    const { outcomes } = await correctStore(
      id,
      { name: INSULT },
      { taxId: OTHER_TAX_ID },
    );
    expect(outcomes.nameOutcome).toBe("otherStore");
    expect(await countProposals()).toBe(0);
  });

  test("leaves the queue when a moderator names the store", async () => {
    const { id } = await publishHeader({});
    await correctStore(id, { name: INSULT });
    await updateStore(backend.services, id, {
      name: "Bom Dia",
      address: null,
      pin: null,
    });
    expect(await countProposals()).toBe(0);
  });

  test("is erased with its author's account", async () => {
    await publishStore(backend.services, { ...NEW_STORE, name: INSULT });
    await anonymizeUserStores(backend.services, "ana");
    expect(await countProposals()).toBe(0);
  });
});
