/** `location` names the record in the operator's file, such as "Row 12". */
export type RowError = { location: string; message: string };

export type ImportReport = { importedCount: number; rowErrors: RowError[] };

export function formatImportReport({
  importedCount,
  rowErrors,
}: ImportReport): string {
  return [
    ...rowErrors.map(({ location, message }) => `${location}: ${message}`),
    `Imported ${importedCount} and skipped ${rowErrors.length}.`,
  ].join("\n");
}
