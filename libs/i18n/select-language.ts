import { type Language, languageSchema } from "@notinha/domain/primitives";

/** Returns the first of the device's `languageCodes` that the app supports, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  const supportedLanguages = languageCodes.flatMap(
    (code) => languageSchema.safeParse(code).data ?? [],
  );
  return supportedLanguages[0] ?? "en";
}
