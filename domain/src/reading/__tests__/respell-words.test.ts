import fc from "fast-check";

import { buildRecognizedText } from "@/test/support/reading-factories";

import { respellWords } from "../respell-words";
import { createSpellingModel } from "../spelling-model";
import { createCertainText } from "../text-row";

it.each([
  [
    "takes the alternative that spells a known word",
    "[NM]ARGARINA 500G",
    "MARGARINA 500G",
  ],
  ["takes a letter for a doubtful digit", "FEIJA[0O] PRETO", "FEIJAO PRETO"],
  ["mends an abbreviation", "REFRI[6G] LATA", "REFRIG LATA"],
  ["mends an unknown word by its ending", "EMOC[TI]ONAL", "EMOCIONAL"],
  ["mends the unit of a size", "MILHO 170[6G]", "MILHO 170G"],
  ["mends the number of a size", "ARROZ [S5]KG", "ARROZ 5KG"],
  ["prefers no nonzero digit to another", "ARROZ [65]00G", "ARROZ 600G"],
  ["keeps an unknown word that was read clearly", "NARGARINA", "NARGARINA"],
  ["keeps a known word that could be another", "BOL[OA]", "BOLO"],
  ["keeps an abbreviation that could be a word", "BAT[AO][TM]", "BATAT"],
  ["keeps a code before the description", "1[80]0 SAL", "180 SAL"],
  ["keeps a code after the description", "SAL 120[80]0", "SAL 12080"],
])("%s", (_, printedText, expectedText) => {
  expect(respellWords(buildRecognizedText(printedText)).text).toBe(
    expectedText,
  );
});

it("follows the words of the model that it is given", () => {
  const model = createSpellingModel(() => ["itaquaquecetuba"]);
  expect(
    respellWords(buildRecognizedText("ITA[OQ]UAQUECETUBA"), model).text,
  ).toBe("ITAQUAQUECETUBA");
});

it("changes no text without alternatives", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[ -_]{0,60}$/), (text) => {
      expect(respellWords(createCertainText(text)).text).toBe(text);
    }),
    { seed: 1 },
  );
});
