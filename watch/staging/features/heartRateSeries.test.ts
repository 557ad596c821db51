import { createSeriesBuilder } from './heartRateSeries';

test('missing readings are interpolated across an epoch boundary', () => {
  const extendSeries = createSeriesBuilder();
  extendSeries([60, 60, 60, 60, null, null]);
  const { values, firstNewIndex } = extendSeries([null, 68, null, 70, null, null]);
  expect(values.slice(firstNewIndex)).toEqual([62, 64, 66, 68, 69, 70]);
});

test('the series holds ten minutes however long the night is', () => {
  const extendSeries = createSeriesBuilder();
  const lengths = Array.from({ length: 100 }, () => extendSeries(Array(6).fill(60)).values.length);
  expect(new Set(lengths)).toEqual(new Set([120]));
});
