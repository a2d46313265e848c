import type { Coordinates } from "@notinha/domain/geography/area";
import type { StoreSummary } from "@notinha/domain/stores/store";
import type { MouseEvent, ReactNode } from "react";

import { useOperationQuery } from "../api/use-operation";
import { formatDistance } from "../messages/format";
import { MESSAGES } from "../messages/messages";

const WIDTH = 480;
const HEIGHT = 200;
const METERS_PER_DEGREE = 111_320;
const MIN_METERS_PER_UNIT = 8;
const MAX_NEIGHBOR_METERS_PER_UNIT = 30;
const GRID_SIZE = 50;
const LABEL_OFFSET = 18;
/** The share of the diagram, from its centre, within which the pin stays. */
const PIN_EXTENT = 0.48;

type PinDiagramProps = {
  store: StoreSummary;
  pin: Coordinates;
  onMove: (pin: Coordinates) => void;
};

/** A plan of the store's surroundings, centred on its saved location and scaled to include `pin`. */
export function PinDiagram({ store, pin, onMove }: PinDiagramProps): ReactNode {
  const { data: neighbors } = useOperationQuery("listNeighboringStores", {
    storeId: store.id,
  });
  const metersPerLongitude =
    METERS_PER_DEGREE * Math.cos((store.lat * Math.PI) / 180);
  const getEastMeters = ({ lng }: Coordinates): number =>
    (lng - store.lng) * metersPerLongitude;
  const getSouthMeters = ({ lat }: Coordinates): number =>
    (store.lat - lat) * METERS_PER_DEGREE;
  const metersPerUnit = Math.max(
    MIN_METERS_PER_UNIT,
    Math.abs(getEastMeters(pin)) / (WIDTH * PIN_EXTENT),
    Math.abs(getSouthMeters(pin)) / (HEIGHT * PIN_EXTENT),
  );
  const getTransform = (point: Coordinates): string =>
    `translate(${getEastMeters(point) / metersPerUnit} ${getSouthMeters(point) / metersPerUnit})`;

  const isInsideDiagram = (point: Coordinates): boolean =>
    Math.abs(getEastMeters(point)) / metersPerUnit < WIDTH / 2 - LABEL_OFFSET &&
    Math.abs(getSouthMeters(point)) / metersPerUnit < HEIGHT / 2 - LABEL_OFFSET;

  // Zoomed far out, the neighbours would cover each other.
  const drawnNeighbors =
    metersPerUnit > MAX_NEIGHBOR_METERS_PER_UNIT
      ? []
      : (neighbors?.stores.filter(isInsideDiagram) ?? []);

  function movePin({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const metersPerPixel = (metersPerUnit * WIDTH) / width;
    const eastMeters = (clientX - left - width / 2) * metersPerPixel;
    const southMeters = (clientY - top - height / 2) * metersPerPixel;
    onMove({
      lat: store.lat - southMeters / METERS_PER_DEGREE,
      lng: store.lng + eastMeters / metersPerLongitude,
    });
  }

  return (
    <figure className="stack-tight">
      <svg
        className="chart pin-diagram"
        role="img"
        aria-label={MESSAGES.stores.diagram}
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
        onClick={movePin}
      >
        <pattern
          id="grid"
          width={GRID_SIZE}
          height={GRID_SIZE}
          patternUnits="userSpaceOnUse"
        >
          <path className="grid-line" d={`M0 ${GRID_SIZE}V0H${GRID_SIZE}`} />
        </pattern>
        <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#grid)" />
        {drawnNeighbors.map((neighbor) => (
          <g key={neighbor.id} transform={getTransform(neighbor)}>
            <circle className="series-point" r={4} />
            {/* The label extends toward the centre, so that no edge cuts it. */}
            <text
              dy={LABEL_OFFSET}
              textAnchor={getEastMeters(neighbor) > 0 ? "end" : "start"}
            >
              {neighbor.name}
            </text>
          </g>
        ))}
        <circle className="saved-location" r={5} />
        <circle className="marker" r={8} transform={getTransform(pin)} />
        <g transform={`translate(${12 - WIDTH / 2} ${HEIGHT / 2 - 12})`}>
          <path className="saved-location" d={`M0-4V0H${GRID_SIZE}V-4`} />
          <text x={GRID_SIZE + 6}>
            {formatDistance(GRID_SIZE * metersPerUnit)}
          </text>
        </g>
      </svg>
      <figcaption className="caption">
        {MESSAGES.stores.pinHint}{" "}
        <a
          href={`https://www.openstreetmap.org/?mlat=${pin.lat}&mlon=${pin.lng}&zoom=17`}
          target="_blank"
          rel="noreferrer"
        >
          {MESSAGES.stores.openMap}
        </a>
      </figcaption>
    </figure>
  );
}
