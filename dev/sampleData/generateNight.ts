import { generateStages } from '@/dev/recordings/generateRecording';
import { encodeEpochs } from '@/src/domain/epochColumns';
import type { Epoch, NightResult, SleepSession, Stage } from '@/src/domain/nightRecords';
import type { Strength } from '@/src/domain/rhythms';
import { EPOCH_MS } from '@/src/domain/time';
import type { NewPlan } from '@/src/store/planOperations';
import {
  closeResponseWindow,
  type Cue,
  evaluateCue,
  isCueDue,
  MIN_DREAMING_EPOCH_COUNT,
} from '@/watch/night/cueGate';
import { buildCueEvents, computeSessionTotals } from '@/watch/night/nightResult';

import { generateNightOutline, type NightOptions, type NightTimes } from './nightOutline';
import type { Random } from './random';
import { createSampleId } from './sampleIds';
import { createEpochGenerator } from './sleepSignals';

export interface SampleNight extends Pick<NightResult, 'session' | 'epochs' | 'cues'> {
  plan: NewPlan;
}

const WAKE_PROBABILITY_BY_STRENGTH: Record<Strength, number> = { 1: 0.03, 2: 0.12, 3: 0.45 };

function getEpochIndex(times: NightTimes, at: number): number {
  return Math.floor((at - times.startAt) / EPOCH_MS);
}

function generateUncuedStages(
  random: Random,
  { kind }: NightOptions,
  times: NightTimes,
): (Stage | null)[] {
  const epochCount = getEpochIndex(times, times.endAt);
  const stages: (Stage | null)[] = generateStages(
    epochCount,
    kind === 'fragmentedRem' ? 'restless' : 'typical',
    random,
  );
  if (kind === 'fragmentedRem') {
    // Keeps every run shorter than a cue requires.
    for (let index = 0; index < epochCount; index += MIN_DREAMING_EPOCH_COUNT) {
      if (stages[index] === 'rem') stages[index] = 'light';
    }
  }
  if (kind === 'sensorGap') {
    const gapIndex = random.sampleInteger(120, epochCount - 200);
    stages.fill(null, gapIndex, gapIndex + random.sampleInteger(24, 90));
  }
  if (times.wbtbInterval) {
    const { startAt, endAt } = times.wbtbInterval;
    const sleepOnsetIndex = getEpochIndex(times, endAt) + random.sampleInteger(8, 24);
    stages.fill('light', sleepOnsetIndex, sleepOnsetIndex + 16);
    stages.fill('wake', getEpochIndex(times, startAt), sleepOnsetIndex);
  }
  if (times.endReason === 'user') stages.fill('wake', -random.sampleInteger(2, 10));
  return stages;
}

/** Runs the watch's own cue gate over generated epochs, with a sleeper whom some cues wake. */
function simulateSleep(
  random: Random,
  options: NightOptions,
  times: NightTimes,
): { epochs: Epoch[]; cues: Cue[] } {
  const stages = generateUncuedStages(random, options, times);
  const wbtbIndex = times.wbtbInterval && getEpochIndex(times, times.wbtbInterval.startAt);
  const cueWindowOffsetMs = times.cueWindowStart - times.startAt;
  const generateEpoch = createEpochGenerator(random);
  const epochs: Epoch[] = [];
  const cues: Cue[] = [];

  for (let index = 0; index < stages.length; index += 1) {
    if (index === wbtbIndex) {
      closeResponseWindow(cues, null);
    } else if (epochs.at(-1)?.stage === 'rem' && isCueDue(epochs, cues, cueWindowOffsetMs)) {
      cues.push({ epochIndex: index, outcome: null });
      if (random.sampleBoolean(WAKE_PROBABILITY_BY_STRENGTH[options.strength])) {
        stages.fill('wake', index, index + random.sampleInteger(3, 7));
      }
    }
    epochs.push(generateEpoch(stages[index], index / stages.length));
    const lastCue = cues.at(-1);
    if (lastCue?.outcome === null) lastCue.outcome = evaluateCue(lastCue, epochs);
  }
  return { epochs, cues };
}

export function generateNight(random: Random, options: NightOptions): SampleNight {
  const { plan, times } = generateNightOutline(random, options);
  const { epochs, cues } = simulateSleep(random, options, times);
  const session: SleepSession = {
    ...times,
    ...computeSessionTotals(epochs, cues),
    id: createSampleId('night', options.date),
    planId: plan.id,
    date: options.date,
    status: 'synced',
    rhythm: plan.rhythm,
    strength: plan.strength,
  };
  return { plan, session, epochs: encodeEpochs(epochs), cues: buildCueEvents(session, cues) };
}
