const BITS_PER_WORD = 32;

export type BitSet = Int32Array;

export function createBitSet(bitCount: number): BitSet {
  return new Int32Array(Math.ceil(bitCount / BITS_PER_WORD));
}

export function setBit(words: BitSet, index: number): void {
  const wordIndex = Math.floor(index / BITS_PER_WORD);
  words[wordIndex] = (words[wordIndex] ?? 0) | (1 << (index % BITS_PER_WORD));
}

function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Returns whether the two sets have more than `maxCount` bits in common. */
export function sharesMoreBits(
  first: BitSet,
  second: BitSet,
  maxCount: number,
): boolean {
  let bitCount = 0;
  for (let index = 0; index < first.length; index++) {
    bitCount += countBits((first[index] ?? 0) & (second[index] ?? 0));
    if (bitCount > maxCount) return true;
  }
  return false;
}
