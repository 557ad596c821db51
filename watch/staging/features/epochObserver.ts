import type { Calibration } from '@/src/domain/nightRecords';
import { AWAKE_MOTION_THRESHOLD } from '@/watch/night/cueGate';
import type { EpochSignals } from '@/watch/sensing/epochSignals';

import {
  createEpochMeasurer,
  isDeepSleepLikely,
  isDreamingLikely,
  isStill,
} from '../stageConditions';
import { createSeriesBuilder } from './heartRateSeries';
import { createLevelFeatures } from './levelFeatures';
import { createMotionFeatures } from './motionFeatures';
import { createRunCounter, EPOCHS_PER_MINUTE, MovingAverage } from './runningStatistics';
import { createVariabilityFeatures } from './variabilityFeatures';

const SETTLED_EPOCH_COUNT = 5 * EPOCHS_PER_MINUTE;
/** The heart rate surges for about a minute after a movement, in any stage. */
const SURGE_EPOCH_COUNT = EPOCHS_PER_MINUTE;
const SURGE_WEIGHT = 0.05;
const CONDITION_TIME_CONSTANT_MIN = 3;

/** Later times are rare in the training recordings. */
const MAX_ELAPSED_MIN = 420;
const FIRST_CYCLE_MIN = 90;
const ONSET_TIME_CONSTANT_MIN = 15;

/** What the signals so far say about one epoch. */
export interface EpochObservation {
  /** The network's inputs. Any change to them requires `npm run train`. */
  features: number[];
  /** Whether the last five minutes had no waking movement. */
  isSettled: boolean;
  /** For how many consecutive epochs `isDreamingLikely` has held. */
  dreamingRunLength: number;
  /** For how many consecutive epochs `isDeepSleepLikely` has held. */
  deepSleepRunLength: number;
}

function computeTimeFeatures(elapsedMin: number): number[] {
  return [
    Math.min(elapsedMin, MAX_ELAPSED_MIN),
    Math.min(elapsedMin, FIRST_CYCLE_MIN),
    Math.exp(-elapsedMin / ONSET_TIME_CONSTANT_MIN),
  ];
}

/** Returns a function to call once per epoch, in order. It returns null for a gap. */
export function createEpochObserver(
  calibration: Calibration,
): (signals: EpochSignals) => EpochObservation | null {
  const measureEpoch = createEpochMeasurer();
  const extendSeries = createSeriesBuilder();
  const computeLevelFeatures = createLevelFeatures(calibration);
  const computeVariabilityFeatures = createVariabilityFeatures();
  const computeMotionFeatures = createMotionFeatures();
  const countStillRun = createRunCounter();
  const countSettledRun = createRunCounter();
  const countDreamingRun = createRunCounter();
  const countDeepSleepRun = createRunCounter();
  const dreamingShare = new MovingAverage(CONDITION_TIME_CONSTANT_MIN);
  const deepSleepShare = new MovingAverage(CONDITION_TIME_CONSTANT_MIN);
  let epochsSinceSettling = 0;

  return (signals) => {
    const measures = measureEpoch(signals);
    const dreamingRunLength = countDreamingRun(
      measures !== null && isDreamingLikely(measures, calibration),
    );
    const deepSleepRunLength = countDeepSleepRun(
      measures !== null && isDeepSleepLikely(measures, calibration),
    );
    if (!measures) return null;

    const isSurging = countStillRun(isStill(measures, calibration)) < SURGE_EPOCH_COUNT;
    const isSettled =
      countSettledRun(measures.motion <= AWAKE_MOTION_THRESHOLD) >= SETTLED_EPOCH_COUNT;
    // Sleep cycles count from settling, so an hour of reading in bed does not bring REM forward.
    if (isSettled || epochsSinceSettling > 0) epochsSinceSettling++;

    const series = extendSeries(signals.heartRateBpm);
    const features = [
      ...computeLevelFeatures(measures.hrBpm, series),
      ...computeVariabilityFeatures(series, isSurging ? SURGE_WEIGHT : 1),
      ...computeMotionFeatures(signals),
      dreamingShare.update(Number(dreamingRunLength > 0)),
      deepSleepShare.update(Number(deepSleepRunLength > 0)),
      ...computeTimeFeatures(epochsSinceSettling / EPOCHS_PER_MINUTE),
    ];
    return { features, isSettled, dreamingRunLength, deepSleepRunLength };
  };
}
