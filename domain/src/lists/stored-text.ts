import { z } from "zod";

import { cleanText } from "../text";

/** Required text of a list. Version 1 accepted text with nothing visible in it, which reads as an ellipsis. */
export function createListTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .overwrite((text) => cleanText(text) || "…")
    .max(maxLength);
}
