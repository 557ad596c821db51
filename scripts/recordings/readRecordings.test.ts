import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readLabeledRecordings } from './readRecordings';

const HEADER = 't_s,hr_bpm,activity_count,stage';
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'dreamwick-recordings-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

test.each([
  ['no .csv files', 'README.md', 'Notes'],
  ['night.csv: expected reference stages', 'night.csv', `${HEADER}\n25,60,0,`],
  ['night.csv: no epoch has both hr_bpm and activity_count', 'night.csv', `${HEADER}\n25,,0,rem`],
])('an unusable directory is rejected with: %s', (expectedMessage, fileName, text) => {
  writeFileSync(path.join(directory, fileName), text);
  expect(() => readLabeledRecordings(directory)).toThrow(expectedMessage);
});
