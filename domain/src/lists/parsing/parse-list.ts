import { readWords } from "../../products/read-words";
import { MAX_FREE_TEXT_LENGTH, MAX_NOTE_LENGTH } from "../list-item";
import { cleanRows } from "./clean-row";
import { isSectionName, isSmallTalk, isTitle } from "./headings";
import { parseEntry, type WrittenEntry } from "./parse-entry";
import { isWholeName } from "./read-kind";
import { parseSibling } from "./parse-sibling";
import { splitRun } from "./split-run";
import { splitMoney } from "./written-money";
import { joinCompoundNumbers } from "./written-quantity";

type AnnotatedEntry = WrittenEntry & { annotation?: string };
export type ListEntry = AnnotatedEntry & { isChecked: boolean };

/** About 80 characters for each item of a full list. */
export const MAX_LIST_TEXT_LENGTH = 16_000;

/** Captures what separates items, outside brackets, numbers and "c/". */
const SEPARATOR_PATTERN =
  /((?:(?<!\d),|,(?!\d)|[;!?+•·]|(?<=\p{L}{3})\. |(?<!\d|\b[cps])\/| e (?!mei[oa](?: de|$)|1\/2)| & ) ?)(?![^(]{0,120}\))/iu;

/** Between two names, a dash begins a remark: "detergente - Limpol". */
const MIN_DASHED_ITEM_COUNT = 3;

const NOTE_PATTERN = /^(.+?),? (?:\(obs\.?: ?(.+)\)|(?:- )?obs\.?: ?(.+))$/i;

const REMARK_START_PATTERN =
  /^(?:se|que|mas|ou|pra|para|sem|com|d[eoa]s?|bem|s[óo]|n[ãa]o|qualquer|aquel[ea]s?|[oa] mais) /i;

/** "Desnatado" and "2 caixas" describe the item before them. */
function isDescription(
  { name, count, size }: WrittenEntry,
  previous: WrittenEntry,
): boolean {
  if (count === null && size === null)
    return readWords(name).every(
      ({ role, text }) =>
        text.length === 1 || (role !== "unknown" && role !== "kind"),
    );
  return (
    (count === null || previous.count === null) &&
    parseEntry(`${previous.text} ${name}`).note === previous.note
  );
}

/** The full stop of "pap. higiênico" ends no sentence. */
function isAbbreviation({ name }: WrittenEntry, separator: string): boolean {
  return separator.startsWith(".") && !name.includes(" ") && !isWholeName(name);
}

/** Returns whether `entry` belongs to `previous`, as in "biscoito água e sal" and "café torrado e moído". */
function isContinuation(
  previous: WrittenEntry,
  separator: string,
  entry: WrittenEntry,
): boolean {
  if (previous.text.length + entry.text.length > MAX_FREE_TEXT_LENGTH)
    return false;
  if (isAbbreviation(previous, separator)) return true;
  if (splitMoney(entry.text).remainder === "") return true;
  const isConjunction = /[e&]/i.test(separator);
  if (!previous.kind) return !entry.kind && isConjunction;
  if (!entry.kind)
    return (
      REMARK_START_PATTERN.test(entry.text) || isDescription(entry, previous)
    );
  if (!isConjunction) return false;
  const joinedKind = parseEntry(previous.text + separator + entry.text).kind;
  const isOneName =
    joinedKind?.baseKind !== previous.kind.baseKind &&
    / e /.test(joinedKind?.baseKind ?? "");
  const words = readWords(entry.name);
  return (
    isOneName ||
    (previous.kind.endsWithFlavor &&
      entry.count === null &&
      words.length === 1 &&
      words[0]?.group === "flavor" &&
      / de \S+$/i.test(previous.text))
  );
}

/** Drops the label of "Limpeza: detergente, sabão" and of "Frutas (banana, maçã)". */
function removeLabel(text: string): string {
  const [, label = "", afterColon, enclosed] =
    /^([^:(]+)(?:: ?(.+)|\(([^()]+)\))$/.exec(text) ?? [];
  const isHeading = isTitle(label) || isSectionName(label);
  return isHeading ? (afterColon ?? enclosed ?? text) : text;
}

function replaceItemDashes(text: string): string {
  const parts = text.split(/ [-–—] /);
  const areItems =
    parts.length >= MIN_DASHED_ITEM_COUNT &&
    parts.every((part) => parseEntry(part).kind);
  return areItems ? parts.join(", ") : text;
}

function parseRow(rowText: string): WrittenEntry[] {
  const text = replaceItemDashes(joinCompoundNumbers(removeLabel(rowText)));
  const parts = text.split(SEPARATOR_PATTERN);
  const entries: WrittenEntry[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const part = parts[index]?.trim() ?? "";
    if (part === "") continue;
    const separator = `${parts[index - 1]?.trimEnd() ?? ""} `;
    const entry = parseEntry(part);
    const previous = entries.at(-1);
    const sibling = previous && parseSibling(previous, part);
    if (sibling) entries.push(sibling);
    else if (previous && isContinuation(previous, separator, entry))
      entries.splice(-1, 1, parseEntry(previous.text + separator + part));
    else entries.push(entry);
  }
  const items = entries.flatMap(splitRun);
  return items.some(({ kind }) => kind)
    ? items.filter((item) => isWholeName(item.text) || !isSmallTalk(item.text))
    : [parseEntry(rowText)];
}

/** What follows "obs.:" is about the row's last item, whatever numbers and names it has. */
function parseAnnotatedRow(rowText: string): AnnotatedEntry[] {
  const [, text = "", enclosed, trailing] = NOTE_PATTERN.exec(rowText) ?? [];
  const annotation = enclosed ?? trailing ?? "";
  const entries = annotation ? parseRow(text) : [];
  const last = entries.pop();
  return last && annotation.length <= MAX_NOTE_LENGTH
    ? [...entries, { ...last, annotation }]
    : parseRow(rowText);
}

/** Reads a typed or pasted list. Headings and separators give no entry, and what is not understood is free text. */
export function parseList(text: string): ListEntry[] {
  return cleanRows(text).flatMap(({ text: rowText, isChecked }) =>
    parseAnnotatedRow(rowText).map((entry) => ({ ...entry, isChecked })),
  );
}
