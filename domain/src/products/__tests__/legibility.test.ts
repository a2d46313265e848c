import { isIllegible } from "../legibility";
import { parseDescription } from "../parse-description";

test.each([
  ["stray letters", "SAB LRM 45RI8 A2UFL E50 I"],
  ["a barcode", "789156285413457 PAO INE VSCNTB 4000"],
  ["misread codes", "6O8D4 0800 08 PAINEI FMB"],
])("a description that is mostly %s is illegible", (_case, text) => {
  expect(isIllegible(parseDescription(text))).toBe(true);
});

test.each([
  ["abbreviations", "LTE L V BH INT 1L"],
  ["contractions after its brand", "FRALDA HUGGIES SUPRCR PCTAO XXG"],
  ["English words", "SWEET ONION RING"],
  ["one stray number", "MANGA PALMER 17784"],
])("a description with %s is legible", (_case, text) => {
  expect(isIllegible(parseDescription(text))).toBe(false);
});
