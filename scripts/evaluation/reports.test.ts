import { runNight } from '@/dev/host/runNight';
import { createScriptedEstimatorFactory } from '@/dev/host/scriptedEstimator';
import { generateRecording } from '@/dev/recordings/generateRecording';
import { HOUR_MS } from '@/src/domain/time';
import { computeMeanHeartRate } from '@/watch/sensing/epochSignals';

import { reportAccuracy } from './accuracyReport';
import { reportRobustness } from './robustnessReport';
import { SCENARIOS } from './scenarios';
import { addLabTotals } from './scoreNight';

const night = addLabTotals(generateRecording({ seed: 1, durationMs: 6 * HOUR_MS }));
const createPerfectEstimator = createScriptedEstimatorFactory((index) => night.stages[index]);

test('a perfect estimator has a REM kappa of 1, beside 0 for the blind timer', () => {
  const report = reportAccuracy([
    { night, trainingNights: [night], createEstimator: createPerfectEstimator },
  ]);
  expect(report).toMatch(/REM kappa +\| 1\.00 \(1\.00 to 1\.00\) +\| 0\.00 /);
});

test('an estimator with a fixed heart-rate threshold loses kappa when the heart rate is higher', () => {
  const createEstimator = () => (signals) => (computeMeanHeartRate(signals) > 61 ? 'rem' : 'light');
  const report = reportRobustness([{ night, trainingNights: [night], createEstimator }]);
  expect(report).toMatch(/10 bpm higher +\| 1 +\| -0\.[5-9]/);
});

test('the Wake Back to Bed scenario makes the watch program buzz at 4.5 hours', () => {
  const { changeInput } = SCENARIOS.find(({ label }) => label.includes('Wake Back to Bed'));
  const { session } = runNight({ createEstimator: createPerfectEstimator, ...changeInput(night) });
  expect(session.wbtbInterval.startAt - session.startAt).toBe(4.5 * HOUR_MS);
});
