import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatRecording } from '@/dev/recordings/formatRecording';
import { generateRecording } from '@/dev/recordings/generateRecording';
import { HOUR_MS } from '@/src/domain/time';

const directory = mkdtempSync(path.join(tmpdir(), 'dreamwick-replay-'));
const recording = generateRecording({ seed: 1, durationMs: 4 * HOUR_MS });
recording.rows.fill({ hrBpm: null, activityCount: null }, 6, 12);
const labeledPath = writeInput('labeled.csv', formatRecording(recording));
const unlabeledPath = writeInput('unlabeled.csv', formatRecording({ ...recording, stages: null }));
const invalidPath = writeInput('invalid.csv', 't_s,hr_bpm,activity_count\n0,60,\n5,fast,');

function writeInput(fileName, text) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, text);
  return filePath;
}

function runReplay(...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', ...args], {
    encoding: 'utf8',
  });
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('with --json', () => {
  const { status, stdout } = runReplay('--json', labeledPath, unlabeledPath);
  const nights = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

  test('valid files exit with 0', () => {
    expect(status).toBe(0);
  });

  test('neither the stage column nor an earlier file changes a result', () => {
    expect(nights).toEqual([nights[0], nights[0]]);
  });

  test('epochs have their start in seconds, and a null stage for a gap', () => {
    expect(nights[0].epochs).toHaveLength(480);
    expect(nights[0].epochs.slice(0, 2)).toEqual([
      { t: 0, stage: 'wake' },
      { t: 30, stage: null },
    ]);
  });

  test('a cue has the time in seconds at which five dreaming epochs ended', () => {
    const { epochs, cues } = nights[0];
    const precedingEpochs = epochs.filter(({ t }) => t >= cues[0].at - 150 && t < cues[0].at);
    expect(precedingEpochs.map(({ stage }) => stage)).toEqual(Array(5).fill('rem'));
  });

  test('the totals agree with the epochs', () => {
    const { epochs, remMinutes, latencyMin } = nights[0];
    expect(remMinutes).toBe(epochs.filter(({ stage }) => stage === 'rem').length / 2);
    const stageCodes = epochs.map(({ stage }) => stage?.[0] ?? '-').join('');
    expect(latencyMin).toBe(stageCodes.search(/[ldr]{3}/) / 2);
  });
});

describe('with an invalid file before a valid one', () => {
  const { status, stdout, stderr } = runReplay(invalidPath, labeledPath);

  test('the error names the file, the line and the cause', () => {
    expect(stderr).toContain(`${invalidPath}: line 3: hr_bpm must be a non-negative number`);
  });

  test('the exit status is 1', () => {
    expect(status).toBe(1);
  });

  test('the valid file still gets its summary with a stage strip', () => {
    expect(stdout).toMatch(/Recorded +4 h 0 min/);
    expect(stdout).toMatch(/^ {2}W[-W_R]{47}$/m);
  });
});
