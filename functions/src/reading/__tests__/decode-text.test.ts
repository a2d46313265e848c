import fc from "fast-check";

import { decodeText } from "../decode-text";
import { buildOutput } from "./build-output";

/** `~` is a blank step. */
function decodeSteps(characters) {
  return decodeText(
    buildOutput(
      [...characters].map((character) => ({ [character.replace("~", "")]: 1 })),
    ),
  );
}

it("decodes any words whose characters are separated by blanks", () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[!-_|]{2,9}( [!-_|]{1,9}){0,4}$/),
      (text) => {
        expect(decodeSteps([...text].join("~")).text).toBe(text);
      },
    ),
    { seed: 1 },
  );
});

it("reads a character that spans several steps once", () => {
  expect(decodeSteps("11~100").text).toBe("110");
});

it("marks a wide blank as a gap between columns", () => {
  expect(decodeSteps("U~N~~~~ ~~~~~4~9").text).toBe("UN  49");
});

it("finds a space that is the likeliest class at no step", () => {
  const faintSpace = { "": 0.6, " ": 0.4 };
  expect(
    decodeText(buildOutput([{ A: 1 }, faintSpace, faintSpace, { B: 1 }])).text,
  ).toBe("A B");
});

it("keeps the alternatives of a doubtful character", () => {
  expect(decodeText(buildOutput([{ 5: 0.25, 9: 0.75 }])).probabilities).toEqual(
    [{ 5: expect.closeTo(0.25), 9: expect.closeTo(0.75) }],
  );
});
