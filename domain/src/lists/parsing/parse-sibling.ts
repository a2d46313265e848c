import { readWords } from "../../products/read-words";
import { parseEntry, type WrittenEntry } from "./parse-entry";
import { splitMoney } from "./written-money";
import { splitQuantity } from "./written-quantity";

/** A product has one type or colour, while two flavours may well share a pack. */
function endsWithExclusiveVariant(name: string): boolean {
  const group = readWords(name).at(-1)?.group;
  return group === "type" || group === "color";
}

/** Returns the item that `text` names by leaving out the noun of `previous`: "feijão preto e carioca", "farinha de trigo e de rosca". */
export function parseSibling(
  previous: WrittenEntry,
  text: string,
): WrittenEntry | null {
  const [noun, ...modifiers] = previous.name.split(" ");
  if (!previous.kind || modifiers.length === 0) return null;
  const { name, count } = splitQuantity(splitMoney(text).remainder);
  const isOtherVariant =
    readWords(name).length === 1 &&
    endsWithExclusiveVariant(name) &&
    (count !== null || endsWithExclusiveVariant(previous.name));
  const isOtherComplement = /^de /i.test(text) && modifiers[0] === "de";
  if (!isOtherVariant && !isOtherComplement) return null;

  const sibling = parseEntry(text.replace(name, () => `${noun} ${name}`));
  return sibling.kind?.details === "" ? sibling : null;
}
