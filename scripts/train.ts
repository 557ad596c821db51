import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';

import { createRandom } from '@/dev/recordings/random';

import { getErrorMessage, readLabeledRecordings } from './recordings/readRecordings';
import { seedOption } from './training/seedOption';
import { trainModel } from './training/trainModel';

const WEIGHTS_PATH = path.join('watch', 'staging', 'weights.json');

program
  .name('npm run train --')
  .description('Fit the stage estimator to recordings with reference stages.')
  .argument('<directory>', 'a directory with one CSV recording per person')
  .addOption(seedOption)
  .option('--output <file>', 'where to write the weights', WEIGHTS_PATH)
  .action(async (directory: string, { seed, output }: { seed: number; output: string }) => {
    const recordings = readLabeledRecordings(directory);
    const model = await trainModel(recordings, {
      random: createRandom(seed),
      reportProgress: console.log,
    });
    const json = `${JSON.stringify(model)}\n`;
    writeFileSync(output, json);
    console.log(`Wrote ${json.length} bytes to ${output}`);
  })
  .parseAsync()
  .catch((error) => program.error(getErrorMessage(error)));
