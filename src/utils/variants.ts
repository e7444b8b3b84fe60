import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

export type Variants<Variant> = readonly [Variant, ...Variant[]];

/** Returns a function that gives a number below `count`, the same for one `seed` and `index`. */
export function createSampler(seed: string): (index: number, count: number) => number {
  const bytes = sha256(utf8ToBytes(seed));
  return (index, count) => (bytes[index % bytes.length] ?? 0) % count;
}

/** Returns the same one of `variants` for the same `seed`, on every phone. */
export function selectVariant<Variant>(variants: Variants<Variant>, seed: string): Variant {
  return variants[createSampler(seed)(0, variants.length)] ?? variants[0];
}
