import { BEDTIME_AT, DEFAULT_PLAN } from '@/dev/host/defaults';
import { TestWatch } from '@/dev/host/testWatch';

import { decodeSavedFiles, getLogFileName, getResultFileName } from './savedFiles';

const PLAN = { wakeTime: '03:00', wbtbEnabled: true, wbtbTime: '02:00' };
const ERASE_MESSAGE = { type: 'erase', installationId: DEFAULT_PLAN.installationId };

const script = (minute) => ({ stage: 'rem', hrBpm: 50, activityCount: minute === 130 ? 100 : 0 });

/** Returns a list that receives the files and clock that a power loss at each write would leave. */
function recordPowerLosses(watch) {
  const snapshots = [];
  let savedEpochCount = 0;
  watch.canWrite = ({ type, name, text = '' }) => {
    const files = { ...watch.host.files };
    if (type === 'appendFile') files[name] += text.slice(0, snapshots.length % text.length);
    snapshots.push({ files, wallMs: watch.device.wallMs, savedEpochCount });
    if (text.includes('"type":"epoch"')) savedEpochCount++;
    return true;
  };
  return snapshots;
}

function launchFromSnapshot({ files, wallMs }) {
  const watch = new TestWatch({ plan: null, device: { wallMs }, script: () => ({ hrBpm: 50 }) });
  Object.assign(watch.host.files, files);
  watch.relaunchProgram();
  return watch;
}

describe('a power loss at each write of a night', () => {
  let expected;
  let recoveries;

  beforeAll(() => {
    const watch = new TestWatch({ plan: PLAN, script });
    watch.pressButton('Start');
    watch.runUntilMinute(0.25);
    const snapshots = recordPowerLosses(watch);
    watch.runUntilMinute(182);
    watch.pressButton('Back to bed');
    expected = watch.finishNight(184);
    watch.receiveMessage({ type: 'nightAck', sessionId: expected.session.id });

    recoveries = snapshots.map((snapshot) => {
      const recovered = launchFromSnapshot(snapshot);
      recovered.finishNight(2);
      return { ...snapshot, ...decodeSavedFiles(recovered.host.files) };
    });
  });

  test('leaves exactly one result and no other file of the night', () => {
    expect(recoveries.length).toBeGreaterThan(368);
    for (const { results, logs, unreadableNames } of recoveries) {
      expect(results.map(({ session }) => session.id)).toEqual([expected.session.id]);
      expect([...logs, ...unreadableNames]).toEqual([]);
    }
  });

  test('keeps every epoch that was completely written', () => {
    for (const { results, savedEpochCount } of recoveries) {
      expect(results[0].epochs.stages.slice(0, savedEpochCount)).toBe(
        expected.epochs.stages.slice(0, savedEpochCount),
      );
    }
  });

  test('does not resume a night whose result was written', () => {
    const endedRecoveries = recoveries.filter(
      ({ files }) => getResultFileName(expected.session.id) in files,
    );

    expect(endedRecoveries.map(({ results }) => results)).toEqual(Array(3).fill([expected]));
  });

  test('keeps exactly the cues that had played', () => {
    expect(expected.cues.length).toBeGreaterThan(2);
    for (const { results, wallMs } of recoveries) {
      const playedCues = expected.cues.filter(({ at }) => at + 5000 < wallMs);
      expect(results[0].cues.map(({ at }) => at)).toEqual(playedCues.map(({ at }) => at));
    }
  });

  test('blends a night of over two hours into the calibration exactly once', () => {
    for (const { state } of recoveries.filter(({ savedEpochCount }) => savedEpochCount > 250)) {
      expect(state.profiles[0].calibration.restingHr).toBe(expected.calibration.restingHr);
    }
  });
});

test('the record that follows a half-written record of any length is readable', () => {
  const name = getLogFileName('id-1');
  const watch = new TestWatch();
  watch.pressButton('Start');
  watch.runUntilMinute(0.25);
  const headerLength = watch.host.files[name].length;
  watch.runUntilMinute(0.75);
  const text = watch.host.files[name];

  expect(text.length).toBeGreaterThan(headerLength);
  for (let length = headerLength; length < text.length; length++) {
    const files = { ...watch.host.files, [name]: text.slice(0, length) };
    const recovered = launchFromSnapshot({ files, wallMs: BEDTIME_AT });
    recovered.runUntilMinute(0.75);

    recovered.relaunchProgram(600);

    expect(recovered.getSavedResults()[0].epochs.hrBpm).toEqual([50]);
  }
});

test('a power loss at each write of a new plan or a Start leaves a plan and no session', () => {
  const watch = new TestWatch();
  const snapshots = recordPowerLosses(watch);
  watch.receivePlan({ sequence: 2 });
  watch.pressButton('Start');
  watch.runUntilMinute(0.25);

  expect(snapshots.map((snapshot) => launchFromSnapshot(snapshot).host.screen.id)).toEqual([
    'start',
    'start',
  ]);
});

test('a repeated erase completes one that a power loss interrupted at any write', () => {
  const watch = new TestWatch();
  watch.pressButton('Start');
  watch.finishNight(1);
  watch.pressButton('Done');
  watch.pressButton('Start');
  watch.runUntilMinute(1);
  const snapshots = recordPowerLosses(watch);
  watch.receiveMessage(ERASE_MESSAGE);

  expect(snapshots).toHaveLength(3);
  for (const snapshot of snapshots) {
    const recovered = launchFromSnapshot(snapshot);
    recovered.receiveMessage(ERASE_MESSAGE);
    expect(recovered.host.files).toEqual(watch.host.files);
  }
});
