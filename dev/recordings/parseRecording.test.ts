import { HOUR_MS } from '@/src/domain/time';

import { formatRecording } from './formatRecording';
import { generateRecording } from './generateRecording';
import { parseRecording } from './parseRecording';

const HEADER = 't_s,hr_bpm,activity_count,stage';
const CLEAN_TEXT = `${HEADER}\n0,61,,rem\n5,,,rem\n10,63,12.28,rem\n`;
const EXPECTED_ROWS = [
  { hrBpm: 61, activityCount: null },
  { hrBpm: null, activityCount: null },
  { hrBpm: 63, activityCount: 12.28 },
];

test.each([
  ['clean text', CLEAN_TEXT],
  ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
  ['semicolons and decimal commas', CLEAN_TEXT.replaceAll(',', ';').replace('.', ',')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['upper case', CLEAN_TEXT.toUpperCase()],
  ['padded cells', CLEAN_TEXT.replaceAll(',', ' , ')],
  ['quoted cells', CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"')],
  ['blank rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,\n')],
  ['a title that names a column', `Night 1, t_s, counts\n${CLEAN_TEXT.replaceAll(',', ';')}`],
  ['a title above the header', `Night 1, left wrist\n\n${CLEAN_TEXT.replaceAll(',', ';')}`],
  [
    'reordered and extra columns',
    'stage,note,activity_count,hr_bpm,t_s\nrem,a,,61,0\n,,12.28,63,10',
  ],
  ['an omitted row', CLEAN_TEXT.replace('5,,,rem\n', '')],
])('a recording with %s gives the same rows and stages', (_, text) => {
  expect(parseRecording(text)).toEqual({ rows: EXPECTED_ROWS, stages: ['rem'] });
});

test('the stage column is optional', () => {
  expect(parseRecording(CLEAN_TEXT.replace(/,(stage|rem)/g, ''))).toEqual({
    rows: EXPECTED_ROWS,
    stages: null,
  });
});

test.each([
  ['line 1: expected a UTF-8 CSV header', ''],
  ['line 1: missing column activity_count', 't_s,hr_bpm\n0,60'],
  ['line 1: duplicate column hr_bpm', `${HEADER},HR_BPM\n0,60,,,61`],
  ['line 1: no rows follow the header', HEADER],
  ['line 4: hr_bpm must be a non-negative number, found "fast"', `Title\n${HEADER}\n\n0,fast,,`],
  ['line 2: activity_count must be a non-negative number', `${HEADER}\n10,60,-4,`],
  ['line 2: activity_count "1,234" is ambiguous', `${HEADER}\n10,60,"1,234",`],
  ['line 2: activity_count belongs on every third row', `${HEADER}\n5,60,3,`],
  ['line 2: expected 4 cells, found 5', `${HEADER}\n10,60,12,28,rem`],
  ['line 2: t_s must be a multiple of 5', `${HEADER}\n7,60,,`],
  ['line 2: t_s must be seconds since the start', `${HEADER}\n1799708400,60,,`],
  ["line 3: t_s must be greater than the previous row's 5", `${HEADER}\n5,60,,\n5,60,,`],
  ['line 2: stage must be wake, light, deep, rem or empty', `${HEADER}\n0,60,,N2`],
  ['line 2: Quoted field unterminated', `${HEADER}\n0,"60,,\n5,61,,`],
])('an invalid recording is rejected with: %s', (expectedMessage, text) => {
  expect(() => parseRecording(text)).toThrow(expectedMessage);
});

test('a formatted recording parses back unchanged', () => {
  const recording = generateRecording({ seed: 1, durationMs: HOUR_MS });
  expect(parseRecording(formatRecording(recording))).toEqual(recording);
});
