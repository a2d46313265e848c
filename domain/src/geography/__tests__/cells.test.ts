import fc from "fast-check";
import { computeDestinationPoint } from "geolib";

import { getCellId, listCellIds } from "../cells";

const pointInBrazil = fc.record({
  lat: fc.double({ min: -33, max: 5, noNaN: true }),
  lng: fc.double({ min: -73, max: -35, noNaN: true }),
});

test("the listed cells contain every point within the radius", () => {
  fc.assert(
    fc.property(
      pointInBrazil,
      fc.integer({ min: 1, max: 20 }),
      fc.integer({ min: 0, max: 359 }),
      (center, radiusKm, bearing) => {
        const { latitude, longitude } = computeDestinationPoint(
          center,
          radiusKm * 995,
          bearing,
        );

        expect(listCellIds(center, radiusKm)).toContain(
          getCellId({ lat: latitude, lng: longitude }),
        );
      },
    ),
    { seed: 1 },
  );
});
