import { program } from 'commander';

import { runNight } from '@/dev/host/runNight';
import { parseRecording } from '@/dev/recordings/parseRecording';
import type { NightResult } from '@/src/domain/nightRecords';
import { createTrainedEstimator } from '@/watch/staging/trainedEstimator';

import { getErrorMessage, processFile } from './recordings/readRecordings';
import { formatNightAsJson, formatNightSummary } from './replay/formatNight';

function replayRecording(text: string): NightResult {
  return runNight({ rows: parseRecording(text).rows, createEstimator: createTrainedEstimator });
}

function replayFiles(filePaths: string[], options: { json?: boolean }): void {
  for (const filePath of filePaths) {
    try {
      const result = processFile(filePath, replayRecording);
      console.log(options.json ? formatNightAsJson(result) : formatNightSummary(filePath, result));
    } catch (error) {
      console.error(getErrorMessage(error));
      process.exitCode = 1;
    }
  }
}

program
  .name('npm run replay --')
  .description('Run recordings through the watch program, each from the population calibration.')
  .argument('<file...>', 'recordings in the CSV format of docs/accuracy.md')
  .option('--json', 'print one line of JSON per file')
  .action(replayFiles)
  .parse();
