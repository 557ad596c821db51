import type { StageEstimatorFactory } from './stageEstimator';
import { createEstimatorFactory } from './stageModel';
import weights from './weights.json';

/** Trained on Walch (2019), PhysioNet, doi:10.13026/hmhs-py35, licensed under ODC-By 1.0. */
export const createTrainedEstimator: StageEstimatorFactory = createEstimatorFactory(weights);
