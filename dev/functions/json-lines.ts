import { appendFileSync, existsSync, readFileSync } from "node:fs";

export function appendJsonLine(path: string, value: object): void {
  appendFileSync(path, `${JSON.stringify(value)}\n`);
}

/** Returns the values in the order in which they were appended. */
export function readJsonLines<Value>(path: string): Value[] {
  if (!existsSync(path)) return [];
  return readFileSync(path, "utf8")
    .split("\n")
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}
