import { readFileSync } from "node:fs";
import { join } from "node:path";

import { compact } from "es-toolkit";

import { parseList } from "../parse-list";

// Each row is `text => kind count size; ...`, with `?` for free text. The rows are model-written.
const ROWS = readFileSync(join(__dirname, "written-rows.txt"), "utf8")
  .trim()
  .split("\n")
  .map((row) => row.split(/ => ?/));

function describeEntries(text: string): string {
  return parseList(text)
    .map(({ kind, count, size }) =>
      compact([
        kind?.baseKind ?? "?",
        count,
        size && size.unit !== "un" && `${size.amount}${size.unit}`,
      ]).join(" "),
    )
    .join("; ");
}

test.each(ROWS)("%s reads as “%s”", (text, expected) => {
  expect(describeEntries(text)).toBe(expected);
});

test("numbers that count up from one number the rows", () => {
  expect(describeEntries("1 arroz\n2 feijão\n3 leite\n4 café")).toBe(
    "Arroz; Feijão; Leite; Café",
  );
});

test("numbers before a dash are quantities when they do not count up", () => {
  expect(describeEntries("2 - arroz\n2 - feijão")).toBe("Arroz 2; Feijão 2");
});

test("a ticked or struck row is checked", () => {
  const entries = parseList("- [x] arroz\r\n- [ ] feijão\r\n~leite~");

  expect(entries.map(({ isChecked }) => isChecked)).toEqual([
    true,
    false,
    true,
  ]);
});

test("an aisle among the items is something to buy", () => {
  const entries = parseList("arroz\nfrutas\nverduras\nleite");

  expect(entries.map(({ text }) => text)).toEqual([
    "arroz",
    "frutas",
    "verduras",
    "leite",
  ]);
});

test.each([
  ["opens the list", "Lista\nMercearia\narroz\nCarnes\nfrango"],
  ["follows a blank line", "arroz\n\nCarnes\nfrango"],
  ["precedes a bullet", "- arroz\nCarnes\n- frango"],
  ["is in capitals", "arroz\nCARNES\nfrango"],
])("aisles are headings when one %s", (_layout, text) => {
  expect(describeEntries(text)).toBe("Arroz; Frango");
});

test("a second variant after one noun is a second item", () => {
  const entries = parseList("feijão preto e carioca");

  expect(entries.map(({ kind }) => kind?.kind)).toEqual([
    "Feijão Preto",
    "Feijão Carioca",
  ]);
});
