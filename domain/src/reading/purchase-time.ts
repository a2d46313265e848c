import { compact, groupBy, maxBy, sumBy } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { addLocalDays, getMonth } from "../calendar";
import {
  type LocalDate,
  localDateSchema,
  localTimeSchema,
} from "../primitives";
import { restoreDigits } from "./confusions";
import { repairDigits } from "./repair-digits";
import {
  joinTexts,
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
  /\d\d(?:\/\d\d[/71.,]|[71]\d\d\/|[.-]\d\d[.-](?=20\d\d))(?<year>20[1-9]\d|\d\d(?![:/]))(?:\D{0,6}(?<time>\d\d[:.]\d\d(?::\d\d)?))?/g;
const EXPIRY_LABEL = /VALID|VENC|\bATE\b|SORTEIO|CONSULTA:/;

/** A repaired date counts less than one that was read. */
const REPAIR_WEIGHT = 0.25;

/** `digits` are the day, the month, and a year of two or four digits. */
function parseDate(digits: string): LocalDate | undefined {
  const year = digits.slice(4).padStart(4, "20");
  return localDateSchema.safeParse(
    `${year}-${digits.slice(2, 4)}-${digits.slice(0, 2)}`,
  ).data;
}

/** A date that is not plausible as read also gives the plausible one that the recogniser's alternatives single out. */
function listDateCandidates(
  row: RecognizedText,
  isPlausible: (date: LocalDate | undefined) => boolean,
): DateCandidate[] {
  if (EXPIRY_LABEL.test(row.text)) return [];
  const compactText = removeMatches(row, / |,(?=\/)/g);
  return [
    ...compactText.text.replaceAll("O", "0").matchAll(DATE_PATTERN),
  ].flatMap((match) => {
    const { year = "", time: printedTime = "" } = match.groups ?? {};
    const sliceField = (offset: number, length: number): RecognizedText =>
      sliceText(
        compactText,
        match.index + offset,
        match.index + offset + length,
      );
    const dateText = joinTexts(
      [sliceField(0, 2), sliceField(3, 2), sliceField(6, year.length)],
      "",
    );
    const time =
      localTimeSchema.safeParse(printedTime.replace(".", ":")).data ?? null;
    const confidence = Math.min(
      ...listCharacterConfidences(removeMatches(dateText, /\D/g)),
    );
    const weight = confidence * (time ? 2 : 1) * (year.length === 4 ? 2 : 1);
    const date = parseDate(restoreDigits(dateText.text));
    const repairedDigits =
      !isPlausible(date) &&
      repairDigits(dateText, (digits) => isPlausible(parseDate(digits)));
    const repairedDate = repairedDigits && parseDate(repairedDigits);
    return compact([
      date && { date, time, weight },
      repairedDate && {
        date: repairedDate,
        time,
        weight: weight * REPAIR_WEIGHT,
      },
    ]);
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
    ? { ...candidate, date, weight: candidate.weight * REPAIR_WEIGHT }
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
  const isPlausible = (date: LocalDate | undefined): boolean =>
    date !== undefined &&
    date <= latestDate &&
    (keyMonth === null || getMonth(date) === keyMonth);
  const candidates = rows
    .flatMap((row) => listDateCandidates(row, isPlausible))
    .map((candidate) =>
      keyMonth ? correctMonth(candidate, keyMonth) : candidate,
    );
  const plausibleCandidates = candidates.filter(({ date }) =>
    isPlausible(date),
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
