import { quantile, sampleWithReplacement, sum } from 'simple-statistics';

import { createRandom } from '@/dev/recordings/random';
import { type Stage, STAGES } from '@/src/domain/nightRecords';

const RESAMPLE_COUNT = 1000;
const REM_INDEX = STAGES.indexOf('rem');

/** Epoch counts, indexed by `[lab class][estimated class]`. */
export type ConfusionMatrix = number[][];

/** Counts the epochs that have a stage in both lists, in the order of `STAGES`. */
export function buildConfusionMatrix(
  labStages: readonly (Stage | null)[],
  estimatedStages: readonly (Stage | null)[],
): ConfusionMatrix {
  const matrix = STAGES.map(() => STAGES.map(() => 0));
  labStages.forEach((labStage, index) => {
    const estimatedStage = estimatedStages[index];
    if (labStage && estimatedStage)
      matrix[STAGES.indexOf(labStage)][STAGES.indexOf(estimatedStage)]++;
  });
  return matrix;
}

export function sumMatrices(matrices: readonly ConfusionMatrix[]): ConfusionMatrix {
  return matrices.reduce((total, matrix) =>
    total.map((row, rowIndex) => row.map((count, index) => count + matrix[rowIndex][index])),
  );
}

function sumColumn(matrix: ConfusionMatrix, columnIndex: number): number {
  return sum(matrix.map((row) => row[columnIndex]));
}

/** Cohen's kappa. */
export function computeKappa(matrix: ConfusionMatrix): number {
  const total = sum(matrix.flat());
  const agreement = sum(matrix.map((row, index) => row[index])) / total;
  const chanceAgreement =
    sum(matrix.map((row, index) => sum(row) * sumColumn(matrix, index))) / total ** 2;
  return (agreement - chanceAgreement) / (1 - chanceAgreement);
}

function collapseToRemAndRest(matrix: ConfusionMatrix): ConfusionMatrix {
  const truePositives = matrix[REM_INDEX][REM_INDEX];
  const falseNegatives = sum(matrix[REM_INDEX]) - truePositives;
  const falsePositives = sumColumn(matrix, REM_INDEX) - truePositives;
  const trueNegatives = sum(matrix.flat()) - truePositives - falseNegatives - falsePositives;
  return [
    [truePositives, falseNegatives],
    [falsePositives, trueNegatives],
  ];
}

export function computeRemKappa(matrix: ConfusionMatrix): number {
  return computeKappa(collapseToRemAndRest(matrix));
}

export function computeRemF1(matrix: ConfusionMatrix): number {
  const [[truePositives, falseNegatives], [falsePositives]] = collapseToRemAndRest(matrix);
  return (2 * truePositives) / (2 * truePositives + falseNegatives + falsePositives);
}

export interface Estimate {
  value: number;
  low: number;
  high: number;
}

/** Returns a statistic with its 95% bootstrap interval over `people`, or null if it is undefined. */
export function estimateWithInterval<Person>(
  people: Person[],
  computeStatistic: (sample: Person[]) => number,
): Estimate | null {
  const value = people.length === 0 ? NaN : computeStatistic(people);
  if (Number.isNaN(value)) return null;

  const random = createRandom(0);
  const resampledValues = Array.from({ length: RESAMPLE_COUNT }, () =>
    computeStatistic(
      sampleWithReplacement(people, people.length, () => random.sampleUniform(0, 1)),
    ),
  ).filter(Number.isFinite);
  return { value, low: quantile(resampledValues, 0.025), high: quantile(resampledValues, 0.975) };
}
