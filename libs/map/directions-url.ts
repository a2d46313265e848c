import type { StoreSummary } from "@notinha/domain/stores/store";

/**
 * Returns a link to Apple Maps, or on Android to whichever maps app the user prefers. Approximate
 * coordinates are no destination, so the link then searches for the name and address near them.
 */
export function getDirectionsUrl(
  store: StoreSummary,
  platform: "ios" | "android",
): string {
  const position = `${store.lat},${store.lng}`;
  const isExact = store.locationPrecision === "exact";
  const searchText = encodeURIComponent(
    `${store.name} ${store.address}`.trim(),
  );
  if (platform === "android")
    return `geo:${position}?q=${isExact ? position : searchText}`;
  return isExact
    ? `https://maps.apple.com/?daddr=${position}`
    : `https://maps.apple.com/?q=${searchText}&sll=${position}`;
}
