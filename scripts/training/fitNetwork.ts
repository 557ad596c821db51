import * as tf from '@tensorflow/tfjs-core';

import type { Random } from '@/dev/recordings/random';
import type { FeatureScaling, NetworkWeights } from '@/watch/staging/network';

import { sampleBatch } from './sampleBatch';
import {
  computeLogits,
  createTensorNetwork,
  exportWeights,
  type TensorNetwork,
} from './tensorNetwork';
import type { Sequence } from './trainingNights';

/** Each rate is used for an equal share of the steps. */
const LEARNING_RATES = [0.02, 0.008, 0.002];
/** The input layer is where the network could memorize individual people. */
const INPUT_L2_PENALTY = 5e-3;
const INNER_L2_PENALTY = 5e-4;

function computePenalty({ hidden, gate, candidate, output }: TensorNetwork): tf.Tensor {
  const sumSquares = ({ kernel }: typeof hidden) => tf.sum(tf.square(kernel));
  return tf.add(
    tf.mul(INPUT_L2_PENALTY, sumSquares(hidden)),
    tf.mul(INNER_L2_PENALTY, tf.addN([gate, candidate, output].map(sumSquares))),
  );
}

export async function fitNetwork(
  sequences: readonly Sequence[],
  scaling: FeatureScaling,
  stepCount: number,
  random: Random,
): Promise<NetworkWeights> {
  const network = await createTensorNetwork(scaling.means.length, random);

  function computeBatchLoss(): tf.Scalar {
    const { inputs, targets } = sampleBatch(sequences, scaling, random);
    const logLikelihood = tf.sum(tf.mul(targets, tf.logSoftmax(computeLogits(network, inputs))));
    return tf.sub(computePenalty(network), tf.div(logLikelihood, targets.shape[0]));
  }

  for (const learningRate of LEARNING_RATES) {
    const optimizer = tf.train.adam(learningRate);
    for (let step = 0; step < stepCount / LEARNING_RATES.length; step++) {
      optimizer.minimize(computeBatchLoss);
    }
    optimizer.dispose();
  }
  const weights = exportWeights(network);
  tf.disposeVariables();
  return weights;
}
