import { runNight } from '@/dev/host/runNight';
import { EPOCH_MS, HOUR_MS } from '@/src/domain/time';
import { createTrainedEstimator } from '@/watch/staging/trainedEstimator';

import { generateRecording } from './generateRecording';

function runGeneratedNight(seed, profile) {
  const { rows, stages } = generateRecording({ seed, durationMs: 8 * HOUR_MS, profile });
  return {
    generatedStages: stages,
    ...runNight({ rows, createEstimator: createTrainedEstimator }),
  };
}

test('a longer night starts with the rows of a shorter night of the same seed', () => {
  const { rows } = generateRecording({ seed: 1, durationMs: HOUR_MS });
  expect(generateRecording({ seed: 1, durationMs: 3 * HOUR_MS }).rows.slice(0, 720)).toEqual(rows);
});

test('another seed gives another night', () => {
  expect(generateRecording({ seed: 2, durationMs: HOUR_MS })).not.toEqual(
    generateRecording({ seed: 1, durationMs: HOUR_MS }),
  );
});

describe.each([1, 2, 3])('on the typical night of seed %i, with the shipped weights', (seed) => {
  const { generatedStages, session, epochs, cues } = runGeneratedNight(seed, 'typical');

  test('sleep begins after 10 to 30 minutes', () => {
    expect(session.latencyMin).toBeGreaterThan(10);
    expect(session.latencyMin).toBeLessThan(30);
  });

  test('the first half has 20 continuous minutes of deep sleep', () => {
    expect(epochs.stages.slice(0, 480)).toMatch(/d{40}/);
  });

  test('the second half has several dreaming periods of ten minutes or more', () => {
    expect(epochs.stages.slice(480).match(/r{20,}/g).length).toBeGreaterThanOrEqual(3);
  });

  test('at least five cues start in generated REM sleep', () => {
    const cueStages = cues.map(({ at }) => generatedStages[(at - session.startAt) / EPOCH_MS]);
    expect(cueStages.filter((stage) => stage === 'rem').length).toBeGreaterThanOrEqual(5);
  });

  test('most cues do not wake the sleeper', () => {
    expect(session.awakenings).toBeLessThan(cues.length / 2);
  });
});

test('a restless night has less sleep than a typical night', () => {
  const { sleepMinutes } = runGeneratedNight(1, 'typical').session;
  expect(runGeneratedNight(1, 'restless').session.sleepMinutes).toBeLessThan(sleepMinutes - 45);
});
