import { type ReactNode, useId } from "react";

import type { ColorScheme } from "@/libs/theme/palette";

import type { Point } from "./camera";

const COLORS = {
  light: {
    land: "#ECEAE4",
    street: "#FFFFFF",
    park: "#CFE6C8",
    water: "#B7DAF0",
  },
  dark: {
    land: "#1C1D20",
    street: "#2E3034",
    park: "#182D1E",
    water: "#14293D",
  },
};

const TILE_SIZE = 1000;
const STREET_OFFSETS = [
  0, 55, 125, 180, 250, 320, 375, 445, 500, 565, 625, 690, 750, 815, 880, 935,
  1000,
];
const AVENUE_INTERVAL = 4;
const PARKS = [
  { x: 55, y: 180, width: 125, height: 140 },
  { x: 750, y: 875, width: 65, height: 125 },
  { x: 445, y: 565, width: 120, height: 60 },
  { x: 815, y: 320, width: 120, height: 55 },
];
const RIVER_PATH =
  "M-20 400 H0 C100 400 140 300 260 320 S400 470 540 480 S700 500 800 440 S920 400 1000 400 H1020";
const ROTATION_DEGREES = -17;

type SchematicBaseProps = {
  colorScheme: ColorScheme;
  origin: Point;
  scale: number;
};

/** An invented, repeating street grid, fixed to `origin`. The pattern recurs each time `scale` doubles. */
export function SchematicBase({
  colorScheme,
  origin,
  scale,
}: SchematicBaseProps): ReactNode {
  const patternId = useId();
  const colors = COLORS[colorScheme];
  const tileScale = scale / 2 ** Math.round(Math.log2(scale));
  return (
    <>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x} ${origin.y}) rotate(${ROTATION_DEGREES}) scale(${tileScale})`}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.land} />
        {PARKS.map((park) => (
          <rect key={park.x} {...park} fill={colors.park} />
        ))}
        {STREET_OFFSETS.map((offset, index) => (
          <path
            key={offset}
            d={`M${offset} 0V${TILE_SIZE}M0 ${offset}H${TILE_SIZE}`}
            stroke={colors.street}
            strokeWidth={index % AVENUE_INTERVAL === 0 ? 9 : 3.5}
          />
        ))}
        <path
          d={RIVER_PATH}
          fill="none"
          stroke={colors.water}
          strokeWidth={20}
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
