import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays } from '@/src/domain/calendar';
import type { CueAnswer, JournalEntry, TrainingSession } from '@/src/domain/records';
import type { Strength } from '@/src/domain/rhythms';
import { type CalendarDate, MINUTE_MS } from '@/src/domain/time';
import { PLAYS_PER_ROUND } from '@/src/domain/trainingRound';

import { createDreamGenerator, type DreamContent, type Lucidity } from './dreamGenerator';
import { generateNight, type SampleNight } from './generateNight';
import type { NightKind } from './nightOutline';
import { createDiscreteRandom, type Random } from './random';
import { createSampleId } from './sampleIds';

export interface HistoryOptions {
  seed: number;
  endDate: CalendarDate;
  dayCount: number;
  dreamCount: number;
  maxSceneCount: number;
  missedNightProbability: number;
  isLastNightLong: boolean;
}

export interface SampleDay {
  date: CalendarDate;
  night: SampleNight | null;
  cueAnswer: CueAnswer | null;
  dreams: (JournalEntry & DreamContent)[];
  isNoRecall: boolean;
  trainingSessions: TrainingSession[];
}

const NIGHT_KIND_WEIGHTS: [NightKind, number][] = [
  ['typical', 11],
  ['wbtb', 4],
  ['fragmentedRem', 2],
  ['sensorGap', 2],
  ['lowBattery', 1],
];
const WEIGHTED_NIGHT_KINDS = NIGHT_KIND_WEIGHTS.flatMap(([kind, weight]) =>
  Array<NightKind>(weight).fill(kind),
);

/** Counted back from the last night, which therefore has the default strength. */
const STRENGTH_SEQUENCE: Strength[] = [2, 3, 2, 1];
const DAYS_PER_STRENGTH = 7;
const RECALL_FRACTION = 0.7;

/** Distributes exactly `dreamCount` dreams over the days. The last day always has one. */
function sampleDreamCounts(random: Random, { dayCount, dreamCount }: HistoryOptions): number[] {
  const earlierIndexes = Array.from({ length: dayCount - 1 }, (_, index) => index);
  const recallIndexes = [dayCount - 1, ...random.shuffleItems(earlierIndexes)].slice(
    0,
    Math.ceil(dayCount * RECALL_FRACTION),
  );
  const dreamCounts = Array<number>(dayCount).fill(0);
  for (let dreamIndex = 0; dreamIndex < dreamCount; dreamIndex += 1) {
    dreamCounts[recallIndexes[dreamIndex] ?? random.sampleItem(recallIndexes)] += 1;
  }
  return dreamCounts;
}

function sampleNight(
  random: Random,
  options: HistoryOptions,
  date: CalendarDate,
  daysBeforeEnd: number,
): SampleNight | null {
  const strength =
    STRENGTH_SEQUENCE[Math.floor(daysBeforeEnd / DAYS_PER_STRENGTH) % STRENGTH_SEQUENCE.length];
  if (daysBeforeEnd === 0) {
    return generateNight(random, {
      date,
      strength,
      kind: options.isLastNightLong ? 'long' : 'typical',
    });
  }
  if (random.sampleBoolean(options.missedNightProbability)) return null;
  return generateNight(random, { date, strength, kind: random.sampleItem(WEIGHTED_NIGHT_KINDS) });
}

function sampleLucidity(random: Random, night: SampleNight | null): Lucidity {
  if (night?.cues.length && random.sampleBoolean(0.22)) return 'cued';
  return random.sampleBoolean(0.07) ? 'spontaneous' : 'none';
}

function sampleCueAnswer(
  random: Random,
  night: SampleNight | null,
  lucidity: Lucidity,
): CueAnswer | null {
  if (lucidity === 'cued') return 'becameLucid';
  if (!night?.cues.length || random.sampleBoolean(0.2)) return null;
  if (night.session.awakenings > 0 && random.sampleBoolean(0.6)) return 'wokeMe';
  return random.sampleBoolean(0.15 * night.session.strength) ? 'inDream' : 'notNoticed';
}

function sampleTrainingSessions(random: Random, date: CalendarDate): TrainingSession[] {
  const startTimes = ['12:30', '17:30'].filter(() => random.sampleBoolean(0.35));
  return startTimes.map((time, index) => {
    const plays = random.sampleBoolean(0.85) ? PLAYS_PER_ROUND : random.sampleInteger(3, 8);
    return {
      id: createSampleId('training', date, index),
      at: parseISO(`${date}T${time}`).getTime() + random.sampleInteger(0, 90) * MINUTE_MS,
      date,
      rhythm: 'A',
      plays,
      checksDone: plays - random.sampleItem([0, 0, 0, 1, 2]),
    };
  });
}

/** Returns one item per date, oldest first. Equal options in one time zone give equal results. */
export function generateHistory(options: HistoryOptions): SampleDay[] {
  const random = createDiscreteRandom(options.seed);
  const generateDream = createDreamGenerator(random, options.maxSceneCount);

  return sampleDreamCounts(random, options).map((dreamCount, dayIndex) => {
    const daysBeforeEnd = options.dayCount - 1 - dayIndex;
    const date = addCalendarDays(options.endDate, -daysBeforeEnd);
    const night = sampleNight(random, options, date, daysBeforeEnd);
    const lucidity = dreamCount > 0 ? sampleLucidity(random, night) : 'none';
    const wokeAt = night
      ? Math.max(night.session.wakeAt, night.session.endAt)
      : parseISO(`${date}T07:30`).getTime();

    const dreams = Array.from({ length: dreamCount }, (_, index) => {
      const createdAt = wokeAt + (index + 1) * 4 * MINUTE_MS;
      return {
        ...generateDream(index === 0 ? lucidity : 'none'),
        id: createSampleId('dream', date, index),
        sessionId: night?.session.id ?? null,
        date,
        createdAt,
        updatedAt: createdAt,
      };
    });
    return {
      date,
      night,
      dreams,
      cueAnswer: sampleCueAnswer(random, night, lucidity),
      isNoRecall: dreamCount === 0 && random.sampleBoolean(0.6),
      trainingSessions: sampleTrainingSessions(random, date),
    };
  });
}
