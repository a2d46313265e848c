import { pickBy } from "es-toolkit";
import { z } from "zod";

export type Environment = Record<string, string | undefined>;

/** Reads settings from `environment`, and throws an error that names each missing or invalid one. An empty value counts as missing. */
export function loadConfiguration<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment = process.env,
): z.output<Schema> {
  const result = schema.safeParse(pickBy(environment, Boolean));
  if (!result.success)
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
