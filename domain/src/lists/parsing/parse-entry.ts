import { compact } from "es-toolkit";

import type { ProductCategory } from "../../products/product";
import { MAX_FREE_TEXT_LENGTH } from "../list-item";
import { isWholeName, readKind, type WrittenKind } from "./read-kind";
import { splitMoney } from "./written-money";
import { splitQuantity, type WrittenQuantity } from "./written-quantity";

/** One item, as it was written. Without `kind` it is free text, which `name` holds. */
export type WrittenEntry = WrittenQuantity & {
  text: string;
  name: string;
  kind: WrittenKind | null;
  note: string;
};

const NO_QUANTITY: WrittenQuantity = {
  count: null,
  countUnit: null,
  size: null,
};
const KINDS_WITH_CUTS = ["Carne", "Frango"];
const MIN_GRAM_COUNT = 100;
const WEIGHED_CATEGORIES: ProductCategory[] = ["deli", "meat", "fish"];

const EMOJI_PATTERN =
  /[\p{Extended_Pictographic}\u{1F3FB}-\u{1F3FF}\u200D\uFE0F]/gu;
const REQUEST_PATTERN =
  /^(?:(?:oi|ol[áa]|amor|bom dia|boa tarde|boa noite|por favor|e|ah|tamb[ée]m|tbm?|mais|eu|me|pode|n[ãa]o esque[cç](?:e|a|er)(?: d[eoa]s?)?|lembrar? de|(?:preciso|precisa|precisamos)(?: de)?|tem que|quero|queria|(?:t[áa] |est[áa] )?(?:falta(?:m|ndo)?|acabando)|(?:estamos|tamos?|estou|t[ôo]|ficamos) sem|v(?:[êe]|er) se tem|se (?:der|puder|tiver|achar)|repor|acabou|acabaram|compr(?:ar|a|e)|traz(?:er)?|traga|peg(?:ar|a|ue)|levar|[oa]s?|uns|umas|algum|alguma|alguns|algumas|um pouco de)[,!:]? )+/iu;
const COURTESY_PATTERN = / (?:por favor|pfv?r?|tamb[ée]m|tbm?|a gosto)$/iu;
/** What follows the name in brackets, or after a dash, a colon or "ou". */
const REMARK_PATTERN =
  /\(([^()]*)\)?|(?: [-–—] ?|[#:=]| (?=ou |se |que ))(.*)$/gu;

function splitRemarks(name: string): { head: string; remarks: string[] } {
  const remarks = [...name.matchAll(REMARK_PATTERN)].map(
    ([, enclosed, trailing]) =>
      (enclosed ?? trailing ?? "").replace(/^[\s,:=-]+|[\s,:=-]+$/g, ""),
  );
  return { head: name.replace(REMARK_PATTERN, " "), remarks: compact(remarks) };
}

/** A remark may narrow the kind, as in "carne (maminha)", "molho (tomate)" and "leite - desnatado". */
function readNamedKind(name: string): Pick<WrittenEntry, "kind" | "note"> {
  const { head, remarks } = splitRemarks(name);
  const [firstRemark = "", ...otherRemarks] = remarks;
  const fullName = `${head} ${firstRemark}`;
  if (firstRemark && isWholeName(fullName))
    return { kind: readKind(fullName), note: otherRemarks.join(", ") };
  const kind = readKind(head);
  if (!kind) return { kind, note: "" };
  const remarkKinds = firstRemark ? [fullName, firstRemark].map(readKind) : [];
  const narrowerKind = remarkKinds.find(
    (candidate) =>
      candidate?.category === kind.category &&
      candidate.kind !== kind.kind &&
      candidate.details === kind.details &&
      (candidate.kind.startsWith(kind.baseKind) ||
        KINDS_WITH_CUTS.includes(kind.baseKind)),
  );
  return {
    kind: narrowerKind ?? kind,
    note: compact([
      kind.details,
      ...(narrowerKind ? otherRemarks : remarks),
    ]).join(", "),
  };
}

/** Free text keeps its words, and gives up only a plain count before them. */
function createFreeTextEntry(
  text: string,
  quantity: WrittenQuantity,
): WrittenEntry {
  const [, count, name = text] =
    /^(\d{1,3}) ?[x×]? (?!de )(.+)$/i.exec(text) ?? [];
  const isCounted =
    Number(count) === quantity.count && quantity.countUnit === null;
  // "Meia" is a sock unless a grocery follows.
  const isFraction = !Number.isInteger(quantity.count);
  return {
    ...quantity,
    ...(isFraction && { count: null }),
    text,
    name: isCounted ? name : text,
    kind: null,
    note: "",
  };
}

/** "300 de mussarela" and "mussarela 300" are how people ask for grams at the counter. */
function readNumberAsGrams(entry: WrittenEntry): WrittenEntry {
  const { kind, count, countUnit, size, note } = entry;
  const amount = count ?? (/^\d{3}$/.test(note) ? Number(note) : 0);
  const isWeight =
    amount >= MIN_GRAM_COUNT &&
    !countUnit &&
    !size &&
    WEIGHED_CATEGORIES.some((category) => category === kind?.category);
  if (!isWeight) return entry;
  return {
    ...entry,
    count: null,
    size: { amount, unit: "g" },
    note: count === null ? "" : note,
  };
}

export function parseEntry(text: string): WrittenEntry {
  if (text.length > MAX_FREE_TEXT_LENGTH)
    return createFreeTextEntry(text, NO_QUANTITY);
  const { amounts, remainder } = splitMoney(text);
  const request = remainder
    .replace(EMOJI_PATTERN, " ")
    .replace(/ +/g, " ")
    .trim()
    .replace(REQUEST_PATTERN, "")
    .replace(COURTESY_PATTERN, "");
  const { name, ...quantity } = isWholeName(request)
    ? { ...NO_QUANTITY, name: request }
    : splitQuantity(request);
  const { kind, note } = readNamedKind(name.replace(/^[-–—:=] ?|^de /i, ""));
  if (!kind) return createFreeTextEntry(text, quantity);
  const size = quantity.size ?? kind.impliedSize;
  const entry = readNumberAsGrams({
    ...quantity,
    size,
    text,
    name,
    kind,
    note,
  });
  return { ...entry, note: compact([entry.note, ...amounts]).join(", ") };
}
