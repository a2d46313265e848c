/** "850 m · hoje". Absent parts are left out. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(" · ");
}
