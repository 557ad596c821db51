import fc from 'fast-check';

import { MovingAverage, SlidingWindow } from './runningStatistics';

test('a sliding window has the median of its most recent values', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 50, max: 60 }), { minLength: 5, maxLength: 40 }),
    (values) => {
      const slidingWindow = new SlidingWindow(2.5, 100, 2);
      values.forEach((value) => slidingWindow.push(value));
      expect(slidingWindow.getQuantile(0.5)).toBe(values.slice(-5).sort()[2]);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a rank is the fraction of the window below the value', () => {
  const slidingWindow = new SlidingWindow(10, 50, 1);
  [70, 60, 80].forEach((value) => slidingWindow.push(value));
  expect(slidingWindow.getRank(70)).toBe(0.5);
});

test('a moving average weights each value by its weight and its age', () => {
  const average = new MovingAverage(1);
  average.update(10, 6);
  expect(average.update(50, 1)).toBe(20);
});
