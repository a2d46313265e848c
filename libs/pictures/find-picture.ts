import { findBaseKind } from "@notinha/domain/products/describe-product";
import type { Kind } from "@notinha/domain/products/vocabulary/lexicon";
import { memoize } from "es-toolkit";

import { DRAWINGS_BY_KINDS } from "./drawings";
import { KINDS_BY_EMOJI } from "./emoji-kinds";
import emojiElements from "./emoji.generated.json";

const elementsByEmoji: Record<string, string> = emojiElements;

export const PICTURES_BY_KIND = new Map(
  [
    ...Object.entries(KINDS_BY_EMOJI).map(([emoji, kinds]) => ({
      kinds,
      elements: elementsByEmoji[emoji],
    })),
    ...Object.entries(DRAWINGS_BY_KINDS).map(([kinds, elements]) => ({
      kinds,
      elements: [elements].flat().join(""),
    })),
  ].flatMap(({ kinds, elements }) =>
    kinds
      .split(", ")
      .map((kind) => [kind, `<svg viewBox="0 0 32 32">${elements}</svg>`]),
  ),
);

function findKindPicture(kind: Kind | null): string | null {
  return (
    kind &&
    (PICTURES_BY_KIND.get(kind.label) ?? findKindPicture(kind.broaderKind))
  );
}

/** Returns the SVG for the kind that `name` surely names. Null is better than a wrong picture. */
export const findPicture = memoize((name: string): string | null =>
  findKindPicture(findBaseKind(name)),
);
