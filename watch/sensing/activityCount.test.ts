import { sum } from 'simple-statistics';

import { createActivityCounter } from './activityCount';
import reference from './fixtures/countVector.json';

const referenceSamples = { monotonicMs: reference.z.map((_, index) => index * 20), z: reference.z };

const getStillZ = () => -0.8;
const getMovingZ = (timeMs) => -0.8 + 0.5 * Math.sin((2 * Math.PI * 5 * timeMs) / 1000);

function createSamples(getZ, { rateHz = 50, jitterMs = 0, durationS = 30 } = {}) {
  const monotonicMs = Array.from(
    { length: (durationS + 2) * rateHz },
    (_, index) => (index * 1000) / rateHz + jitterMs * Math.sin(index),
  );
  return { monotonicMs, z: monotonicMs.map(getZ) };
}

function countActivity(samples, counter = createActivityCounter(0)) {
  return counter.addSamples(samples).map(({ count }) => count);
}

test('the counts equal those of the reference implementation', () => {
  const counter = createActivityCounter(0);

  const counts = [...counter.addSamples(referenceSamples), ...counter.closeSpans(360_000)];

  expect(counts.map(({ count }) => count)).toEqual(reference.counts);
});

test('the batch size does not change the counts', () => {
  const counter = createActivityCounter(0);

  const counts = reference.z.flatMap((z, index) =>
    countActivity({ monotonicMs: [index * 20], z: [z] }, counter),
  );

  expect(counts).toEqual(countActivity(referenceSamples));
});

test('a count carries the end time of its span, measured from the origin', () => {
  const counts = createActivityCounter(2500).addSamples(createSamples(getStillZ));

  expect(counts).toEqual([{ monotonicMs: 17_500, count: 0 }]);
});

test.each([{ rateHz: 32 }, { rateHz: 64 }, { rateHz: 100 }, { jitterMs: 8 }])(
  'sampling with %j gives a total within 15% of even 50 Hz sampling',
  (options) => {
    const expected = sum(countActivity(createSamples(getMovingZ)));

    const total = sum(countActivity(createSamples(getMovingZ, options)));

    expect(Math.abs(total / expected - 1)).toBeLessThan(0.15);
  },
);

test('a sample rate too low to show movement gives no count', () => {
  expect(countActivity(createSamples(getMovingZ, { rateHz: 5 }))).toEqual([]);
});

test.each([
  ['no count for stillness', getStillZ, 0],
  ['a count for movement', getMovingZ, 1],
])('a span that lacks its last 4 s gives %s', (_description, getZ, expectedLength) => {
  const counter = createActivityCounter(0);
  counter.addSamples(createSamples(getZ), 11_000);

  expect(counter.closeSpans(15_000)).toHaveLength(expectedLength);
});

test.each([NaN, null, Infinity, 1e9])('a sample of %p is ignored', (value) => {
  const samples = createSamples((timeMs) => (timeMs % 1000 === 500 ? value : getStillZ()));

  expect(countActivity(samples)).toEqual([0, 0]);
});

test.each([NaN, -5000, 1e12])('a timestamp of %p is ignored', (timestampMs) => {
  const samples = createSamples(getStillZ);
  samples.monotonicMs[100] = timestampMs;
  samples.z[100] = 4;

  const counts = createActivityCounter(0).addSamples(samples, 32_000);

  expect(counts.map(({ count }) => count)).toEqual([0, 0]);
});

test('a posture change during a dropout is not counted, and the empty span is skipped', () => {
  const getZ = (timeMs) => [-0.8, NaN, 0.6, 0.6][Math.floor(timeMs / 15_000)];

  const counts = createActivityCounter(0).addSamples(createSamples(getZ, { durationS: 45 }));

  expect(counts).toEqual([
    { monotonicMs: 15_000, count: 0 },
    { monotonicMs: 45_000, count: 0 },
  ]);
});

test('vibration is ignored inside a mask and counted outside it', () => {
  const getZ = (timeMs) =>
    Math.floor(timeMs / 1000) % 15 === 2 ? getMovingZ(timeMs) : getStillZ();
  const counter = createActivityCounter(0);
  counter.addMask(2000, 3000);

  const [maskedCount, unmaskedCount] = countActivity(createSamples(getZ), counter);

  expect(maskedCount).toBe(0);
  expect(unmaskedCount).toBeGreaterThan(20);
});

test('a cancelled mask hides nothing', () => {
  const samples = createSamples(getMovingZ);
  const counter = createActivityCounter(0);
  counter.addMask(2000, 9000);

  counter.cancelMasks(1000);

  expect(countActivity(samples, counter)).toEqual(countActivity(samples));
});
