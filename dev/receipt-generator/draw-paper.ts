import escapeHtml from "escape-html";
import QRCode from "qrcode";

import { COLUMN_COUNT } from "./columns";

/** Each falls back to the system's monospace font when it is not installed. */
const FONTS = {
  regular: { family: "DejaVu Sans Mono", weight: "normal", horizontalScale: 1 },
  condensed: {
    family: "DejaVu Sans Mono",
    weight: "normal",
    horizontalScale: 0.8,
  },
  light: { family: "Liberation Mono", weight: "normal", horizontalScale: 1 },
  bold: { family: "Liberation Mono", weight: "bold", horizontalScale: 0.85 },
};
export type FontName = keyof typeof FONTS;

/** `rowHeight` is in pixels. At 19, the rows touch. */
export type PrintOptions = { font?: FontName; rowHeight?: number };

/** SVG elements, with the size of the area that they cover. */
export type Drawing = { markup: string; width: number; height: number };

const FONT_SIZE = 24;
const CHARACTER_WIDTH = 0.602 * FONT_SIZE;
export const ROW_HEIGHT = 32;
const MARGIN = 40;
const QR_MODULE_SIZE = 6;
const PAPER_COLOR = "#f7f5ef";
const INK_COLOR = "#26262b";

function drawQrCode(payload: string): Drawing {
  const { size, data } = QRCode.create(payload).modules;
  const path = [...data]
    .map((isDark, index) =>
      isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : "",
    )
    .join("");
  const side = size * QR_MODULE_SIZE;
  return {
    markup: `<path transform="scale(${QR_MODULE_SIZE})" d="${path}"/>`,
    width: side,
    height: side,
  };
}

export function drawPaper(
  rows: string[],
  qrPayload: string | null,
  { font = "regular", rowHeight = ROW_HEIGHT }: PrintOptions,
): Drawing {
  const { family, weight, horizontalScale } = FONTS[font];
  const width =
    Math.ceil(COLUMN_COUNT * CHARACTER_WIDTH * horizontalScale) + 2 * MARGIN;
  const textBottom = rows.length * rowHeight + 2 * MARGIN;
  const qrCode = qrPayload ? drawQrCode(qrPayload) : null;
  const height = textBottom + (qrCode ? qrCode.height + MARGIN : 0);
  const textElements = rows.map(
    (row, index) =>
      `<text y="${(index + 1) * rowHeight}" xml:space="preserve">${escapeHtml(row)}</text>`,
  );
  const markup = `
    <rect width="${width}" height="${height}" fill="${PAPER_COLOR}"/>
    <g fill="${INK_COLOR}" font-family="${family}, monospace" font-weight="${weight}" font-size="${FONT_SIZE}">
      <g transform="translate(${MARGIN} ${MARGIN}) scale(${horizontalScale} 1)">${textElements.join("")}</g>
      ${qrCode ? `<g transform="translate(${Math.round((width - qrCode.width) / 2)} ${textBottom})">${qrCode.markup}</g>` : ""}
    </g>`;
  return { markup, width, height };
}
