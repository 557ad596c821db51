import '@tensorflow/tfjs-backend-wasm';

import * as tf from '@tensorflow/tfjs-core';
// This package also registers the gradients, which the Node build of tfjs-core omits.
import { initializers } from '@tensorflow/tfjs-layers';

import type { Random } from '@/dev/recordings/random';
import { STAGES } from '@/src/domain/nightRecords';
import type { DenseLayer, NetworkWeights } from '@/watch/staging/network';

const HIDDEN_UNIT_COUNT = 20;
const STATE_UNIT_COUNT = 16;
/** Initial gate biases fall evenly to this value, for time constants from one minute to three hours. */
const MIN_GATE_BIAS = -6;
const WEIGHT_DECIMAL_COUNT = 3;

interface TensorLayer {
  kernel: tf.Variable;
  bias: tf.Variable;
}

export type TensorNetwork = Record<keyof NetworkWeights, TensorLayer>;

export async function createTensorNetwork(
  featureCount: number,
  random: Random,
): Promise<TensorNetwork> {
  await tf.setBackend('wasm');
  const createLayer = (inputCount: number, biases: number[]): TensorLayer => {
    const initializer = initializers.glorotUniform({ seed: random.sampleUniform(1, 2 ** 31) });
    return {
      kernel: tf.tidy(() => tf.variable(initializer.apply([inputCount, biases.length]))),
      bias: tf.tidy(() => tf.variable(tf.tensor1d(biases))),
    };
  };
  const createZeros = (length: number) => Array<number>(length).fill(0);
  const gateBiases = createZeros(STATE_UNIT_COUNT).map(
    (_, index) => (MIN_GATE_BIAS * (index + 1)) / STATE_UNIT_COUNT,
  );
  return {
    hidden: createLayer(featureCount, createZeros(HIDDEN_UNIT_COUNT)),
    gate: createLayer(HIDDEN_UNIT_COUNT, gateBiases),
    candidate: createLayer(HIDDEN_UNIT_COUNT, createZeros(STATE_UNIT_COUNT)),
    output: createLayer(HIDDEN_UNIT_COUNT + STATE_UNIT_COUNT, createZeros(STAGES.length)),
  };
}

function applyLayer({ kernel, bias }: TensorLayer, inputs: tf.Tensor): tf.Tensor {
  return tf.add(tf.matMul(inputs, kernel), bias);
}

/**
 * Computes `states[t] = retentions[t] * states[t - 1] + updates[t]` over the rows `t`. Merging
 * pairs of rows recursively takes far fewer tensor operations than a loop over them.
 */
function scanRecurrence(retentions: tf.Tensor, updates: tf.Tensor): tf.Tensor {
  const [rowCount, width] = updates.shape as [number, number];
  if (rowCount === 1) return updates;

  const splitPairs = (rows: tf.Tensor) => tf.split(tf.reshape(rows, [-1, 2 * width]), 2, 1);
  const [evenRetentions, oddRetentions] = splitPairs(retentions);
  const [evenUpdates, oddUpdates] = splitPairs(updates);
  const oddStates = scanRecurrence(
    tf.mul(oddRetentions, evenRetentions),
    tf.add(tf.mul(oddRetentions, evenUpdates), oddUpdates),
  );
  const previousStates = tf.slice(tf.concat([tf.zeros([1, width]), oddStates]), 0, rowCount / 2);
  const evenStates = tf.add(tf.mul(evenRetentions, previousStates), evenUpdates);
  return tf.reshape(tf.concat([evenStates, oddStates], 1), updates.shape);
}

/**
 * The tensor form of `createNetwork`. Maps `inputs` of shape `[epoch, window, feature]` to logits
 * of shape `[epoch * window, stage]`. The epoch count must be a power of two.
 */
export function computeLogits(network: TensorNetwork, inputs: tf.Tensor3D): tf.Tensor {
  const [epochCount, , featureCount] = inputs.shape;
  const hidden = tf.relu(applyLayer(network.hidden, tf.reshape(inputs, [-1, featureCount])));
  const gates = tf.sigmoid(applyLayer(network.gate, hidden));
  const candidates = tf.tanh(applyLayer(network.candidate, hidden));
  const states = scanRecurrence(
    tf.reshape(tf.sub(1, gates), [epochCount, -1]),
    tf.reshape(tf.mul(gates, candidates), [epochCount, -1]),
  );
  return applyLayer(network.output, tf.concat([hidden, tf.reshape(states, gates.shape)], 1));
}

function exportLayer({ kernel, bias }: TensorLayer): DenseLayer {
  const roundValues = (tensor: tf.Tensor) =>
    Array.from(tensor.dataSync(), (value) => Number(value.toFixed(WEIGHT_DECIMAL_COUNT)));
  return {
    weights: tf.tidy(() => tf.unstack(tf.transpose(kernel)).map(roundValues)),
    biases: roundValues(bias),
  };
}

export function exportWeights(network: TensorNetwork): NetworkWeights {
  return {
    hidden: exportLayer(network.hidden),
    gate: exportLayer(network.gate),
    candidate: exportLayer(network.candidate),
    output: exportLayer(network.output),
  };
}
