import { buildRecognizedText } from "@/test/support/reading-factories";

import { respellWords } from "../respell-words";

it.each([
  [
    "takes the alternative that spells a known word",
    "[NM]ARGARINA 500G",
    "MARGARINA 500G",
  ],
  ["takes a letter for a doubtful digit", "FEIJA[0O] PRETO", "FEIJAO PRETO"],
  ["keeps an unknown word that was read clearly", "NARGARINA", "NARGARINA"],
  ["keeps a known word that could be another", "BOL[OA]", "BOLO"],
  ["keeps an abbreviation that could be a word", "BAT[AO][TM]", "BATAT"],
  ["keeps a code with several digits", "C[0O]C[0O]", "C0C0"],
])("%s", (_, printedText, expectedText) => {
  expect(respellWords(buildRecognizedText(printedText)).text).toBe(
    expectedText,
  );
});
