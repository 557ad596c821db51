import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseRecording } from '@/dev/recordings/parseRecording';

import { importSubject, listSubjectIds } from './importDataset';

const directory = mkdtempSync(path.join(tmpdir(), 'dreamwick-physionet-'));

/** Readings from 10 s before the labels to their end; the reading in row `i` is `60 + i` bpm. */
const HEART_RATE_LINES = Array.from(
  { length: 50 },
  (_, index) => `${5 * index - 8.5},${58 + index}`,
);
const LABEL_LINES = [0, 1, 2, -1, 3, 4, 5, 0].map((code, index) => `${30 * index} ${code}`);
/** Unevenly spaced samples, with a 6 Hz movement of 0.1 g from 30 s to 45 s. */
const ACCELERATION_LINES = Array.from({ length: 15_000 }, (_, index) => {
  const seconds = index / 60 - 10 + (index % 2) * 0.004;
  const movement = seconds >= 30 && seconds < 45 ? 0.1 * Math.sin(2 * Math.PI * 6 * seconds) : 0;
  return `${seconds} 0.1 0.2 ${movement - 1}`;
});

function writeLines(relativePath, lines) {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `${lines.join('\n')}\n`);
}

function importLines({ heartRate = HEART_RATE_LINES, labels = LABEL_LINES } = {}) {
  writeLines('heart_rate/42_heartrate.txt', heartRate);
  writeLines('motion/42_acceleration.txt', ACCELERATION_LINES);
  writeLines('labels/42_labeled_sleep.txt', labels);
  const outputDirectory = path.join(directory, 'output');
  listSubjectIds(directory).forEach((subjectId) =>
    importSubject(subjectId, directory, outputDirectory),
  );
  return parseRecording(readFileSync(path.join(outputDirectory, '42.csv'), 'utf8'));
}

afterAll(() => rmSync(directory, { recursive: true }));

test('stage codes map to four stages, and -1 to unscored', () => {
  expect(importLines().stages).toEqual([
    'wake',
    'light',
    'light',
    null,
    'deep',
    'deep',
    'rem',
    'wake',
  ]);
});

test('each heart-rate reading goes to the row that contains its time', () => {
  expect(importLines().rows.map(({ hrBpm }) => hrBpm)).toEqual(
    Array.from({ length: 48 }, (_, index) => 60 + index),
  );
});

test('a movement is counted on the last row of its span', () => {
  const { rows } = importLines();
  // 0.1 g is level 3 in each of 15 seconds: (45 - 18) * 3.07.
  expect(rows.slice(6, 9).map(({ activityCount }) => activityCount)).toEqual([null, null, 82.89]);
  expect(rows.at(-1).activityCount).toBe(0);
});

test('a heart-rate file that repeats the night gives the same recording', () => {
  expect(importLines({ heartRate: [...HEART_RATE_LINES, ...HEART_RATE_LINES] })).toEqual(
    importLines(),
  );
});

test('the recording spans only the epochs from the first to the last with all three signals', () => {
  const { rows, stages } = importLines({ heartRate: HEART_RATE_LINES.slice(8, 26) });
  expect(stages).toEqual(['light', 'light']);
  expect(rows[0].hrBpm).toBe(66);
});

test('a malformed line is reported with its file and line number', () => {
  expect(() => importLines({ labels: ['0 0', '30 REM'] })).toThrow(
    '42_labeled_sleep.txt: line 2: expected 2 numbers, found "30 REM"',
  );
});

test('signals that do not overlap the labels are rejected', () => {
  expect(() => importLines({ labels: ['9000 0'] })).toThrow(
    'no epoch has heart rate, acceleration and a stage',
  );
});
