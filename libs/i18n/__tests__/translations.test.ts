import { flattenObject, mapValues, uniq } from "es-toolkit";

import { RESOURCES } from "../resources";
import { selectLanguage } from "../select-language";

function listPlaceholders(translations: object): Record<string, string[]> {
  return mapValues(flattenObject(translations), (text) =>
    uniq(String(text).match(/{{\w+}}/g) ?? [])
      .filter((name) => name !== "{{count}}")
      .sort(),
  );
}

test("both languages have the same texts with the same placeholders", () => {
  expect(listPlaceholders(RESOURCES.pt)).toEqual(
    listPlaceholders(RESOURCES.en),
  );
});

test.each([
  [["pt", "en"], "pt"],
  [["es", "pt"], "pt"],
  [["en", "pt"], "en"],
  [["ja", null], "en"],
])("a device with the languages %j gets %s", (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
