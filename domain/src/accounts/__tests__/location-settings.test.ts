import { getCity } from "../../cities/cities";
import { createLocationSettings } from "../location-settings";

const SAO_PAULO = getCity("3550308");
const CURITIBA_POSITION = { lat: -25.43721, lng: -49.26988 };

test("rounds the location to about 100 m", () => {
  expect(createLocationSettings(CURITIBA_POSITION, null).lastLocation).toEqual({
    lat: -25.437,
    lng: -49.27,
  });
});

test("takes the nearest city when there is no home city", () => {
  expect(createLocationSettings(CURITIBA_POSITION, null).homeCity?.name).toBe(
    "Curitiba",
  );
});

test("keeps the home city on its outskirts, where a neighbour's centre is nearer", () => {
  expect(
    createLocationSettings({ lat: -23.55, lng: -46.76 }, SAO_PAULO).homeCity,
  ).toBe(SAO_PAULO);
});

test("replaces a home city that is far away", () => {
  expect(
    createLocationSettings(CURITIBA_POSITION, SAO_PAULO).homeCity?.name,
  ).toBe("Curitiba");
});

test("refuses a position outside Brazil", () => {
  expect(() =>
    createLocationSettings({ lat: 38.72, lng: -9.14 }, SAO_PAULO),
  ).toThrow(expect.objectContaining({ code: "locationOutsideBrazil" }));
});
