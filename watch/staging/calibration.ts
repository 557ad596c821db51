import { mean, median, standardDeviation } from 'simple-statistics';

import type { Calibration, Stage } from '@/src/domain/nightRecords';
import { type CalendarDate, EPOCH_MS, HOUR_MS } from '@/src/domain/time';
import type { EpochSignals } from '@/watch/sensing/epochSignals';

import { createEpochMeasurer, type EpochMeasures } from './stageConditions';

const PREVIOUS_VALUE_WEIGHT = 0.8;
const NEW_VALUE_WEIGHT = 0.2;
const MIN_SLEEP_EPOCH_COUNT = (2 * HOUR_MS) / EPOCH_MS;

/** Just above the `motion` of two smallest nonzero activity counts, which filter noise can cause. */
const STILLNESS_BASELINE_MIN = 0.25;
const STILLNESS_BASELINE_SD_COUNT = 2;

/** Rounded means over the training recordings (docs/accuracy.md). */
export const POPULATION_CALIBRATION: Calibration = {
  date: null,
  restingHr: 65,
  hrVarBaseline: 2.2,
  hrVarSd: 2,
  stillnessBaseline: STILLNESS_BASELINE_MIN,
};

interface StagedEpoch {
  signals: EpochSignals;
  stage: Stage | null;
}

function measureSleepEpochs(epochs: readonly StagedEpoch[]): EpochMeasures[] {
  const measureEpoch = createEpochMeasurer();
  return epochs.flatMap(({ signals, stage }) => {
    const measures = measureEpoch(signals);
    return measures && stage !== null && stage !== 'wake' ? [measures] : [];
  });
}

/** Returns one night's own baselines, or null if it has under two hours of sleep. */
export function measureBaselines(epochs: readonly StagedEpoch[]): Omit<Calibration, 'date'> | null {
  const sleepEpochs = measureSleepEpochs(epochs);
  if (sleepEpochs.length < MIN_SLEEP_EPOCH_COUNT) return null;

  const motions = sleepEpochs.map(({ motion }) => motion);
  const stillnessBaseline = Math.max(
    STILLNESS_BASELINE_MIN,
    mean(motions) + STILLNESS_BASELINE_SD_COUNT * standardDeviation(motions),
  );
  // The median keeps the list non-empty when every epoch has the same motion.
  const stillMotionLimit = Math.max(stillnessBaseline, median(motions));
  const variabilities = sleepEpochs
    .filter(({ motion }) => motion <= stillMotionLimit)
    .map(({ hrVariability }) => hrVariability);

  return {
    restingHr: median(sleepEpochs.map(({ hrBpm }) => hrBpm)),
    hrVarBaseline: mean(variabilities),
    hrVarSd: standardDeviation(variabilities),
    stillnessBaseline,
  };
}

/** Blends a night's baselines into `previous`. A night with under two hours of sleep is skipped. */
export function updateCalibration(
  previous: Calibration,
  epochs: readonly StagedEpoch[],
  date: CalendarDate,
): Calibration {
  const measured = measureBaselines(epochs);
  if (!measured) return previous;

  const blendField = (field: keyof typeof measured) =>
    PREVIOUS_VALUE_WEIGHT * previous[field] + NEW_VALUE_WEIGHT * measured[field];
  return {
    date,
    restingHr: blendField('restingHr'),
    hrVarBaseline: blendField('hrVarBaseline'),
    hrVarSd: blendField('hrVarSd'),
    stillnessBaseline: blendField('stillnessBaseline'),
  };
}
