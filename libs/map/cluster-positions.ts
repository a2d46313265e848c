import type { Coordinates } from "@notinha/domain/geography/area";

import type { MapRegion } from "./region";

/** Where a cluster's centre would be covered by the highlighted pin, in points from that pin's tip. */
const COVERED_AREA = { side: 80, above: 56, below: 20 };
const CLUSTER_SPACING = 36;

/** Returns where to draw each cluster: at its own location, or stacked under the highlighted pin that would cover it. */
export function getClusterPositions(
  clusters: Coordinates[],
  highlighted: Coordinates | null,
  region: MapRegion,
  viewWidth: number,
): Coordinates[] {
  if (!highlighted) return clusters;
  const lngPerPoint = region.lngDelta / viewWidth;
  const latPerPoint = lngPerPoint * Math.cos((region.lat * Math.PI) / 180);

  const coveredClusters = clusters.filter(({ lat, lng }) => {
    const height = (lat - highlighted.lat) / latPerPoint;
    const distance = Math.abs(lng - highlighted.lng) / lngPerPoint;
    return (
      distance < COVERED_AREA.side &&
      height < COVERED_AREA.above &&
      height > -COVERED_AREA.below
    );
  });

  return clusters.map((cluster) => {
    const stackIndex = coveredClusters.indexOf(cluster);
    if (stackIndex === -1) return cluster;
    const depth = COVERED_AREA.below + stackIndex * CLUSTER_SPACING;
    return { lat: highlighted.lat - depth * latPerPoint, lng: cluster.lng };
  });
}
