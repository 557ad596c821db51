import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import '@tensorflow/tfjs-layers';
import { mean, standardDeviation } from 'simple-statistics';

import { parseRecording } from '@/dev/recordings/parseRecording';
import { STAGES } from '@/src/domain/nightRecords';
import { POPULATION_CALIBRATION } from '@/watch/staging/calibration';
import { createFeatureExtractor } from '@/watch/staging/features/featureExtractor';

async function trainWeights(directory: string): Promise<void> {
  await tf.setBackend('wasm');
  const examples = readdirSync(directory)
    .filter((name) => name.endsWith('.csv'))
    .flatMap((name) => {
      const { rows, stages } = parseRecording(readFileSync(path.join(directory, name), 'utf8'));
      const extractFeatures = createFeatureExtractor(POPULATION_CALIBRATION);
      return (stages ?? []).flatMap((stage, index) => {
        const epochRows = rows.slice(index * 6, index * 6 + 6);
        const features = extractFeatures({
          heartRateBpm: epochRows.map((row) => row.hrBpm),
          activityCounts: [epochRows[2].activityCount, epochRows[5].activityCount],
        });
        return features && stage ? [{ features, stage }] : [];
      });
    });
  const columns = examples[0].features.map((_, index) =>
    examples.map(({ features }) => features[index]),
  );
  const means = columns.map(mean);
  const scales = columns.map(standardDeviation);
  const inputs = tf.div(
    tf.sub(
      examples.map(({ features }) => features),
      means,
    ),
    scales,
  );
  const targets = tf.tensor(
    examples.map(({ stage }) => STAGES.map((name) => Number(name === stage))),
  );
  const createLayer = (inputCount: number, unitCount: number) => ({
    weights: tf.variable(tf.randomNormal([unitCount, inputCount], 0, 0.1, 'float32', 1)),
    biases: tf.variable(tf.zeros([unitCount])),
  });
  const layers = [createLayer(means.length, 24), createLayer(24, STAGES.length)];
  const applyLayer = (index: number, values: tf.Tensor) =>
    tf.add(tf.matMul(values, tf.transpose(layers[index].weights)), layers[index].biases);
  const optimizer = tf.train.adam(0.02);
  for (let step = 0; step < 50; step++) {
    optimizer.minimize(() =>
      tf.losses.softmaxCrossEntropy(targets, applyLayer(1, tf.relu(applyLayer(0, inputs)))),
    );
  }
  const [hidden, output] = layers.map((layer) => ({
    weights: layer.weights.arraySync(),
    biases: layer.biases.arraySync(),
  }));
  writeFileSync('watch/staging/weights.json', JSON.stringify({ means, scales, hidden, output }));
}

void trainWeights(process.argv[2]);
