import { panRegionTowards } from "../region";

const REGION = { lat: 0, lng: 0, latDelta: 4, lngDelta: 4 };
const MAX_OFFSET = { north: 0.25, south: 0.25, lng: 0.25 };

test("a target near the centre does not move the region", () => {
  expect(panRegionTowards(REGION, { lat: 1, lng: -1 }, MAX_OFFSET)).toEqual(
    REGION,
  );
});

test("a target near the edge moves the region only as far as it needs", () => {
  expect(panRegionTowards(REGION, { lat: -1.5, lng: 2 }, MAX_OFFSET)).toEqual({
    ...REGION,
    lat: -0.5,
    lng: 1,
  });
});

test("a target under controls that reach past the centre is moved below them", () => {
  const maxOffset = { ...MAX_OFFSET, north: -0.125 };
  expect(panRegionTowards(REGION, { lat: 1, lng: 0 }, maxOffset).lat).toBe(1.5);
});
