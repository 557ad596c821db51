import { runNight } from '@/dev/host/runNight';
import { generateRecording } from '@/dev/recordings/generateRecording';
import { createRandom } from '@/dev/recordings/random';
import { HOUR_MS } from '@/src/domain/time';
import { createEstimatorFactory } from '@/watch/staging/stageModel';

import { trainModel } from './trainModel';
import { buildConfusionMatrix, computeRemKappa } from '../evaluation/metrics';
import { getEstimatedStages } from '../evaluation/scoreNight';

const [HELD_OUT_RECORDING, ...RECORDINGS] = [10, 20, 30, 40, 50].map((seed) =>
  generateRecording({ seed, durationMs: 3.5 * HOUR_MS }),
);

function trainBriefly(recordings, stepCount) {
  return trainModel(recordings, {
    random: createRandom(1),
    reportProgress: () => {},
    augmentationCount: 1,
    stepCount,
  });
}

test('a trained model finds REM sleep in a night that it has not seen', async () => {
  const createEstimator = createEstimatorFactory(await trainBriefly(RECORDINGS, 9));
  const stages = getEstimatedStages(runNight({ rows: HELD_OUT_RECORDING.rows, createEstimator }));
  expect(computeRemKappa(buildConfusionMatrix(HELD_OUT_RECORDING.stages, stages))).toBeGreaterThan(
    0.5,
  );
});

test('the same seed gives the same model', async () => {
  expect(await trainBriefly(RECORDINGS, 3)).toEqual(await trainBriefly(RECORDINGS, 3));
});

test('too few recordings are rejected with the required count', async () => {
  await expect(trainBriefly(RECORDINGS.slice(0, 1), 3)).rejects.toThrow(
    'expected at least 4 recordings, found 1',
  );
});
