import { shuffle } from 'simple-statistics';

import type { Random } from '@/dev/recordings/random';

interface Fold<Person> {
  training: Person[];
  heldOut: Person[];
}

/** Splits `people` at random so that each is held out of exactly one fold. */
export function splitFolds<Person>(
  people: readonly Person[],
  foldCount: number,
  random: Random,
): Fold<Person>[] {
  if (people.length < foldCount) {
    throw new Error(`expected at least ${foldCount} recordings, found ${people.length}`);
  }
  const shuffledPeople = shuffle([...people], () => random.sampleUniform(0, 1));
  return Array.from({ length: foldCount }, (_, foldIndex) => ({
    training: shuffledPeople.filter((_, index) => index % foldCount !== foldIndex),
    heldOut: shuffledPeople.filter((_, index) => index % foldCount === foldIndex),
  }));
}
