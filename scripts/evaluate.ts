import { program } from 'commander';

import { createRandom } from '@/dev/recordings/random';
import { createEstimatorFactory } from '@/watch/staging/stageModel';

import { reportAccuracy } from './evaluation/accuracyReport';
import { crossValidate, FOLD_COUNT } from './evaluation/crossValidate';
import { reportRobustness } from './evaluation/robustnessReport';
import { addLabTotals } from './evaluation/scoreNight';
import { getErrorMessage, readLabeledRecordings } from './recordings/readRecordings';
import { seedOption } from './training/seedOption';
import { trainModel } from './training/trainModel';

async function evaluateDirectory(directory: string, { seed }: { seed: number }): Promise<void> {
  const nights = readLabeledRecordings(directory).map(addLabTotals);
  const random = createRandom(seed);
  const heldOutNights = await crossValidate(nights, random, async (trainingNights, foldIndex) => {
    const reportProgress = (message: string) =>
      console.error(`Fold ${foldIndex + 1} of ${FOLD_COUNT}: ${message}`);
    return createEstimatorFactory(await trainModel(trainingNights, { random, reportProgress }));
  });

  console.log(`\n${nights.length} people, ${FOLD_COUNT} folds split by person, seed ${seed}.`);
  console.log('Parentheses hold 95% intervals from resampling people.\n');
  console.log(`${reportAccuracy(heldOutNights)}\n`);
  console.log(reportRobustness(heldOutNights));
}

program
  .name('npm run evaluate --')
  .description('Cross-validate the stage estimator through the watch program, beside baselines.')
  .argument('<directory>', 'a directory with one CSV recording per person')
  .addOption(seedOption)
  .action(evaluateDirectory)
  .parseAsync()
  .catch((error) => program.error(getErrorMessage(error)));
