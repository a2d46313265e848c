import { z } from "zod";

/** Reads settings from the environment, and throws an error that names each missing or invalid one. */
export function loadConfiguration<Schema extends z.ZodType>(
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (!result.success)
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
