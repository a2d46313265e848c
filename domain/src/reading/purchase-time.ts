import { groupBy, maxBy, sumBy } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { addLocalDays, getMonth } from "../calendar";
import {
  type LocalDate,
  localDateSchema,
  localTimeSchema,
} from "../primitives";
import {
  listCharacterConfidences,
  type RecognizedText,
  removeMatches,
  sliceText,
  type TextRow,
} from "./text-row";

type PurchaseTime = {
  purchaseDate: LocalDate | null;
  purchaseTime: string | null;
};

type DateCandidate = {
  date: LocalDate;
  time: string | null;
  weight: number;
};

/** Matched without spaces. `/` is often read as 7 or 1, and a dotted date needs its full year, unlike a version number. */
const DATE_PATTERN =
  /(?<day>\d\d)(?:\/\d\d[/71.,]|[71]\d\d\/|[.-]\d\d[.-](?=20\d\d))(?<year>20[1-9]\d|\d\d(?![:/]))(?:\D{0,6}(?<time>\d\d[:.]\d\d(?::\d\d)?))?/g;
const DAY_AND_MONTH_LENGTH = "dd/MM/".length;
const EXPIRY_LABEL = /VALID|VENC|\bATE\b|SORTEIO|CONSULTA:/;

function listDateCandidates(row: RecognizedText): DateCandidate[] {
  if (EXPIRY_LABEL.test(row.text)) return [];
  const compactText = removeMatches(row, / |,(?=\/)/g);
  return [
    ...compactText.text.replaceAll("O", "0").matchAll(DATE_PATTERN),
  ].flatMap((match) => {
    const { day, year = "", time: printedTime = "" } = match.groups ?? {};
    const month = match[0].slice(3, 5);
    const date = localDateSchema.safeParse(
      `${year.padStart(4, "20")}-${month}-${day}`,
    ).data;
    const time =
      localTimeSchema.safeParse(printedTime.replace(".", ":")).data ?? null;
    const dateText = sliceText(
      compactText,
      match.index,
      match.index + DAY_AND_MONTH_LENGTH + year.length,
    );
    const confidence = Math.min(
      ...listCharacterConfidences(removeMatches(dateText, /\D/g)),
    );
    const weight = confidence * (time ? 2 : 1) * (year.length === 4 ? 2 : 1);
    return date ? [{ date, time, weight }] : [];
  });
}

/** The access key's month is protected by a check digit, so it corrects one misread digit. */
function correctMonth(
  candidate: DateCandidate,
  keyMonth: string,
): DateCandidate {
  const date = localDateSchema.safeParse(
    keyMonth + candidate.date.slice(keyMonth.length),
  ).data;
  return date && distance(date, candidate.date) === 1
    ? { ...candidate, date, weight: candidate.weight / 4 }
    : candidate;
}

/** Chooses the date that the rows print most clearly, preferring the key's month and the past. */
export function findPurchaseTime(
  rows: TextRow[],
  keyMonth: string | null,
  today: LocalDate,
): PurchaseTime {
  // Fernando de Noronha is an hour ahead of Brasília.
  const latestDate = addLocalDays(today, 1);
  const candidates = rows
    .flatMap(listDateCandidates)
    .map((candidate) =>
      keyMonth ? correctMonth(candidate, keyMonth) : candidate,
    );
  const plausibleCandidates = candidates.filter(
    ({ date }) =>
      date <= latestDate && (keyMonth === null || getMonth(date) === keyMonth),
  );
  const candidateGroups = Object.values(
    groupBy(
      plausibleCandidates.length > 0 ? plausibleCandidates : candidates,
      ({ date }) => date,
    ),
  );
  const bestGroup =
    maxBy(candidateGroups, (group) => sumBy(group, ({ weight }) => weight)) ??
    [];
  return {
    purchaseDate: bestGroup[0]?.date ?? null,
    purchaseTime:
      maxBy(bestGroup, ({ time }) => time?.length ?? 0)?.time ?? null,
  };
}
