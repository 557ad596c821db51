import { mean } from 'simple-statistics';

import { runNight } from '@/dev/host/runNight';
import type { NightResult, Stage } from '@/src/domain/nightRecords';

import {
  createConditionsEstimator,
  createTimerEstimator,
  measureOwnCalibration,
  predictAverageTotals,
  predictScaledAverageTotals,
} from './baselines';
import type { HeldOutNight } from './crossValidate';
import { formatEstimate, formatTable } from './formatTable';
import {
  computeKappa,
  computeRemF1,
  computeRemKappa,
  type ConfusionMatrix,
  estimateWithInterval,
  sumMatrices,
} from './metrics';
import { computeAbsoluteErrors, type NightScore, type NightTotals, scoreNight } from './scoreNight';

const METHODS: Record<string, (heldOut: HeldOutNight) => NightResult> = {
  Dreamwick: ({ night, createEstimator }) => runNight({ rows: night.rows, createEstimator }),
  'Blind timer': ({ night }) =>
    runNight({ rows: night.rows, createEstimator: createTimerEstimator }),
  'Conditions alone': ({ night }) =>
    runNight({
      rows: night.rows,
      createEstimator: createConditionsEstimator,
      calibration: measureOwnCalibration(night),
    }),
};

const TOTALS_BASELINES: Record<string, (heldOut: HeldOutNight) => NightTotals> = {
  'Always the average': predictAverageTotals,
  'The average, scaled by night length': predictScaledAverageTotals,
};

function poolMatrices(scores: NightScore[]): ConfusionMatrix {
  return sumMatrices(scores.map(({ matrix }) => matrix));
}

function countCues(scores: NightScore[], stage: Stage): number {
  return scores.flatMap(({ cueStages }) => cueStages).filter((cueStage) => cueStage === stage)
    .length;
}

function computeCuePercentage(scores: NightScore[], stage: Stage): number {
  return (100 * countCues(scores, stage)) / scores.flatMap(({ cueStages }) => cueStages).length;
}

type Metric = [label: string, decimalCount: number, compute: (scores: NightScore[]) => number];

const METRICS: Metric[] = [
  ['REM kappa', 2, (scores) => computeRemKappa(poolMatrices(scores))],
  ['REM F1', 2, (scores) => computeRemF1(poolMatrices(scores))],
  ['Four-stage kappa', 2, (scores) => computeKappa(poolMatrices(scores))],
  ['Cues in REM, %', 0, (scores) => computeCuePercentage(scores, 'rem')],
  ['Cues while awake, %', 0, (scores) => computeCuePercentage(scores, 'wake')],
  ['REM cues a night', 2, (scores) => countCues(scores, 'rem') / scores.length],
  [
    'Nights with a REM cue',
    0,
    (scores) => scores.filter(({ cueStages }) => cueStages.includes('rem')).length,
  ],
];

function formatErrorRow(label: string, errors: NightTotals[]): string[] {
  const formatMeanError = (total: keyof NightTotals) =>
    formatEstimate(
      estimateWithInterval(
        errors.map((error) => error[total]),
        mean,
      ),
      1,
    );
  return [label, formatMeanError('remMinutes'), formatMeanError('latencyMin')];
}

/** Runs each method through the watch program and returns the tables of their scores. */
export function reportAccuracy(heldOutNights: readonly HeldOutNight[]): string {
  const methods = Object.entries(METHODS).map(([label, runMethod]) => ({
    label,
    scores: heldOutNights.map((heldOut) => scoreNight(heldOut.night, runMethod(heldOut))),
  }));
  const metricRows = METRICS.map(([label, decimalCount, computeMetric]) => [
    label,
    ...methods.map(({ scores }) =>
      formatEstimate(estimateWithInterval(scores, computeMetric), decimalCount),
    ),
  ]);
  const errorRows = [
    ...methods.map(({ label, scores }) =>
      formatErrorRow(
        label,
        scores.map((score) => score.absoluteErrors),
      ),
    ),
    ...Object.entries(TOTALS_BASELINES).map(([label, predictTotals]) =>
      formatErrorRow(
        label,
        heldOutNights.map((heldOut) =>
          computeAbsoluteErrors(heldOut.night, predictTotals(heldOut)),
        ),
      ),
    ),
  ];
  return [
    formatTable(['Stages and cues', ...Object.keys(METHODS)], metricRows),
    formatTable(['Mean error, minutes', 'Dreaming time', 'Sleep latency'], errorRows),
  ].join('\n\n');
}
