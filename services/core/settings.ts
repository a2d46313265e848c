/** Expo inlines `process.env.EXPO_PUBLIC_*` only where it is written out, so the caller passes the value. */
export function requireSetting(
  name: string,
  value: string | undefined,
): string {
  if (!value)
    throw new Error(
      `The setting ${name} is missing. See docs/configuration.md.`,
    );
  return value;
}
