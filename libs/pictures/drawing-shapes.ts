// SVG elements in a 32 × 32 box, in the flat style of Fluent Emoji: solid fills and no outlines.

export function drawPath(fill: string, path: string): string {
  return `<path fill="${fill}" d="${path}"/>`;
}

export function drawEllipse(
  fill: string,
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  return `<ellipse fill="${fill}" cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"/>`;
}

export function drawRectangle(
  fill: string,
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0,
): string {
  return `<rect fill="${fill}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;
}

export function drawLine(stroke: string, width: number, path: string): string {
  return `<path fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" d="${path}"/>`;
}

type PackColors = { body: string; label: string; accent: string };

export function drawBag({ body, label, accent }: PackColors): string {
  return [
    drawPath(
      body,
      "M8 6h16c2 7 3 14 2 22a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2C5 20 6 13 8 6",
    ),
    drawRectangle(accent, 7, 2, 18, 4.5, 1),
    drawEllipse(label, 16, 18, 7, 6.5),
    drawPath(accent, "M11.5 20.5q4.5-10 9 0z"),
  ].join("");
}

export function drawBottle({ body, label, accent }: PackColors): string {
  return [
    drawPath(
      body,
      "M14 4h4v3c0 2 4 3 4 7v14a2 2 0 0 1-2 2h-8a2 2 0 0 1-2-2V14c0-4 4-5 4-7z",
    ),
    drawRectangle(accent, 13.2, 2, 5.6, 3.2, 1),
    drawRectangle(label, 10, 16, 12, 8),
    drawEllipse(accent, 16, 20, 2.4),
  ].join("");
}

export function drawJug({ body, label, accent }: PackColors): string {
  return [
    drawLine(body, 2.6, "M18 9c6 0 7 3 6.5 9"),
    drawPath(
      body,
      "M11 5h6v4l9 9v9a3 3 0 0 1-3 3H9a3 3 0 0 1-3-3V15c0-3 5-4 5-7z",
    ),
    drawRectangle(accent, 10, 2, 8, 4, 1),
    drawRectangle(label, 9, 18, 14, 9, 2),
    drawEllipse(accent, 16, 22.5, 2.6),
  ].join("");
}

export function drawBox({ body, label, accent }: PackColors): string {
  return [
    drawRectangle(body, 7, 4, 18, 26, 2),
    drawPath(accent, "M7 6a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2v3H7z"),
    drawEllipse(label, 15, 20, 5.5),
    drawEllipse(label, 21, 14, 2),
  ].join("");
}

export function drawTub({ body, label, accent }: PackColors): string {
  return [
    drawPath(body, "M7 9h18l-2 18a2 2 0 0 1-2 2H11a2 2 0 0 1-2-2z"),
    drawPath(label, "M7.6 14h16.8l-1.1 10H8.7z"),
    drawRectangle(accent, 5.5, 6, 21, 3.5, 1.5),
    drawEllipse(accent, 16, 19, 2.8),
  ].join("");
}

export function drawHalvedFruit(
  skin: string,
  flesh: string,
  seeds: string,
): string {
  return [
    drawEllipse(skin, 16, 16, 12, 13.5),
    drawEllipse(flesh, 16, 16, 10, 11.5),
    ...[
      [16, 11],
      [13, 14],
      [19, 14],
      [16, 16.5],
      [13, 19],
      [19, 19],
      [16, 22],
    ].map(([x = 0, y = 0]) => drawEllipse(seeds, x, y, 1.2)),
  ].join("");
}
