import { CLASSES } from "../decode-text";

/** Builds the recogniser's output from each step's probabilities. The key "" is the CTC blank. */
export function buildOutput(steps: Record<string, number>[]): Float32Array {
  return Float32Array.from(
    steps.flatMap((step) =>
      CLASSES.map((character) => Math.log(step[character] ?? 0)),
    ),
  );
}
