import type { Calibration, Stage } from '@/src/domain/nightRecords';
import type { EpochSignals } from '@/watch/sensing/epochSignals';

/**
 * Called exactly once per epoch, in order, gaps included. After a crash the program rebuilds the
 * estimator's state by passing the saved epochs to a new instance.
 *
 * `isKnownWake` is true during Wake Back to Bed and "I'm awake". The program ignores the result
 * for those epochs and for gaps.
 */
type StageEstimator = (signals: EpochSignals, isKnownWake: boolean) => Stage;

/** Creates the estimator for one night. */
export type StageEstimatorFactory = (calibration: Calibration) => StageEstimator;
