export interface Random {
  /** Both bounds are inclusive. */
  nextInteger: (minimum: number, maximum: number) => number;
  /** Returns true with the given probability. */
  nextBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** A version 4 UUID. */
  createId: () => string;
}

/** Wraps index around the length of items, which must not be empty. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`no item at index ${index} of ${items.length}`);
  return item;
}

/** Creates a deterministic generator (SplitMix32). */
export function createRandom(seed: number): Random {
  let state = seed | 0;

  function nextUint32(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return (bits ^ (bits >>> 15)) >>> 0;
  }

  const nextHex = (length: number) => nextUint32().toString(16).padStart(8, '0').slice(0, length);

  return {
    nextInteger: (minimum, maximum) => minimum + (nextUint32() % (maximum - minimum + 1)),
    nextBoolean: (probability) => nextUint32() / 2 ** 32 < probability,
    pickItem: (items) => getCyclicItem(items, nextUint32()),
    createId: () =>
      [
        nextHex(8),
        nextHex(4),
        `4${nextHex(3)}`,
        `a${nextHex(3)}`,
        `${nextHex(8)}${nextHex(4)}`,
      ].join('-'),
  };
}
