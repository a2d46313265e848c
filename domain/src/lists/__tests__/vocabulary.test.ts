import { getKindByLabel } from "../../products/vocabulary/lexicon";
import { getBaseKind } from "../item-kind";
import { COLLOQUIAL_NAMES } from "../vocabulary/colloquial-names";
import {
  KINDS_WITH_ANY_COMPLEMENT,
  AMBIGUOUS_KINDS,
} from "../vocabulary/complements";
import { CONTAINER_SIZES } from "../vocabulary/container-sizes";
import {
  DEFAULT_LOOSE_PURCHASES,
  DEFAULT_PACK_PURCHASES,
} from "../vocabulary/default-purchases";
import {
  BERRY_GRAMS_BY_KIND,
  PIECE_GRAMS_BY_KIND,
} from "../vocabulary/piece-weights";

test("every label is a kind of the product vocabulary", () => {
  const labels = [
    ...KINDS_WITH_ANY_COMPLEMENT,
    ...AMBIGUOUS_KINDS,
    ...PIECE_GRAMS_BY_KIND.keys(),
    ...BERRY_GRAMS_BY_KIND.keys(),
    ...CONTAINER_SIZES.flatMap(({ families }) => families),
  ];

  expect(labels.filter((label) => !getKindByLabel(label))).toEqual([]);
});

test("every default and colloquial name begins with a kind", () => {
  const kinds = [
    ...[...DEFAULT_LOOSE_PURCHASES, ...DEFAULT_PACK_PURCHASES].map(
      ({ kind }) => kind,
    ),
    ...COLLOQUIAL_NAMES.map(({ label }) => label),
  ];

  expect(kinds.filter((kind) => !getBaseKind(kind))).toEqual([]);
});
