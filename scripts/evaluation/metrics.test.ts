import { mean } from 'simple-statistics';

import {
  buildConfusionMatrix,
  computeKappa,
  computeRemF1,
  computeRemKappa,
  estimateWithInterval,
} from './metrics';

test('kappa is the agreement beyond chance', () => {
  // The agreement is 0.7, and 0.5 is expected by chance.
  expect(
    computeKappa([
      [20, 5],
      [10, 15],
    ]),
  ).toBeCloseTo(0.4);
});

test('REM kappa ignores confusion among the other stages', () => {
  expect(
    computeRemKappa(buildConfusionMatrix(['rem', 'light', 'wake'], ['rem', 'deep', 'light'])),
  ).toBe(1);
});

test('REM F1 is the harmonic mean of precision and recall', () => {
  const matrix = buildConfusionMatrix(['rem', 'light', 'light', 'deep'], Array(4).fill('rem'));
  expect(computeRemF1(matrix)).toBeCloseTo(0.4);
});

test('gaps and unscored epochs are not counted', () => {
  expect(buildConfusionMatrix(['rem', null, 'rem'], ['rem', 'rem', null])).toEqual(
    buildConfusionMatrix(['rem'], ['rem']),
  );
});

test('the interval of a mean spans about two standard errors on each side', () => {
  const values = Array.from({ length: 100 }, (_, index) => index % 2);
  const { value, low, high } = estimateWithInterval(values, mean);
  expect([low, value, high].map((bound) => bound.toFixed(1))).toEqual(['0.4', '0.5', '0.6']);
});

test('an undefined statistic has no estimate', () => {
  expect(estimateWithInterval([0, 0], (values) => mean(values) / 0)).toBeNull();
});
