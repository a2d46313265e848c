import sharp from "sharp";

import { PALETTES } from "@/libs/theme/palette";

type IconFile = {
  name: string;
  source: string;
  size: number;
  /** The part of the canvas that the drawing fills. Android crops an adaptive icon to its middle. */
  scale: number;
  background?: string;
};

const ICON_FILES: IconFile[] = [
  {
    name: "icon",
    source: "mark",
    size: 1024,
    scale: 1,
    background: PALETTES.light.brand,
  },
  { name: "adaptive-icon", source: "mark", size: 1024, scale: 0.66 },
  { name: "splash-icon", source: "mark", size: 1024, scale: 0.9 },
  {
    name: "monochrome-icon",
    source: "mark-monochrome",
    size: 1024,
    scale: 0.66,
  },
  { name: "notification-icon", source: "mark-monochrome", size: 96, scale: 1 },
];

async function renderIcon({
  name,
  source,
  size,
  scale,
  background,
}: IconFile): Promise<void> {
  const margin = Math.round((size * (1 - scale)) / 2);
  const image = sharp(`assets/${source}.svg`)
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: "transparent",
    });
  // The App Store refuses an icon with an alpha channel.
  if (background) image.flatten({ background }).removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}

void Promise.all(ICON_FILES.map(renderIcon));
