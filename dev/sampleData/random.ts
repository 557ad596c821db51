import { createRandom } from '@/dev/recordings/random';

export type Random = ReturnType<typeof createDiscreteRandom>;

/** Extends the seeded generator with integer and list sampling. */
export function createDiscreteRandom(seed: number) {
  const random = createRandom(seed);
  /** Both ends are inclusive. */
  const sampleInteger = (min: number, max: number) =>
    Math.floor(random.sampleUniform(min, max + 1));
  return {
    ...random,
    sampleInteger,
    sampleItem: <Item>(items: readonly Item[]) => items[sampleInteger(0, items.length - 1)],
    shuffleItems: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, sortKey: random.sampleUniform(0, 1) }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}
