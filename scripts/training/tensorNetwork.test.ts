import * as tf from '@tensorflow/tfjs-core';

import { createRandom } from '@/dev/recordings/random';
import { STAGES } from '@/src/domain/nightRecords';
import { createNetwork } from '@/watch/staging/network';

import { computeLogits, createTensorNetwork, exportWeights } from './tensorNetwork';

test('the watch computes the same probabilities from exported weights as training does', async () => {
  const random = createRandom(1);
  const sampleFeatures = () => Array.from({ length: 5 }, () => random.sampleNormal(1));
  const inputs = Array.from({ length: 32 }, () => [sampleFeatures(), sampleFeatures()]);
  const network = await createTensorNetwork(5, random);
  const expectedProbabilities = tf.softmax(computeLogits(network, tf.tensor3d(inputs))).dataSync();

  const watchNetworks = inputs[0].map(() => createNetwork(exportWeights(network)));
  const probabilities = inputs
    .flatMap((windows) => windows.map((features, index) => watchNetworks[index](features)))
    .flatMap((output) => STAGES.map((stage) => output[stage]));

  expect(probabilities).toEqual(
    Array.from(expectedProbabilities, (value) => expect.closeTo(value, 2)),
  );
});
