import type { Stage } from '@/src/domain/nightRecords';

export interface DenseLayer {
  /** One row of input weights per unit. */
  weights: number[][];
  biases: number[];
}

/** scripts/training/tensorNetwork.ts defines the same computation on tensors. */
export interface NetworkWeights {
  hidden: DenseLayer;
  gate: DenseLayer;
  candidate: DenseLayer;
  /** Its units are in the order of `STAGES`. */
  output: DenseLayer;
}

export interface FeatureScaling {
  means: number[];
  standardDeviations: number[];
}

export type StageProbabilities = Record<Stage, number>;

export function standardizeFeatures(
  features: readonly number[],
  scaling: FeatureScaling,
): number[] {
  return features.map(
    (value, index) => (value - scaling.means[index]) / scaling.standardDeviations[index],
  );
}

function applyLayer({ weights, biases }: DenseLayer, inputs: readonly number[]): number[] {
  const inputCount = inputs.length;
  return weights.map((row, unitIndex) => {
    let sum = biases[unitIndex];
    for (let index = 0; index < inputCount; index++) sum += row[index] * inputs[index];
    return sum;
  });
}

function computeSoftmax(logits: readonly number[]): StageProbabilities {
  const maxLogit = Math.max(...logits);
  const [wake, light, deep, rem] = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = wake + light + deep + rem;
  return { wake: wake / total, light: light / total, deep: deep / total, rem: rem / total };
}

/**
 * Creates a recurrent network for one night. On each call, every unit of its state moves towards a
 * candidate value by a gated fraction, so that it can hold evidence for a minute or for hours.
 */
export function createNetwork(
  weights: NetworkWeights,
): (inputs: readonly number[]) => StageProbabilities {
  let state = weights.gate.biases.map(() => 0);

  return (inputs) => {
    const hidden = applyLayer(weights.hidden, inputs).map((value) => Math.max(0, value));
    const gates = applyLayer(weights.gate, hidden).map((value) => 1 / (1 + Math.exp(-value)));
    const candidates = applyLayer(weights.candidate, hidden).map(Math.tanh);
    state = state.map((value, index) => value + gates[index] * (candidates[index] - value));
    return computeSoftmax(applyLayer(weights.output, [...hidden, ...state]));
  };
}
