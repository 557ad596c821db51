import { runNight } from '@/dev/host/runNight';
import { createScriptedEstimatorFactory } from '@/dev/host/scriptedEstimator';

import { addLabTotals, scoreNight } from './scoreNight';

const ROWS = Array.from({ length: 600 }, (_, index) => ({
  hrBpm: 60,
  activityCount: index % 3 === 2 ? 0 : null,
}));

function scoreStages(labStages, estimatedStages) {
  const createEstimator = createScriptedEstimatorFactory((index) => estimatedStages[index]);
  return scoreNight(
    addLabTotals({ rows: ROWS, stages: labStages }),
    runNight({ rows: ROWS, createEstimator }),
  );
}

function createLightSleep() {
  return Array(100).fill('light');
}

test('a cue is scored by the epoch in which it starts, after the five that triggered it', () => {
  const stages = createLightSleep().fill('rem', 60, 65).fill('wake', 65, 66);
  expect(scoreStages(stages, stages).cueStages).toEqual(['wake']);
});

test('errors are the absolute differences from the totals of the lab stages', () => {
  const labStages = createLightSleep().fill('wake', 0, 20).fill('rem', 60, 70);
  const estimatedStages = createLightSleep().fill('wake', 0, 14).fill('rem', 60, 74);
  expect(scoreStages(labStages, estimatedStages).absoluteErrors).toEqual({
    latencyMin: 3,
    remMinutes: 2,
  });
});
