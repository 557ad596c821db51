import { createRandom } from '@/dev/recordings/random';

import { augmentRecording } from './augmentRecording';

/** Still sleep at 55 bpm, then movement at 100 bpm from epoch 400. */
const RECORDING = {
  stages: Array(500).fill('light').fill('wake', 400),
  rows: Array.from({ length: 3000 }, (_, index) => {
    const [hrBpm, activityCount] = index < 2400 ? [55, 0] : [100, 200];
    return { hrBpm, activityCount: index % 3 === 2 ? activityCount : null };
  }),
};

test.each([1, 2, 3, 4])('signals and stages stay aligned with seed %i', (seed) => {
  const { rows, stages } = augmentRecording(RECORDING, createRandom(seed));
  const wakeRowIndex = 6 * stages.indexOf('wake');
  expect(Math.abs(rows.findIndex(({ hrBpm }) => hrBpm > 72) - wakeRowIndex)).toBeLessThanOrEqual(6);
  expect(
    Math.abs(rows.findIndex(({ activityCount }) => activityCount > 0) - wakeRowIndex),
  ).toBeLessThanOrEqual(6);
});
