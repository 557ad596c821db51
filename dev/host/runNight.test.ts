import { POPULATION_CALIBRATION } from '@/watch/staging/calibration';

import { runNight } from './runNight';
import { createScriptedEstimatorFactory } from './scriptedEstimator';
import { getCueMinutes } from './testWatch';

const createEstimator = createScriptedEstimatorFactory(() => 'rem');

function createRows(rowCount, getBpm = () => 60) {
  return Array.from({ length: rowCount }, (_, index) => ({
    hrBpm: getBpm(index),
    activityCount: index % 3 === 2 ? 0 : null,
  }));
}

test('epochs align with the rows even when the first minutes have no pulse', () => {
  const rows = createRows(42, (index) => (index < 30 ? null : 60 + Math.floor(index / 6)));

  expect(runNight({ rows, createEstimator }).epochs.hrBpm).toEqual([
    ...Array(5).fill(null),
    65,
    66,
  ]);
});

test('the wake time is the end of the recording, and a partial last epoch is not reported', () => {
  const { session, epochs } = runNight({ rows: createRows(20), createEstimator });

  expect(session.wakeAt - session.startAt).toBe(100_000);
  expect(epochs.stages).toBe('rrr');
});

test('a recording under three hours is cued from its own midpoint', () => {
  expect(getCueMinutes(runNight({ rows: createRows(720), createEstimator }))).toEqual([30, 40, 50]);
});

test('a plan override enables Wake Back to Bed', () => {
  const plan = { wbtbEnabled: true, wbtbTime: '02:00' };

  const { epochs } = runNight({ rows: createRows(4 * 720), createEstimator, plan });

  expect(epochs.stages.indexOf('w')).toBe(360);
});

test('the estimator receives the given calibration', () => {
  const calibration = { ...POPULATION_CALIBRATION, restingHr: 48 };
  const createSpiedEstimator = jest.fn(createEstimator);

  runNight({ rows: createRows(6), createEstimator: createSpiedEstimator, calibration });

  expect(createSpiedEstimator).toHaveBeenCalledWith(calibration);
});

test.each([5, 14 * 720 + 1])('a recording of %i rows is refused with the limits', (rowCount) => {
  expect(() => runNight({ rows: createRows(rowCount), createEstimator })).toThrow(
    'expected 30 s to 14 h',
  );
});
