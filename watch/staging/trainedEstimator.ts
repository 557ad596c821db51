import { STAGES } from '@/src/domain/nightRecords';

import { createFeatureExtractor } from './features/featureExtractor';
import type { StageEstimatorFactory } from './stageEstimator';
import weights from './weights.json';

function applyLayer(layer: { weights: number[][]; biases: number[] }, inputs: number[]): number[] {
  return layer.weights.map((row, unit) =>
    row.reduce((sum, weight, index) => sum + weight * inputs[index], layer.biases[unit]),
  );
}

export const createTrainedEstimator: StageEstimatorFactory = (calibration) => {
  const extractFeatures = createFeatureExtractor(calibration);
  return (signals) => {
    const features = extractFeatures(signals);
    if (!features) return 'wake';
    const inputs = features.map(
      (value, index) => (value - weights.means[index]) / weights.scales[index],
    );
    const hidden = applyLayer(weights.hidden, inputs).map((value) => Math.max(0, value));
    const logits = applyLayer(weights.output, hidden);
    return STAGES[logits.indexOf(Math.max(...logits))];
  };
};
