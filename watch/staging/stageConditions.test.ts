import { createEpochMeasurer, isDeepSleepLikely, isDreamingLikely } from './stageConditions';

const CALIBRATION = {
  date: null,
  restingHr: 60,
  hrVarBaseline: 2,
  hrVarSd: 1,
  stillnessBaseline: 0.25,
};

test.each([
  { motion: 0, hrVariability: 3, expected: true },
  { motion: 0, hrVariability: 2.99, expected: false },
  { motion: 0.25, hrVariability: 3, expected: false },
])(
  'isDreamingLikely is $expected at motion $motion and variability $hrVariability',
  ({ expected, ...measures }) => {
    expect(isDreamingLikely({ hrBpm: 60, ...measures }, CALIBRATION)).toBe(expected);
  },
);

test.each([
  { motion: 0, hrBpm: 58, hrVariability: 0.5, expected: true },
  { motion: 0.3, hrBpm: 58, hrVariability: 0.5, expected: false },
  { motion: 0, hrBpm: 61, hrVariability: 0.5, expected: false },
  { motion: 0, hrBpm: 58, hrVariability: 2, expected: false },
])(
  'isDeepSleepLikely is $expected at motion $motion, $hrBpm bpm and variability $hrVariability',
  ({ expected, ...measures }) => {
    expect(isDeepSleepLikely(measures, CALIBRATION)).toBe(expected);
  },
);

test('variability covers the readings of the last two minutes', () => {
  const measureEpoch = createEpochMeasurer();
  const measures = [200, 57, 63, 57, 63].map((bpm) =>
    measureEpoch({ heartRateBpm: Array(6).fill(bpm), activityCounts: [0, 0] }),
  );
  expect(measures.at(-1).hrVariability).toBeCloseTo(3);
});
