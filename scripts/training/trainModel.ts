import { mean, standardDeviation } from 'simple-statistics';

import type { Random } from '@/dev/recordings/random';
import type { LabeledRecording } from '@/dev/recordings/recording';
import { splitIntoEpochs } from '@/dev/recordings/splitIntoEpochs';
import { POPULATION_CALIBRATION } from '@/watch/staging/calibration';
import { createEpochObserver } from '@/watch/staging/features/epochObserver';
import {
  createNetwork,
  type FeatureScaling,
  type NetworkWeights,
  standardizeFeatures,
} from '@/watch/staging/network';
import type { StageModel } from '@/watch/staging/stageModel';

import { fitDecision, type PredictedNight } from './fitDecision';
import { fitNetwork } from './fitNetwork';
import { splitFolds } from './splitFolds';
import { prepareTrainingNight, type Sequence } from './trainingNights';

const NETWORK_COUNT = 4;
const DEFAULT_AUGMENTATION_COUNT = 8;
const DEFAULT_STEP_COUNT = 240;

interface TrainingOptions {
  random: Random;
  reportProgress: (message: string) => void;
  /** Augmented copies per recording. */
  augmentationCount?: number;
  /** Gradient steps per network. */
  stepCount?: number;
}

function fitScaling(epochs: Sequence): FeatureScaling {
  const columns = epochs[0].features.map((_, index) =>
    epochs.map(({ features }) => features[index]),
  );
  return {
    means: columns.map(mean),
    // A constant feature would otherwise divide by zero.
    standardDeviations: columns.map((column) => standardDeviation(column) || 1),
  };
}

function predictNight(
  { rows, stages }: LabeledRecording,
  weights: NetworkWeights,
  scaling: FeatureScaling,
): PredictedNight {
  const observeEpoch = createEpochObserver(POPULATION_CALIBRATION);
  const runNetwork = createNetwork(weights);
  return splitIntoEpochs(rows).map((signals, index) => {
    const observation = observeEpoch(signals);
    const evidence = observation && {
      ...observation,
      probabilities: runNetwork(standardizeFeatures(observation.features, scaling)),
    };
    return { signals, evidence, labStage: stages[index] };
  });
}

/**
 * Fits an ensemble in which each network leaves out a different group of people. The decision
 * thresholds are fitted to each network's predictions for the people that it left out.
 */
export async function trainModel(
  recordings: readonly LabeledRecording[],
  options: TrainingOptions,
): Promise<StageModel> {
  const {
    random,
    reportProgress,
    augmentationCount = DEFAULT_AUGMENTATION_COUNT,
    stepCount = DEFAULT_STEP_COUNT,
  } = options;

  reportProgress(`Extracting features from ${recordings.length} recordings`);
  const nights = recordings.map((recording) =>
    prepareTrainingNight(recording, augmentationCount, random),
  );
  const scaling = fitScaling(nights.flatMap(({ sequence }) => sequence));

  const networks: NetworkWeights[] = [];
  const predictedNights: PredictedNight[] = [];
  for (const { training, heldOut } of splitFolds(nights, NETWORK_COUNT, random)) {
    reportProgress(`Fitting network ${networks.length + 1} of ${NETWORK_COUNT}`);
    const sequences = training.flatMap((night) => [night.sequence, ...night.augmentedSequences]);
    const weights = await fitNetwork(sequences, scaling, stepCount, random);
    networks.push(weights);
    predictedNights.push(
      ...heldOut.map(({ recording }) => predictNight(recording, weights, scaling)),
    );
  }

  const decision = fitDecision(predictedNights);
  reportProgress(
    `Selected REM thresholds ${decision.remThreshold} and ${decision.sustainedRemThreshold}`,
  );
  return { scaling, networks, decision };
}
