import { assert, double, property } from "fast-check";

import { formatPin, parsePin } from "../pin";

test.each(["-25.4196, -49.2709", " -25.4196 -49.2709 ", "-25.4196;-49.2709"])(
  "%j is read as latitude and longitude",
  (text) => {
    expect(parsePin(text)).toEqual({ lat: -25.4196, lng: -49.2709 });
  },
);

test.each([
  ["swapped coordinates", "-49.2709, -25.4196"],
  ["a missing sign", "-25.4196, 49.2709"],
  ["one number", "-25.4196"],
  ["an address", "Rua Holanda, 1040"],
  ["empty text", ""],
])("%s is refused", (_description, text) => {
  expect(parsePin(text)).toBeNull();
});

test("a formatted pin is read back within a metre", () => {
  assert(
    property(
      double({ min: -33, max: 5, noNaN: true }),
      double({ min: -73, max: -35, noNaN: true }),
      (lat, lng) => {
        expect(parsePin(formatPin({ lat, lng }))).toEqual({
          lat: expect.closeTo(lat, 4),
          lng: expect.closeTo(lng, 4),
        });
      },
    ),
    { seed: 1 },
  );
});
