import { fitDecision } from './fitDecision';

function createEpochs(epochCount, labStage, rem) {
  const probabilities = { wake: 0, light: 1 - rem, deep: 0, rem };
  return Array(epochCount).fill({
    signals: { heartRateBpm: Array(6).fill(60), activityCounts: [0, 0] },
    evidence: { probabilities, isSettled: true, dreamingRunLength: 0, deepSleepRunLength: 0 },
    labStage,
  });
}

function createNight(remProbability) {
  return [...createEpochs(590, 'light', 0), ...createEpochs(150, 'rem', remProbability)];
}

test('remShare is the share of REM in the sleep after the first 70 minutes', () => {
  expect(fitDecision([createNight(0.9)]).remShare).toBe(0.25);
});

test('the sustained threshold is the strictest that still gives enough REM cues', () => {
  const thresholds = [0.9, 0.6, 0.2].map(
    (probability) => fitDecision([createNight(probability)]).sustainedRemThreshold,
  );
  expect(thresholds).toEqual([0.8, 0.7, 0.6]);
});

test('nights without REM sleep are rejected', () => {
  expect(() => fitDecision([createEpochs(600, 'light', 0)])).toThrow(
    'expected whole nights with REM',
  );
});
