import { type ColorName, PALETTES } from "../palette";

const TEXT_PAIRS: [text: ColorName, background: ColorName][] = [
  ["secondaryText", "background"],
  ["secondaryText", "surface"],
  ["onFill", "fill"],
  ["primary", "background"],
  ["primary", "surface"],
  ["primary", "primaryContainer"],
  ["onPrimary", "primary"],
  ["onHighlight", "highlight"],
  ["onBrandSecondary", "brand"],
  ["warning", "warningContainer"],
  ["error", "errorContainer"],
  ["error", "surface"],
  ["onAccent", "priceLow"],
  ["onAccent", "priceMedium"],
  ["onAccent", "priceHigh"],
  ["onAccent", "priceStale"],
];

/** WCAG 2 relative luminance. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...colors: string[]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(PALETTES))(
  "text in the %s palette has a contrast of at least 4.5",
  (_name, colors) => {
    const lowContrastPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        getContrast(colors[text], colors[background]) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  },
);
