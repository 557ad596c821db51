import { BEDTIME_AT, DEFAULT_PLAN } from '@/dev/host/defaults';
import { getCueMinutes, startNight, TestWatch } from '@/dev/host/testWatch';
import { MINUTE_MS } from '@/src/domain/time';

import { decodeSavedFiles, getLogFileName } from './savedFiles';

const LOG_FILE_NAME = getLogFileName('id-1');

describe('a crash', () => {
  test('the night resumes with a gap for the downtime', () => {
    const watch = startNight();
    watch.runUntilMinute(2.25);

    watch.relaunchProgram(0.75);

    expect(watch.host.areSensorsRunning).toBe(true);
    expect(watch.finishNight(4).epochs.stages).toBe('llll--ll');
  });

  test('the backoff survives', () => {
    const watch = startNight({
      script: (minute) => ({ stage: 'rem', activityCount: minute === 240 ? 100 : 0 }),
    });
    watch.runUntilMinute(243);

    watch.relaunchProgram(1);

    expect(getCueMinutes(watch.finishNight(265))).toEqual([240, 260]);
  });

  test('a new estimator receives the same epochs as the one that crashed', () => {
    const estimators = [jest.fn(() => 'light'), jest.fn(() => 'light')];
    const watch = startNight({
      createEstimator: jest.fn().mockReturnValueOnce(estimators[0]).mockReturnValue(estimators[1]),
      script: (minute) => ({ hrBpm: minute === 3 ? null : 60 + minute }),
    });
    watch.runUntilMinute(5.25);
    watch.pressButton("I'm awake");
    watch.runUntilMinute(20.25);

    watch.relaunchProgram();

    expect(estimators[1]).toHaveBeenCalledTimes(40);
    expect(estimators[1].mock.calls).toEqual(estimators[0].mock.calls);
  });

  test('a relaunch after the night is over ends it with error at its last save', () => {
    const watch = startNight();
    watch.runUntilMinute(60.25);

    watch.relaunchProgram(600);

    expect(watch.getSentMessages('night')).toMatchObject([
      {
        night: {
          session: {
            endReason: 'error',
            sleepMinutes: 60,
            endAt: BEDTIME_AT + 60 * MINUTE_MS + 5000,
          },
        },
      },
    ]);
  });

  test('a relaunch without permission ends the night with error', () => {
    const watch = startNight();
    watch.runUntilMinute(5.25);
    watch.device.heartRatePermission = 'denied';

    watch.relaunchProgram();

    expect(watch.getSavedResults()).toMatchObject([
      { session: { endReason: 'error', sleepMinutes: 5 } },
    ]);
  });

  test('a wall clock that was set back during the downtime overwrites no epoch', () => {
    const watch = startNight({ script: (minute) => ({ hrBpm: minute < 1 ? 50 : 70 }) });
    watch.runUntilMinute(1.25);
    watch.device.wallMs -= 60 * MINUTE_MS;

    watch.relaunchProgram();

    expect(watch.finishNight(2.25).epochs.hrBpm).toEqual([50, 50, 70, 70]);
  });
});

describe('unreadable files', () => {
  test('a corrupt record in the middle of the log becomes a gap', () => {
    const watch = startNight();
    watch.runUntilMinute(2.25);
    const { files } = watch.host;
    files[LOG_FILE_NAME] = files[LOG_FILE_NAME].replace('"epochIndex":1', '\0');

    watch.relaunchProgram(600);

    expect(watch.getSavedResults()[0].epochs.stages).toBe('l-ll');
  });

  test('an unreadable state file is copied before a new plan replaces it', () => {
    const watch = new TestWatch();
    watch.host.files['state.json'] = 'not JSON';
    watch.relaunchProgram();

    watch.receiveMessage({ type: 'plan', plan: DEFAULT_PLAN });

    expect(watch.host.files['state.json.unreadable']).toBe('not JSON');
  });

  test.each(['night-x.jsonl', 'result-x.json', 'state.json.unreadable'])(
    '%s is left untouched until an erase',
    (name) => {
      const watch = new TestWatch();
      watch.host.files[name] = 'not JSON';
      watch.relaunchProgram();
      watch.pressButton('Start');
      watch.finishNight(1);
      expect(watch.host.files[name]).toBe('not JSON');

      watch.receiveMessage({ type: 'erase', installationId: DEFAULT_PLAN.installationId });

      expect(watch.host.files[name]).toBeUndefined();
    },
  );

  test('an unreadable file survives the erase of an earlier installation', () => {
    const watch = new TestWatch();
    watch.host.files['result-x.json'] = 'not JSON';
    watch.relaunchProgram();

    watch.receiveMessage({ type: 'erase', installationId: 'installation-0' });

    expect(watch.host.files['result-x.json']).toBe('not JSON');
  });
});

describe('a night that is stopped on a full disk', () => {
  let watch;
  beforeEach(() => {
    watch = startNight();
    watch.runUntilMinute(200);
    const getUsedLength = () => Object.values(watch.host.files).join('').length;
    const capacity = getUsedLength();
    watch.canWrite = ({ type, text }) =>
      type === 'deleteFile' || getUsedLength() + text.length <= capacity;
    watch.pressButton('Hold to stop');
  });

  test('does not resume once the phone has acknowledged it', () => {
    watch.receiveMessage({ type: 'nightAck', sessionId: 'id-1' });

    watch.relaunchProgram();

    expect(watch.host.screen.id).toBe('ended');
  });

  test('is removed by a repeated erase', () => {
    const message = { type: 'erase', installationId: DEFAULT_PLAN.installationId };

    watch.receiveMessage(message);
    watch.receiveMessage(message);

    expect(Object.keys(watch.host.files)).toEqual(['state.json']);
  });
});

describe('failed writes', () => {
  test('records that could not be appended are saved once writes succeed', () => {
    const watch = startNight();
    watch.runUntilMinute(1);
    watch.canWrite = () => false;
    watch.runUntilMinute(3);

    watch.canWrite = () => true;
    watch.runUntilMinute(4.25);

    const [{ records }] = decodeSavedFiles(watch.host.files).logs;
    expect(records.map(({ change }) => change.epochIndex)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  test('a night that cannot be saved at all is still sent', () => {
    const watch = startNight();
    watch.canWrite = () => false;

    watch.finishNight(5);

    expect(watch.getSentMessages('night')).toMatchObject([
      { night: { session: { sleepMinutes: 5 } } },
    ]);
  });

  test('the log is kept while the result cannot be written', () => {
    const watch = startNight();
    watch.canWrite = ({ name }) => !name.startsWith('result-');
    watch.finishNight(5);

    watch.receiveMessage({ type: 'syncRequest' });

    expect(Object.keys(watch.host.files)).toContain(LOG_FILE_NAME);
  });

  test('a plan is acknowledged only after it is saved', () => {
    const watch = new TestWatch({ plan: null });
    const getAcknowledgedPlans = () => watch.getSentMessages('state').at(-1).plans;
    watch.canWrite = () => false;
    watch.receivePlan();
    watch.receivePlan();
    expect(getAcknowledgedPlans()).toEqual([]);

    watch.canWrite = () => true;
    watch.receivePlan();
    watch.relaunchProgram();

    expect(getAcknowledgedPlans()).toMatchObject([{ sequence: 1 }]);
  });
});
