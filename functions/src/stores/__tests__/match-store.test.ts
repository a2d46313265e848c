import { setUpTestBackend, TEST_CITY } from "@/test/support/backend";
import { addStore } from "@/test/support/catalog-factories";

import { matchStore } from "../match-store";
import { OTHER_TAX_ID, TAX_ID } from "./publish-store";

const backend = setUpTestBackend();

const HEADER = {
  storeName: "MERCADO BOM DIA LTDA",
  taxId: TAX_ID,
  accessKey: null,
  address: "R DAS FLORES, 100, CENTRO, CURITIBA - PR",
};

async function matchHeader(overrides = {}, homeCity = null) {
  const { store } = await matchStore(
    backend.services,
    { ...HEADER, ...overrides },
    { id: "ana", homeCity },
  );
  return store;
}

test("the tax id decides, whatever the name and address", async () => {
  const store = await addStore(backend.services, { taxId: TAX_ID });
  expect(await matchHeader({ storeName: null, address: null })).toEqual(store);
});

test.each([
  ["is unread", null],
  ["fails its check digits", "11222338000181"],
  ["has two misread digits that pass the check", "41224333000181"],
])("name and address decide when the tax id %s", async (_case, taxId) => {
  const store = await addStore(backend.services, { taxId: TAX_ID });
  expect(await matchHeader({ taxId })).toEqual(store);
});

test("a new business at an old address is a new store on that street", async () => {
  await addStore(backend.services, { taxId: OTHER_TAX_ID });
  expect(await matchHeader()).toMatchObject({
    id: null,
    locationPrecision: "street",
  });
});

test("a branch with the same name at another address is a new store", async () => {
  await addStore(backend.services, { address: "Avenida do Sol, 900 - Batel" });
  expect(await matchHeader({ taxId: null })).toMatchObject({ id: null });
});

test("a store with no neighbours is proposed at its city's centre, under a readable name", async () => {
  expect(await matchHeader()).toEqual({
    id: null,
    name: "Mercado Bom Dia",
    address: "Rua das Flores, 100 - Centro",
    cityId: TEST_CITY.id,
    lat: TEST_CITY.lat,
    lng: TEST_CITY.lng,
    locationPrecision: "city",
  });
});

test("the user's city is used when none is printed", async () => {
  expect(await matchHeader({ address: null }, TEST_CITY)).toMatchObject({
    cityId: TEST_CITY.id,
  });
});

test("the user's city is not used when the access key is from another state", async () => {
  const accessKey = "35270111222333000181650010000123451123456798";
  expect(await matchHeader({ address: null, accessKey }, TEST_CITY)).toBeNull();
});

test("a legible tax id without a name gets a neutral name", async () => {
  expect(await matchHeader({ storeName: null })).toMatchObject({
    name: "Mercado na Rua das Flores",
  });
});

test("a store with neither a name nor a tax id is asked for", async () => {
  expect(await matchHeader({ storeName: null, taxId: null })).toBeNull();
});

test("a new branch is proposed under its chain's name", async () => {
  await addStore(backend.services, {
    name: "Super Manhã",
    address: "Rua Um, 1",
    taxId: "11222333000262",
  });
  expect(
    await matchHeader({ address: "AV DO SOL, 9, CURITIBA - PR" }),
  ).toMatchObject({ id: null, name: "Super Manhã" });
});
