import { program } from 'commander';

import { importSubject, listSubjectIds } from './physionet/importDataset';
import { getErrorMessage } from './recordings/readRecordings';

program
  .name('npm run import:physionet --')
  .description('Convert the PhysioNet dataset doi:10.13026/hmhs-py35 to one recording per person.')
  .argument('<input-directory>', 'the download, which contains heart_rate/, motion/ and labels/')
  .argument('<output-directory>', 'where to write the recordings')
  .action((inputDirectory: string, outputDirectory: string) => {
    for (const subjectId of listSubjectIds(inputDirectory)) {
      console.log(`Importing ${subjectId}`);
      importSubject(subjectId, inputDirectory, outputDirectory);
    }
  })
  .parseAsync()
  .catch((error) => program.error(getErrorMessage(error)));
