import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { formatRecording } from '@/dev/recordings/formatRecording';

import { convertSubject } from './convertSubject';
import { processFile } from '../recordings/readRecordings';

const LABELS_SUFFIX = '_labeled_sleep.txt';

function readNumericTable(filePath: string, delimiter: string, columnCount: number): number[][] {
  return processFile(filePath, (text) =>
    Papa.parse<string[]>(text, { delimiter }).data.flatMap((cells, index) => {
      const values = cells.filter((cell) => cell.trim() !== '').map(Number);
      if (values.length === 0) return [];
      if (values.length !== columnCount || !values.every(Number.isFinite)) {
        throw new Error(
          `line ${index + 1}: expected ${columnCount} numbers, found "${cells.join(delimiter)}"`,
        );
      }
      return [values];
    }),
  );
}

export function listSubjectIds(inputDirectory: string): string[] {
  const labelsDirectory = path.join(inputDirectory, 'labels');
  const fileNames = readdirSync(labelsDirectory).filter((name) => name.endsWith(LABELS_SUFFIX));
  if (fileNames.length === 0) throw new Error(`${labelsDirectory}: no ID${LABELS_SUFFIX} files`);
  return fileNames.map((name) => path.basename(name, LABELS_SUFFIX)).sort();
}

/** Converts one person's three files to `<subjectId>.csv` in `outputDirectory`. */
export function importSubject(
  subjectId: string,
  inputDirectory: string,
  outputDirectory: string,
): void {
  const getPath = (subdirectory: string, suffix: string) =>
    path.join(inputDirectory, subdirectory, subjectId + suffix);
  const recording = convertSubject({
    heartRate: readNumericTable(getPath('heart_rate', '_heartrate.txt'), ',', 2),
    acceleration: readNumericTable(getPath('motion', '_acceleration.txt'), ' ', 4),
    labels: readNumericTable(getPath('labels', LABELS_SUFFIX), ' ', 2),
  });
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, `${subjectId}.csv`), formatRecording(recording));
}
