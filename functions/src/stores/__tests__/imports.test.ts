import { setUpTestBackend, TEST_CITY } from "@/test/support/backend";

import { importCepPrefixes, importNeighborhoods } from "../import-centers";
import { importStores } from "../import-stores";
import { listNeighborhoods, findCepCenter } from "../locate-store";
import { listStoresInCity } from "../store-cells";
import { NEW_STORE, OTHER_TAX_ID, publishStore, TAX_ID } from "./publish-store";

const backend = setUpTestBackend();

const CENTRO = { lat: -25.44, lng: -49.26 };
const MAPPED = { lat: -25.441, lng: -49.262 };

function importNeighborhoodRows(...rows: string[]) {
  const text = ["ibgeCode;bairro;latitude;longitude", ...rows].join("\r\n");
  return importNeighborhoods(backend.services.firestore, Buffer.from(text));
}

function importCentro() {
  return importNeighborhoodRows(`${TEST_CITY.id};Centro;-25,44;-49,26`);
}

function buildFeature(tags = {}, { lat, lng } = MAPPED, id = "node/1") {
  return {
    id,
    geometry: { type: "Point", coordinates: [lng, lat] },
    properties: {
      name: "Bom Dia",
      "addr:street": "Rua das Flores",
      "addr:housenumber": "110",
      ...tags,
    },
  };
}

function importFeatures(...features: object[]) {
  return importStores(
    backend.services,
    Buffer.from(JSON.stringify({ features })),
  );
}

function listStores() {
  return listStoresInCity(backend.services.firestore, TEST_CITY.id);
}

describe("centres", () => {
  test("locate a new store in its neighbourhood", async () => {
    await importCentro();
    expect(await publishStore(backend.services, NEW_STORE)).toMatchObject({
      ...CENTRO,
      locationPrecision: "neighborhood",
    });
  });

  test("move an earlier store with its next receipt", async () => {
    await publishStore(backend.services, NEW_STORE);
    await importCentro();
    expect(await publishStore(backend.services, NEW_STORE)).toMatchObject(
      CENTRO,
    );
  });

  test("imported again replace those of the same name and keep the others", async () => {
    await importNeighborhoodRows(
      `${TEST_CITY.id};Batel;-25.1;-49.1`,
      `${TEST_CITY.id};CENTRO;-25.2;-49.2`,
    );
    await importCentro();
    expect(
      await listNeighborhoods(backend.services.firestore, TEST_CITY.id),
    ).toMatchObject([{ name: "Centro", ...CENTRO }, { name: "Batel" }]);
  });

  test("with swapped coordinates are named and skipped", async () => {
    expect(
      await importNeighborhoodRows(
        `${TEST_CITY.id};Batel;-49.1;-25.1`,
        `${TEST_CITY.id};Centro;-25.2;-49.2`,
      ),
    ).toMatchObject({
      importedCount: 1,
      rowErrors: [
        {
          location: "Row 2",
          message: expect.stringContaining('latitude "-49.1"'),
        },
      ],
    });
  });

  test("of a CEP prefix get back the leading zero that a spreadsheet dropped", async () => {
    const { firestore } = backend.services;
    await importCepPrefixes(
      firestore,
      Buffer.from("cepPrefix,latitude,longitude\n1310,-23.56,-46.65"),
    );
    expect(await findCepCenter(firestore, "01310")).toMatchObject({
      lat: -23.56,
    });
  });
});

describe("an imported store", () => {
  test("is listed once, however often it is imported or mapped", async () => {
    await importFeatures(buildFeature(), buildFeature({}, MAPPED, "way/2"));
    await importFeatures(buildFeature(), buildFeature({}, MAPPED, "way/2"));
    expect(await listStores()).toMatchObject([
      { name: "Bom Dia", address: "Rua das Flores, 110", ...MAPPED },
    ]);
  });

  test("takes a corrected name from a later import", async () => {
    await importFeatures(buildFeature());
    await importFeatures(buildFeature({ name: "Super Bom Dia" }));
    expect(await listStores()).toMatchObject([{ name: "Super Bom Dia" }]);
  });

  test("that is mapped as a building is at its middle", async () => {
    const ring = [
      [-49.262, -25.44],
      [-49.26, -25.44],
      [-49.26, -25.442],
      [-49.262, -25.44],
    ];
    await importFeatures({
      ...buildFeature(),
      geometry: { type: "Polygon", coordinates: [ring] },
    });
    expect(await listStores()).toMatchObject([{ lat: -25.441, lng: -49.261 }]);
  });

  test("without a name is named in the report, and the others are imported", async () => {
    expect(
      await importFeatures(buildFeature({ name: undefined }), buildFeature()),
    ).toEqual({
      importedCount: 1,
      rowErrors: [
        {
          location: "Feature 1",
          message: "properties: Expected a name or a brand",
        },
      ],
    });
  });

  test("on a city's outskirts belongs to the city of the nearest neighbourhood", async () => {
    await importNeighborhoodRows(`${TEST_CITY.id};Caximba;-25.62;-49.34`);
    await importFeatures(buildFeature({}, { lat: -25.621, lng: -49.341 }));
    expect(await listStores()).toHaveLength(1);
  });

  test("is claimed by a first receipt with its name and address", async () => {
    await importFeatures(buildFeature());
    await publishStore(backend.services, NEW_STORE, { taxId: TAX_ID });
    expect(await listStores()).toMatchObject([
      { name: "Bom Dia", chainId: "11222333", ...MAPPED },
    ]);
  });

  test("without an address is claimed by a receipt from its neighbourhood, and gains the address", async () => {
    await importCentro();
    await importFeatures(buildFeature({ "addr:street": undefined }));
    await publishStore(backend.services, NEW_STORE, { taxId: TAX_ID });
    expect(await listStores()).toMatchObject([
      { address: NEW_STORE.address, ...MAPPED },
    ]);
  });

  test.each([
    ["on another street", { "addr:street": "Avenida do Sol" }],
    ["of another name", { name: "Super Manhã" }],
  ])("%s is not claimed", async (_case, tags) => {
    await importFeatures(buildFeature(tags));
    await publishStore(backend.services, NEW_STORE, { taxId: TAX_ID });
    expect(await listStores()).toHaveLength(2);
  });

  test("is not claimed by a second company", async () => {
    await importFeatures(buildFeature());
    await publishStore(backend.services, NEW_STORE, { taxId: TAX_ID });
    await publishStore(backend.services, NEW_STORE, { taxId: OTHER_TAX_ID });
    expect(await listStores()).toHaveLength(2);
  });

  test("gives no pin to a known store that two branches fit", async () => {
    await importCentro();
    await publishStore(backend.services, NEW_STORE, { taxId: TAX_ID });
    const tags = { "addr:street": undefined };
    await importFeatures(
      buildFeature(tags),
      buildFeature(tags, { lat: -25.45, lng: -49.26 }, "node/2"),
    );
    expect(
      (await listStores()).map(({ locationPrecision }) => locationPrecision),
    ).toEqual(["neighborhood", "exact", "exact"]);
  });

  test("that receipts know by a longer name gets no twin from a repeated import", async () => {
    const printed = { name: "Bom Dia Super Center" };
    await publishStore(
      backend.services,
      { ...NEW_STORE, ...printed },
      { taxId: TAX_ID, printed },
    );
    await importFeatures(buildFeature());
    await importFeatures(buildFeature());
    expect(await listStores()).toHaveLength(1);
  });

  test("that receipts created first gets the mapped location and no twin", async () => {
    await publishStore(backend.services, NEW_STORE, { taxId: TAX_ID });
    await importFeatures(buildFeature());
    expect(await listStores()).toMatchObject([
      { name: NEW_STORE.name, locationPrecision: "exact", ...MAPPED },
    ]);
  });
});
