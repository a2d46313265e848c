import sharp from "sharp";

import type { Drawing } from "./draw-paper";

export type PhotoOptions = {
  /** Clockwise. */
  skewDegrees?: number;
  /** The standard deviation of a Gaussian blur, in pixels. 1 is soft, and 6 is illegible. */
  blurSigma?: number;
  /** The opacity, from 0 to 1, of a shadow over one corner. */
  shadowOpacity?: number;
  /** Draws a wooden table around the paper instead of a plain margin. */
  hasTable?: boolean;
};

/** A vertical range of the paper, in pixels. */
export type Section = { top: number; height: number };

const MARGIN = 70;
/** Above the upload check's minimum of 800 px. */
const MIN_SIDE = 900;
const PLANK_WIDTH = 260;

function drawBackground(
  width: number,
  height: number,
  hasTable: boolean,
): string {
  if (!hasTable)
    return `<rect width="${width}" height="${height}" fill="#d9d7d2"/>`;
  return `
    <linearGradient id="plank" x2="${PLANK_WIDTH}" gradientUnits="userSpaceOnUse" spreadMethod="repeat">
      <stop stop-color="#5e3d22"/><stop offset=".02" stop-color="#a9743f"/>
      <stop offset=".4" stop-color="#b98550"/><stop offset=".7" stop-color="#a56f3c"/><stop offset="1" stop-color="#b07b47"/>
    </linearGradient>
    <rect width="${width}" height="${height}" fill="url(#plank)"/>`;
}

function drawShadow(width: number, height: number, opacity: number): string {
  return `
    <linearGradient id="shadow" y2="1">
      <stop offset=".45" stop-opacity="0"/><stop offset=".6" stop-opacity="${opacity}"/>
    </linearGradient>
    <rect width="${width}" height="${height}" fill="url(#shadow)"/>`;
}

/** Returns a JPEG of `section`. The paper runs off the edge of the photo where the section cuts it. */
export async function photographPaper(
  paper: Drawing,
  {
    skewDegrees = 0,
    blurSigma = 0,
    shadowOpacity = 0,
    hasTable = false,
  }: PhotoOptions,
  section: Section = { top: -MARGIN, height: paper.height + 2 * MARGIN },
): Promise<Buffer> {
  const skewSine = Math.abs(Math.sin((skewDegrees * Math.PI) / 180));
  const isWholePaper = section.height >= paper.height;
  const width = Math.ceil(
    Math.max(MIN_SIDE, paper.width + section.height * skewSine + 2 * MARGIN),
  );
  const height = Math.ceil(
    Math.max(
      MIN_SIDE,
      section.height + (isWholePaper ? paper.width * skewSine : 0),
    ),
  );
  const paperTransform = [
    `translate(${width / 2} ${height / 2})`,
    `rotate(${skewDegrees})`,
    `translate(${-paper.width / 2} ${-section.top - section.height / 2})`,
  ].join(" ");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${drawBackground(width, height, hasTable)}
    <g transform="${paperTransform}">
      <rect x="5" y="7" width="${paper.width}" height="${paper.height}" opacity=".25"/>
      ${paper.markup}
    </g>
    ${drawShadow(width, height, shadowOpacity)}
  </svg>`;
  const photo = sharp(Buffer.from(svg));
  return (blurSigma > 0 ? photo.blur(blurSigma) : photo)
    .jpeg({ quality: 85 })
    .toBuffer();
}
