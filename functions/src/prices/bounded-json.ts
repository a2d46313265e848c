const RETAINED_SHARE = 0.9;

/** Returns `encode(items)`, leaving out the last items until the text takes at most `maxBytes`. */
export function encodeWithinBytes<Item>(
  items: Item[],
  encode: (items: Item[]) => string,
  maxBytes: number,
): string {
  const text = encode(items);
  if (Buffer.byteLength(text) <= maxBytes) return text;
  const retainedCount = Math.floor(items.length * RETAINED_SHARE);
  return encodeWithinBytes(items.slice(0, retainedCount), encode, maxBytes);
}
