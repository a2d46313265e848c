import { sortBy } from "es-toolkit";
import { z } from "zod";

import { normalizeText } from "../text";
import { countLettersByLegibility } from "./legibility";
import { type Description, parseDescription } from "./parse-description";
import { formatPrintedSize } from "./printed-size";
import { formatProductName } from "./product-name";
import { respellProductName } from "./respell-name";

const MAX_READING_COUNT = 4;

/** One source's text for a product's name. A print is kept as read, so that a later vocabulary can read it again. */
export const nameReadingSchema = z.object({
  text: z.string(),
  source: z.enum([
    "print",
    /** Typed by one user, and in agreement with the print. */
    "typed",
    /** From the operator's catalogue. */
    "import",
    /** Typed alike by two users. */
    "users",
    /** The name of a product that was stored without readings. */
    "stored",
  ]),
  /** True once a second receipt has printed the same. */
  isRepeated: z.boolean(),
});
export type NameReading = z.infer<typeof nameReadingSchema>;

/* Scores count letters: a letter of a known word is 1, and a bonus of 4 outweighs one short word. */
const PRONOUNCEABLE_LETTER_SCORE = 0.7;
const MAX_PRONOUNCEABLE_LETTER_COUNT = 20;
const KIND_BONUS = 10;
const SIZE_BONUS = 8;
const REPETITION_BONUS = 4;
const DECISIVE_BONUS = 200;
const SOURCE_BONUSES: Record<NameReading["source"], number> = {
  print: 0,
  stored: 0,
  typed: 4,
  import: 8,
  users: 2 * DECISIVE_BONUS,
};

export function createReading(
  text: string,
  source: NameReading["source"],
): NameReading {
  return { text, source, isRepeated: false };
}

function formatReading({ text, source }: NameReading): string {
  if (source === "stored") return text;
  const isTyped = source === "typed" || source === "users";
  return respellProductName(isTyped ? text : formatProductName(text));
}

function scoreDescription(description: Description): number {
  const { knownCount, pronounceableCount, garbledCount } =
    countLettersByLegibility(description);
  return (
    knownCount -
    garbledCount +
    PRONOUNCEABLE_LETTER_SCORE *
      Math.min(pronounceableCount, MAX_PRONOUNCEABLE_LETTER_COUNT) +
    (description.isKindCertain ? KIND_BONUS : 0) +
    (description.size ? SIZE_BONUS : 0)
  );
}

/** A stored name may be a moderator's, so it gives way only when it shows a misreading. */
function isSoundStoredName(
  { source }: NameReading,
  description: Description,
): boolean {
  return (
    source === "stored" &&
    description.isKindCertain &&
    countLettersByLegibility(description).garbledCount === 0
  );
}

/** Rates how legible and complete a reading is, and how well attested. */
function scoreReading(reading: NameReading): number {
  const description = parseDescription(formatReading(reading));
  return (
    scoreDescription(description) +
    SOURCE_BONUSES[reading.source] +
    (reading.isRepeated ? REPETITION_BONUS : 0) +
    (isSoundStoredName(reading, description) ? DECISIVE_BONUS : 0)
  );
}

/** Returns the best reading first, and the earliest first among equals. */
function rankReadings(readings: NameReading[]): NameReading[] {
  const scores = new Map(readings.map((each) => [each, scoreReading(each)]));
  return sortBy(readings, [(each) => -(scores.get(each) ?? 0)]);
}

/** The price per kilogram needs a weight or volume, which a catalogue often lacks and a long print cuts off. */
function completeSize(
  reading: NameReading,
  others: NameReading[],
): NameReading {
  const isCompletable =
    reading.source === "print" || reading.source === "import";
  if (!isCompletable || parseDescription(reading.text).size) return reading;
  const size = others
    .map(({ text }) => parseDescription(text).size)
    .find((otherSize) => otherSize && otherSize.item.unit !== "un");
  return size
    ? { ...reading, text: `${reading.text} ${formatPrintedSize(size)}` }
    : reading;
}

/** Returns the name of the best reading, with another's size if it has none. */
export function chooseName(readings: NameReading[]): string | null {
  const [best, ...others] = rankReadings(readings);
  return best ? formatReading(completeSize(best, others)) : null;
}

/** A product has one entry in the operator's catalogue, and one name that users agreed on last. */
function isSameReading(first: NameReading, second: NameReading): boolean {
  if (first.source !== second.source) return false;
  return (
    first.source === "import" ||
    first.source === "users" ||
    normalizeText(formatReading(first)) === normalizeText(formatReading(second))
  );
}

/** Returns the few best of `readings` and `reading`, best first. */
export function addNameReading(
  readings: NameReading[],
  reading: NameReading,
): NameReading[] {
  const same = readings.find((other) => isSameReading(other, reading));
  const updated =
    same?.source === "print" ? { ...same, isRepeated: true } : reading;
  const allReadings = same
    ? readings.map((other) => (other === same ? updated : other))
    : [...readings, reading];
  return rankReadings(allReadings).slice(0, MAX_READING_COUNT);
}
