import { getClusterPositions } from "../cluster-positions";

// At the equator, with one degree for each point of the view.
const REGION = { lat: 0, lng: 0, latDelta: 100, lngDelta: 100 };
const HIGHLIGHTED = { lat: 0, lng: 0 };

test("a cluster clear of the highlighted pin keeps its location", () => {
  const clusters = [{ lat: 60, lng: 0 }];

  expect(getClusterPositions(clusters, HIGHLIGHTED, REGION, 100)).toEqual(
    clusters,
  );
});

test("covered clusters are stacked under the highlighted pin", () => {
  const clusters = [
    { lat: 10, lng: 5 },
    { lat: 30, lng: -5 },
  ];

  expect(getClusterPositions(clusters, HIGHLIGHTED, REGION, 100)).toEqual([
    { lat: -20, lng: 5 },
    { lat: -56, lng: -5 },
  ]);
});
