import { createEmptySignals, createEpochAssembler } from './epochAssembler';

const ORIGIN_MS = 100_000;

/** Each entry is `[elapsedMs, value]`. */
function addReadings(assembler, { heartRate = [], counts = [] }, nowElapsedMs = 60_000) {
  assembler.addReadings(
    {
      heartRate: heartRate.map(([elapsedMs, bpm]) => ({ monotonicMs: ORIGIN_MS + elapsedMs, bpm })),
      motion: {
        kind: 'counts',
        counts: counts.map(([elapsedMs, count]) => ({ monotonicMs: ORIGIN_MS + elapsedMs, count })),
      },
    },
    ORIGIN_MS + nowElapsedMs,
  );
}

function assembleFirstEpoch(readings, nowElapsedMs) {
  const assembler = createEpochAssembler(ORIGIN_MS, 0);
  addReadings(assembler, readings, nowElapsedMs);
  return assembler.closeEpoch();
}

test('a heart rate goes to the slot that contains its timestamp, in any order of arrival', () => {
  const { heartRateBpm } = assembleFirstEpoch({
    heartRate: [
      [30_000, 64],
      [29_999, 63],
      [0, 61],
      [5000, 62],
    ],
  });

  expect(heartRateBpm).toEqual([61, 62, null, null, null, 63]);
});

test('a count goes to the span that ends at its timestamp', () => {
  const { activityCounts } = assembleFirstEpoch({
    counts: [
      [0, 1],
      [15_000, 2],
      [30_000, 3],
      [45_000, 4],
    ],
  });

  expect(activityCounts).toEqual([2, 3]);
});

test.each([NaN, null, 0, -60, 300, Infinity])('a heart rate of %p is ignored', (bpm) => {
  expect(assembleFirstEpoch({ heartRate: [[0, bpm]] })).toEqual(createEmptySignals());
});

test.each([NaN, null, -1, Infinity])('a count of %p is ignored', (count) => {
  expect(assembleFirstEpoch({ counts: [[15_000, count]] })).toEqual(createEmptySignals());
});

test('a count above the largest possible one is clamped', () => {
  expect(assembleFirstEpoch({ counts: [[15_000, 1e308]] }).activityCounts[0]).toBeCloseTo(5885.19);
});

test.each([NaN, -1, 20_000])(
  'at 10 s, a reading with the elapsed time %p ms is ignored',
  (elapsedMs) => {
    const readings = { heartRate: [[elapsedMs, 60]], counts: [[elapsedMs, 0]] };

    expect(assembleFirstEpoch(readings, 10_000)).toEqual(createEmptySignals());
  },
);

test('a reading of a closed epoch does not enter the open epoch', () => {
  const assembler = createEpochAssembler(ORIGIN_MS, 0);
  assembler.closeEpoch();

  addReadings(assembler, { heartRate: [[10_000, 60]], counts: [[30_000, 5]] });

  expect(assembler.closeEpoch()).toEqual(createEmptySignals());
});
