import fc from 'fast-check';

import { generateRecording } from '@/dev/recordings/generateRecording';
import { splitIntoEpochs } from '@/dev/recordings/splitIntoEpochs';
import { HOUR_MS } from '@/src/domain/time';

import { POPULATION_CALIBRATION } from '../calibration';
import weights from '../weights.json';
import { createEpochObserver } from './epochObserver';

const FIRST_HOUR = splitIntoEpochs(generateRecording({ seed: 1, durationMs: HOUR_MS }).rows);

function extractFeatures(epochs, calibration = POPULATION_CALIBRATION) {
  return epochs
    .map(createEpochObserver(calibration))
    .map((observation) => observation?.features ?? []);
}

test('the shipped weights have one input per feature', () => {
  expect(extractFeatures(FIRST_HOUR)[0]).toHaveLength(weights.scaling.means.length);
});

test.each([{ restingHr: 50 }, { hrVarBaseline: 5 }, { hrVarSd: 0 }, { stillnessBaseline: 0.8 }])(
  'the stored calibration %j changes the features of the first hour',
  (change) => {
    const calibration = { ...POPULATION_CALIBRATION, ...change };
    expect(extractFeatures(FIRST_HOUR, calibration)).not.toEqual(extractFeatures(FIRST_HOUR));
  },
);

test('features are finite for any mix of extreme and missing readings', () => {
  const signalsArbitrary = fc.record({
    heartRateBpm: fc.array(fc.constantFrom(null, null, 25, 60.5, 220), {
      minLength: 6,
      maxLength: 6,
    }),
    activityCounts: fc.array(fc.constantFrom(null, 0, 5000), { minLength: 2, maxLength: 2 }),
  });
  const property = fc.property(fc.array(signalsArbitrary), (epochs) =>
    extractFeatures(epochs).flat().every(Number.isFinite),
  );
  fc.assert(property, { seed: 1 });
});
