import { decodeText } from "../decode-text";
import { mergeTexts } from "../merge-texts";
import { buildOutput } from "./build-output";

const BLANK = { "": 1 };

function mergeSteps(firstSteps, secondSteps) {
  return mergeTexts(
    decodeText(buildOutput(firstSteps)),
    decodeText(buildOutput(secondSteps)),
  );
}

it("averages the alternatives of a character", () => {
  const merged = mergeSteps([{ M: 0.75, H: 0.25 }], [{ N: 0.75, M: 0.25 }]);
  expect(merged.probabilities).toEqual([
    {
      M: expect.closeTo(0.5),
      N: expect.closeTo(0.375),
      H: expect.closeTo(0.125),
    },
  ]);
});

it("takes each character from the reading that is surer of it", () => {
  const merged = mergeSteps(
    [{ K: 1 }, { 6: 0.6, G: 0.4 }],
    [{ X: 0.6, K: 0.4 }, { G: 1 }],
  );
  expect(merged.text).toBe("KG");
});

it("aligns crops of different widths", () => {
  const merged = mergeSteps(
    [{ K: 1 }, { 6: 0.6, G: 0.4 }],
    [BLANK, { X: 0.55, K: 0.45 }, BLANK, BLANK, { G: 1 }, BLANK],
  );
  expect(merged.text).toBe("KG");
});

it("leaves out a character that only the less clear reading has", () => {
  const merged = mergeSteps(
    [{ U: 0.7, O: 0.3 }, { I: 0.6, "": 0.4 }, { N: 1 }],
    [{ U: 1 }, BLANK, { N: 1 }],
  );
  expect(merged.text).toBe("UN");
});

it("keeps a faint comma that one of two clear readings misses", () => {
  const merged = mergeSteps(
    [{ 4: 1 }, BLANK, { 9: 1 }],
    [{ 4: 1 }, { ",": 0.7, "": 0.3 }, { 9: 1 }],
  );
  expect(merged.text).toBe("4,9");
});

it("keeps the spaces and the unmatched characters of the clearer reading", () => {
  const merged = mergeSteps(
    [{ 1: 1 }, { " ": 1 }, { L: 1 }],
    [{ 1: 0.6, I: 0.4 }, BLANK, BLANK],
  );
  expect(merged.text).toBe("1 L");
});

it("keeps a doubtful reading when the other is empty", () => {
  expect(mergeSteps([{ 7: 0.6, T: 0.4 }], [BLANK]).text).toBe("7");
});
