import * as tf from '@tensorflow/tfjs-core';

import type { Random } from '@/dev/recordings/random';
import { STAGES } from '@/src/domain/nightRecords';
import { type FeatureScaling, standardizeFeatures } from '@/watch/staging/network';

import type { Sequence } from './trainingNights';

const WINDOW_COUNT = 16;
/** Longer than a sleep cycle, and a power of two for `computeLogits`. */
const WINDOW_EPOCH_COUNT = 256;
/** A constant offset on each standardized feature of a window imitates differences between people. */
const FEATURE_OFFSET_SD = 0.4;

interface Batch {
  /** Shape `[epoch, window, feature]`. */
  inputs: tf.Tensor3D;
  /** One-hot stages, shape `[epoch * window, stage]`. Unscored epochs and padding are all zero. */
  targets: tf.Tensor2D;
}

function sampleWindow(sequences: readonly Sequence[], random: Random): Sequence {
  const sequence = sequences[Math.floor(random.sampleUniform(0, sequences.length))];
  // Clamping a centered window keeps the first and last minutes of a night from being rare.
  const centeredIndex = Math.floor(
    random.sampleUniform(0, sequence.length) - WINDOW_EPOCH_COUNT / 2,
  );
  const startIndex = Math.max(0, Math.min(centeredIndex, sequence.length - WINDOW_EPOCH_COUNT));
  return sequence.slice(startIndex, startIndex + WINDOW_EPOCH_COUNT);
}

export function sampleBatch(
  sequences: readonly Sequence[],
  scaling: FeatureScaling,
  random: Random,
): Batch {
  const featureCount = scaling.means.length;
  const rowCount = WINDOW_EPOCH_COUNT * WINDOW_COUNT;
  const inputs = new Float32Array(rowCount * featureCount);
  const targets = new Float32Array(rowCount * STAGES.length);

  for (let windowIndex = 0; windowIndex < WINDOW_COUNT; windowIndex++) {
    const means = scaling.means.map(
      (mean, index) =>
        mean + random.sampleNormal(FEATURE_OFFSET_SD * scaling.standardDeviations[index]),
    );
    const offsetScaling = { ...scaling, means };
    sampleWindow(sequences, random).forEach(({ features, stage }, epochIndex) => {
      const rowIndex = epochIndex * WINDOW_COUNT + windowIndex;
      inputs.set(standardizeFeatures(features, offsetScaling), rowIndex * featureCount);
      if (stage) targets[rowIndex * STAGES.length + STAGES.indexOf(stage)] = 1;
    });
  }
  return {
    inputs: tf.tensor3d(inputs, [WINDOW_EPOCH_COUNT, WINDOW_COUNT, featureCount]),
    targets: tf.tensor2d(targets, [rowCount, STAGES.length]),
  };
}
