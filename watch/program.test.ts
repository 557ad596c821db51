import fc from 'fast-check';

import { DEFAULT_DEVICE } from '@/dev/host/defaults';
import { PROPERTY_OPTIONS } from '@/dev/host/propertyOptions';
import { startNight } from '@/dev/host/testWatch';

import { createWatchProgram } from './program';
import { createTrainedEstimator } from './staging/trainedEstimator';

const valueArbitrary = fc.oneof(
  fc.integer({ min: -5, max: 300 }),
  fc.double(),
  fc.constantFrom(NaN, null),
);
const readingsArbitrary = fc.array(
  fc.record({ ageMs: fc.oneof(fc.nat(5000), fc.nat(60_000), fc.double()), value: valueArbitrary }),
);
const tickArbitrary = fc.record({
  intervalMs: fc.integer({ min: -10_000, max: 60_000 }),
  heartRate: readingsArbitrary,
  motion: readingsArbitrary,
  isRaw: fc.boolean(),
});

function sendArbitraryTick(watch, { intervalMs, heartRate, motion, isRaw }) {
  watch.advanceClocks(intervalMs);
  const getTimestamp = ({ ageMs }) => watch.device.monotonicMs - ageMs;
  const counts = motion.map((reading) => ({
    monotonicMs: getTimestamp(reading),
    count: reading.value,
  }));
  watch.sendTick({
    heartRate: heartRate.map((reading) => ({
      monotonicMs: getTimestamp(reading),
      bpm: reading.value,
    })),
    motion: isRaw
      ? {
          kind: 'acceleration',
          monotonicMs: motion.map(getTimestamp),
          z: motion.map(({ value }) => value),
        }
      : { kind: 'counts', counts },
  });
}

test('with the trained estimator, arbitrary readings still give a night that the phone accepts', () => {
  const property = fc.property(fc.array(tickArbitrary, { minLength: 30 }), (ticks) => {
    const watch = startNight({ createEstimator: createTrainedEstimator });
    watch.runUntilMinute(1);

    for (const tick of ticks) sendArbitraryTick(watch, tick);
    watch.pressButton('Hold to stop');

    expect(watch.getSentMessages('night')).toHaveLength(1);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('an event before launch is an error', () => {
  const handleEvent = createWatchProgram(createTrainedEstimator);

  expect(() => handleEvent({ type: 'message', body: '', device: DEFAULT_DEVICE })).toThrow(
    'before "launch"',
  );
});
