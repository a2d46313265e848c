import { z } from "zod";

/** Converts a stored value to the next format version. It parses the fields that it reads, and keeps the rest. */
export type Migration = (value: Record<string, unknown>) => unknown;

const migrationsBySchema = new WeakMap<z.ZodType, Migration[]>();

/**
 * Declares the history of a stored value's format: `migrations[0]` converts version 1 to 2, and so on.
 * They belong to `schema` itself, so the phone and the server read a document the same way.
 */
export function withMigrations<Schema extends z.ZodType>(
  schema: Schema,
  migrations: Migration[],
): Schema {
  migrationsBySchema.set(schema, migrations);
  return schema;
}

export function getMigrations(schema: z.ZodType): Migration[] {
  return migrationsBySchema.get(schema) ?? [];
}

export function getFormatVersion(schema: z.ZodType): number {
  return getMigrations(schema).length + 1;
}

const formatVersionSchema = z.int().positive();

/** A value of a later version is read as far as `schema` accepts it, because apps update after the server. */
export function parseStoredValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  formatVersion: unknown,
): Value {
  return schema.parse(
    getMigrations(schema)
      .slice(formatVersionSchema.parse(formatVersion) - 1)
      .reduce(
        (migrated, migrate) => migrate(migrated as Record<string, unknown>),
        value,
      ),
  );
}

/** Parses a Firestore document, whose version is one of its fields. The first migration also receives `documentId`. */
export function parseStoredDocument<Data>(
  schema: z.ZodType<Data>,
  snapshot: { id: string; data: () => Record<string, unknown> },
): Data {
  const { formatVersion = 1, ...fields } = snapshot.data();
  return parseStoredValue(
    schema,
    { ...fields, documentId: snapshot.id },
    formatVersion,
  );
}
