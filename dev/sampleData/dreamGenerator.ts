import type { EntryDraft } from '@/src/domain/records';

import dreamText from './dreamText.json';
import type { Random } from './random';

export type Lucidity = 'none' | 'cued' | 'spontaneous';
export type DreamContent = Omit<EntryDraft, 'id' | 'date' | 'sessionId'>;

/** Returns a function that returns each of `items` once, in random order, before any repeats. */
function createSampler<Item>(random: Random, items: readonly Item[]): () => Item {
  let shuffledItems: Item[] = [];
  let sampleCount = 0;
  return () => {
    const index = sampleCount % items.length;
    if (index === 0) shuffledItems = random.shuffleItems(items);
    sampleCount += 1;
    return shuffledItems[index];
  };
}

/** Returns a function that composes a dream from 1 to `maxSceneCount` scenes. */
export function createDreamGenerator(random: Random, maxSceneCount: number) {
  const sampleScene = createSampler(random, dreamText.scenes);
  const sampleTransition = createSampler(random, dreamText.transitions);
  const sampleCuedRealization = createSampler(random, dreamText.cuedRealizations);
  const sampleSpontaneousRealization = createSampler(random, dreamText.spontaneousRealizations);
  const sampleLucidAction = createSampler(random, dreamText.lucidActions);
  const sampleWakingNote = createSampler(random, dreamText.wakingNotes);

  return (lucidity: Lucidity): DreamContent => {
    const lucid = lucidity !== 'none';
    const scenes = Array.from({ length: random.sampleInteger(1, maxSceneCount) }, sampleScene);
    const paragraphs = scenes.map(({ body }, index) =>
      index === 0 ? body : `${sampleTransition()} ${body}`,
    );
    if (lucid) {
      const realization =
        lucidity === 'cued' ? sampleCuedRealization() : sampleSpontaneousRealization();
      paragraphs.push(`${realization} ${sampleLucidAction()}`);
    } else if (random.sampleBoolean(0.3)) {
      paragraphs.push(sampleWakingNote());
    }

    return {
      title: scenes[0].title,
      body: paragraphs.join('\n\n'),
      lucid,
      vividness: random.sampleItem(lucid ? [4, 5, 5] : [1, 2, 2, 3, 3, 3, 4, 4, 5]),
      signNames: [...new Set(scenes.slice(0, 2).flatMap(({ signNames }) => signNames))],
    };
  };
}
