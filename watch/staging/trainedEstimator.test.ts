import { mean } from 'simple-statistics';

import { generateRecording } from '@/dev/recordings/generateRecording';
import { createRandom } from '@/dev/recordings/random';
import { splitIntoEpochs } from '@/dev/recordings/splitIntoEpochs';
import { HOUR_MS } from '@/src/domain/time';
import { createEmptySignals } from '@/watch/sensing/epochAssembler';
import { computeMotion } from '@/watch/sensing/epochSignals';

import { POPULATION_CALIBRATION } from './calibration';
import { createTrainedEstimator } from './trainedEstimator';

const EPOCHS_PER_HOUR = 120;
const NIGHT = splitIntoEpochs(generateRecording({ seed: 1, durationMs: 8 * HOUR_MS }).rows);
const NIGHT_STAGES = estimateStages(NIGHT);

function estimateStages(epochs) {
  const estimateStage = createTrainedEstimator(POPULATION_CALIBRATION);
  return epochs.map(({ isKnownWake = false, ...signals }) => estimateStage(signals, isKnownWake));
}

function createEpochs(durationMin, getBpm, activityCount = 0) {
  return Array.from({ length: 2 * durationMin }, (_, epochIndex) => ({
    heartRateBpm: Array.from({ length: 6 }, (_, slotIndex) =>
      Math.round(getBpm(30 * epochIndex + 5 * slotIndex)),
    ),
    activityCounts: [activityCount, activityCount],
  }));
}

function estimateAfterHours(hours, epochs) {
  return estimateStages([...NIGHT.slice(0, hours * EPOCHS_PER_HOUR), ...epochs]).slice(
    -epochs.length,
  );
}

/** Returns the share of epochs from `startIndex` on that agree with the unchanged night about REM. */
function computeRemAgreement(epochs, startIndex = 0) {
  const matches = estimateStages(epochs).map((stage, index) =>
    Number((stage === 'rem') === (NIGHT_STAGES[index] === 'rem')),
  );
  return mean(matches.slice(startIndex));
}

test.each([30, 250, 700])(
  'changing the readings from epoch %i on changes no earlier stage',
  (changeIndex) => {
    const stages = estimateStages([
      ...NIGHT.slice(0, changeIndex),
      ...createEpochs(60, () => 110, 400),
    ]);
    expect(stages.slice(0, changeIndex)).toEqual(NIGHT_STAGES.slice(0, changeIndex));
    expect(stages).not.toEqual(NIGHT_STAGES.slice(0, stages.length));
  },
);

describe.each([1, 4, 7])('on clear-cut signals in hour %i', (hours) => {
  test.each([20, 90])(
    'stillness with wide heart-rate swings every %i s is dreaming',
    (periodSeconds) => {
      const epochs = createEpochs(
        30,
        (seconds) => 60 + 8 * Math.sin((2 * Math.PI * seconds) / periodSeconds),
      );
      expect(new Set(estimateAfterHours(hours, epochs).slice(12))).toEqual(new Set(['rem']));
    },
  );

  test('stillness with a low, steady heart rate is deep sleep', () => {
    const epochs = createEpochs(30, () => 52);
    expect(new Set(estimateAfterHours(hours, epochs).slice(22))).toEqual(new Set(['deep']));
  });

  test('wide heart-rate swings with movement are wake', () => {
    const epochs = createEpochs(30, (seconds) => 65 + 8 * Math.sin(seconds / 15), 150);
    expect(new Set(estimateAfterHours(hours, epochs).slice(2))).toEqual(new Set(['wake']));
  });
});

test.each([0, 1])(
  'a whole night at one heart rate with %i bpm of noise has no sustained dreaming',
  (noiseBpm) => {
    const random = createRandom(1);
    const stages = estimateStages(createEpochs(600, () => 68 + random.sampleNormal(noiseBpm)));
    expect(stages.map((stage) => stage[0]).join('')).not.toContain('rrrrr');
  },
);

test('two hours of movement before sleep are all wake', () => {
  const epochs = createEpochs(120, () => 70, 30);
  expect(new Set(estimateStages(epochs))).toEqual(new Set(['wake']));
});

test('filter noise that turns zero counts into 3.07 changes no stage', () => {
  const epochs = NIGHT.map((signals) =>
    computeMotion(signals) === 0 ? { ...signals, activityCounts: [3.07, 3.07] } : signals,
  );
  expect(estimateStages(epochs)).toEqual(NIGHT_STAGES);
});

describe('REM estimates stay nearly the same', () => {
  test('with one heart-rate reading every 15 s', () => {
    const epochs = NIGHT.map((signals) => ({
      ...signals,
      heartRateBpm: signals.heartRateBpm.map((bpm, index) => (index % 3 === 0 ? bpm : null)),
    }));
    expect(computeRemAgreement(epochs)).toBeGreaterThan(0.93);
  });

  test.each([-10, 10])('with the heart rate offset by %i bpm', (offsetBpm) => {
    const epochs = NIGHT.map((signals) => ({
      ...signals,
      heartRateBpm: signals.heartRateBpm.map((bpm) => bpm && bpm + offsetBpm),
    }));
    expect(computeRemAgreement(epochs)).toBeGreaterThan(0.97);
  });

  test('after a 20-minute dropout', () => {
    const epochs = [...NIGHT].fill(createEmptySignals(), 480, 520);
    expect(computeRemAgreement(epochs, 520)).toBeGreaterThan(0.95);
  });

  test('after 20 minutes out of bed for Wake Back to Bed', () => {
    const [walkingSignals] = createEpochs(1, () => 95, 400);
    const epochs = [...NIGHT].fill({ ...walkingSignals, isKnownWake: true }, 480, 520);
    expect(computeRemAgreement(epochs, 520)).toBeGreaterThan(0.9);
  });
});
