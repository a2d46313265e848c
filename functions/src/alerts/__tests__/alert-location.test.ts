import type { UserSettings } from "@notinha/domain/accounts/user";

import {
  EIGHT_KM_NORTH,
  setUpAlertBackend,
} from "@/test/support/alert-backend";
import { addStore } from "@/test/support/catalog-factories";

import { getUserCollection } from "../../core/users";
import { syncAlertLocations } from "../alert-location";

const RECIFE = { lat: -8.054, lng: -34.881 };

const backend = setUpAlertBackend();

/** Writes as a client does, then does the work of the `updateAlertLocations` trigger. */
async function changeSettings(changes: Partial<UserSettings>): Promise<void> {
  await getUserCollection(backend.services.firestore)
    .doc(backend.user.id)
    .update(changes);
  await syncAlertLocations(backend.services, backend.user.id);
}

beforeEach(() => backend.setAlert());

test.each([
  [5, []],
  [10, [379]],
])(
  "with the radius set to %i km, a store 8 km away notifies %j",
  async (radiusKm, expected) => {
    await changeSettings({ radiusKm });

    await backend.addPrice(379, {
      store: await addStore(backend.services, EIGHT_KM_NORTH),
    });

    expect(await backend.listNotifiedPrices()).toEqual(expected);
  },
);

test("an alert follows a new location", async () => {
  await changeSettings({ locationConsent: true, lastLocation: RECIFE });

  await backend.addPrice(389);
  await backend.addPrice(379, {
    store: await addStore(backend.services, RECIFE),
  });

  expect(await backend.listNotifiedPrices()).toEqual([379]);
});

test("an alert returns to the home city when location consent is withdrawn", async () => {
  await changeSettings({ locationConsent: true, lastLocation: RECIFE });
  await changeSettings({ locationConsent: false, lastLocation: null });

  await backend.addPrice(379);

  expect(await backend.listNotifiedPrices()).toEqual([379]);
});

test("a store known only by the home city notifies at any distance", async () => {
  await changeSettings({ locationConsent: true, lastLocation: RECIFE });

  await backend.addPrice(379, {
    store: await addStore(backend.services, { locationPrecision: "city" }),
  });

  expect(await backend.listNotifiedPrices()).toEqual([379]);
});
