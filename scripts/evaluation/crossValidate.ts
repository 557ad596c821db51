import type { Random } from '@/dev/recordings/random';
import type { StageEstimatorFactory } from '@/watch/staging/stageEstimator';

import type { LabNight } from './scoreNight';
import { splitFolds } from '../training/splitFolds';

export const FOLD_COUNT = 5;

export interface HeldOutNight {
  night: LabNight;
  trainingNights: LabNight[];
  /** Trained on `trainingNights` alone. */
  createEstimator: StageEstimatorFactory;
}

export async function crossValidate(
  nights: readonly LabNight[],
  random: Random,
  trainEstimator: (trainingNights: LabNight[], foldIndex: number) => Promise<StageEstimatorFactory>,
): Promise<HeldOutNight[]> {
  const heldOutNights: HeldOutNight[] = [];
  for (const [foldIndex, fold] of splitFolds(nights, FOLD_COUNT, random).entries()) {
    const createEstimator = await trainEstimator(fold.training, foldIndex);
    for (const night of fold.heldOut) {
      heldOutNights.push({ night, trainingNights: fold.training, createEstimator });
    }
  }
  return heldOutNights;
}
