import { mean } from 'simple-statistics';

import type { Stage } from '@/src/domain/nightRecords';

import { createEpochObserver } from './features/epochObserver';
import {
  createNetwork,
  type FeatureScaling,
  type NetworkWeights,
  type StageProbabilities,
  standardizeFeatures,
} from './network';
import { createStageDecider, type DecisionParameters } from './stageDecision';
import type { StageEstimatorFactory } from './stageEstimator';

/** The content of weights.json. */
export interface StageModel {
  scaling: FeatureScaling;
  networks: NetworkWeights[];
  decision: DecisionParameters;
}

function createEnsemble(model: StageModel): (features: readonly number[]) => StageProbabilities {
  const networks = model.networks.map(createNetwork);

  return (features) => {
    const inputs = standardizeFeatures(features, model.scaling);
    const outputs = networks.map((runNetwork) => runNetwork(inputs));
    const computeMean = (stage: Stage) => mean(outputs.map((output) => output[stage]));
    return {
      wake: computeMean('wake'),
      light: computeMean('light'),
      deep: computeMean('deep'),
      rem: computeMean('rem'),
    };
  };
}

export function createEstimatorFactory(model: StageModel): StageEstimatorFactory {
  return (calibration) => {
    const observeEpoch = createEpochObserver(calibration);
    const runEnsemble = createEnsemble(model);
    const decideStage = createStageDecider(model.decision);

    return (signals, isKnownWake) => {
      const observation = observeEpoch(signals);
      const evidence = observation && {
        ...observation,
        probabilities: runEnsemble(observation.features),
      };
      return decideStage(evidence, isKnownWake);
    };
  };
}
