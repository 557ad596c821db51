import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseRecording } from '@/dev/recordings/parseRecording';
import type { LabeledRecording, Recording } from '@/dev/recordings/recording';
import { splitIntoEpochs } from '@/dev/recordings/splitIntoEpochs';
import { isGap } from '@/watch/sensing/epochSignals';

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns `processText` of the file's content. Any error is prefixed with `filePath`. */
export function processFile<Result>(
  filePath: string,
  processText: (text: string) => Result,
): Result {
  try {
    return processText(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

function requireTrainingData({ rows, stages }: Recording): LabeledRecording {
  if (!stages) throw new Error('expected reference stages in a stage column');
  if (splitIntoEpochs(rows).every(isGap))
    throw new Error('no epoch has both hr_bpm and activity_count');
  return { rows, stages };
}

/** Reads every CSV file of `directory`, sorted by name. Each file is one person's night. */
export function readLabeledRecordings(directory: string): LabeledRecording[] {
  const fileNames = readdirSync(directory).filter((name) => /\.csv$/i.test(name));
  if (fileNames.length === 0) throw new Error(`${directory}: no .csv files`);
  return fileNames
    .sort()
    .map((name) =>
      processFile(path.join(directory, name), (text) => requireTrainingData(parseRecording(text))),
    );
}
