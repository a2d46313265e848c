import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { PALETTES } from "@/libs/theme/palette";

/** The drawings keep their light colours in both schemes, because a dark card is lost on the dark disc. */
const colors = PALETTES.light;

function drawCard(): ReactNode {
  return (
    <Rect
      x={36}
      y={46}
      width={128}
      height={112}
      rx={16}
      fill={colors.surface}
    />
  );
}

export function drawReceipt(): ReactNode {
  return (
    <>
      <Path
        d={`M56 42a6 6 0 0 1 6 -6h76a6 6 0 0 1 6 6v118${"l-5.5 6l-5.5 -6".repeat(8)}z`}
        fill={colors.surface}
      />
      <Path
        d="M82 56h36"
        stroke={colors.primary}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M70 78h36m14 0h10M70 94h26m24 0h10M70 110h40m10 0h10M70 126h30m20 0h10M70 144h20"
        stroke={colors.separator}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </>
  );
}

export function drawChecklist(): ReactNode {
  return (
    <>
      <Rect
        x={36}
        y={42}
        width={128}
        height={118}
        rx={16}
        fill={colors.surface}
      />
      <Circle cx={62} cy={70} r={10} fill={colors.primary} />
      <Circle cx={62} cy={101} r={10} fill={colors.primary} />
      <Circle
        cx={62}
        cy={132}
        r={9}
        fill="none"
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Path
        d="M57 70l4 4l6 -8M57 101l4 4l6 -8"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M85 70h58M85 101h40M85 132h48"
        stroke={colors.separator}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </>
  );
}

export function drawMap(): ReactNode {
  return (
    <>
      {drawCard()}
      <Path
        d="M36 84l128 -10M36 128l128 6M70 46l-6 112M128 46l8 112"
        stroke={colors.separator}
        strokeWidth={6}
      />
      <Path
        d="M100 124c-14 -16 -22 -27 -22 -39a22 22 0 0 1 44 0c0 12 -8 23 -22 39z"
        fill={colors.primary}
      />
      <Circle cx={100} cy={85} r={8} fill={colors.surface} />
    </>
  );
}

export function drawChart(): ReactNode {
  return (
    <>
      {drawCard()}
      <Path
        d="M52 76h96M52 104h96M52 132h96"
        stroke={colors.separator}
        strokeWidth={2}
      />
      <Path
        d="M54 72l22 20l20 -10l22 30l24 10"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

export function drawPhone(): ReactNode {
  return (
    <>
      <Rect
        x={60}
        y={30}
        width={80}
        height={140}
        rx={16}
        fill={colors.surface}
      />
      <Circle cx={100} cy={80} r={14} fill={colors.primary} />
      <Path d="M76 120a24 20 0 0 1 48 0z" fill={colors.primary} />
      <Path
        d="M90 42h20M84 140h32"
        stroke={colors.separator}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </>
  );
}

export function drawCloud(): ReactNode {
  return (
    <>
      <Path
        d="M60 146a30 30 0 0 1 -4 -59.7a44 44 0 0 1 85 -6a33 33 0 0 1 -3 65.7z"
        fill={colors.surface}
      />
      <Path
        d="M72 102a38 38 0 0 1 54 0M84 114a21 21 0 0 1 30 0"
        fill="none"
        stroke={colors.separator}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Circle cx={99} cy={128} r={6} fill={colors.primary} />
    </>
  );
}

export function drawMagnifier(): ReactNode {
  return (
    <>
      {drawCard()}
      <Path
        d="M54 66h52M54 140h30"
        stroke={colors.separator}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={7}
        strokeLinecap="round"
      >
        <Circle cx={96} cy={101} r={19} />
        <Path d="M110 115l14 14" />
      </G>
    </>
  );
}

export function drawBell(): ReactNode {
  return (
    <>
      <Circle cx={100} cy={150} r={14} fill={colors.primary} />
      <Path
        d="M100 38c28 0 42 22 42 48c0 28 8 38 16 48a8 8 0 0 1 -6 12H48a8 8 0 0 1 -6 -12c8 -10 16 -20 16 -48c0 -26 14 -48 42 -48z"
        fill={colors.surface}
      />
      <Path
        d="M100 76v40m-17 -16l17 17l17 -17"
        fill="none"
        stroke={colors.primary}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

export function drawShoppingBag(): ReactNode {
  return (
    <>
      <Rect
        x={104}
        y={30}
        width={24}
        height={70}
        rx={12}
        fill={colors.warningAccent}
        transform="rotate(14 116 65)"
      />
      <Circle cx={80} cy={70} r={20} fill={colors.primary} />
      <Path
        d="M50 74h100l6 78a10 10 0 0 1 -10 10H54a10 10 0 0 1 -10 -10z"
        fill={colors.surface}
      />
      <Path
        d="M78 98a22 22 0 0 0 44 0"
        fill="none"
        stroke={colors.separator}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </>
  );
}
