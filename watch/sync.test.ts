import { DEFAULT_PLAN } from '@/dev/host/defaults';
import { startNight, TestWatch } from '@/dev/host/testWatch';

import { encodeMessage, MESSAGE_MAX_LENGTH } from './messages';

const ERASE_MESSAGE = { type: 'erase', installationId: DEFAULT_PLAN.installationId };

describe('plans', () => {
  test('the highest sequence wins, whatever the creation times', () => {
    const watch = new TestWatch({ plan: { sequence: 3, intention: 'Third', createdAt: 1 } });

    watch.receivePlan({ sequence: 2, intention: 'Second', createdAt: 2 });

    expect(watch.getScreenText()).toContain('Third');
  });

  test('a late plan of an earlier installation does not replace the current plan', () => {
    const watch = new TestWatch();
    watch.receivePlan({ installationId: 'installation-2', intention: 'Current' });

    watch.receivePlan({ sequence: 2 });

    expect(watch.getScreenText()).toContain('Current');
  });

  test('a plan that arrives during a night applies only to the next one', () => {
    const watch = startNight();
    watch.runUntilMinute(5);

    watch.receivePlan({ id: 'plan-2', sequence: 2, rhythm: 'C' });
    watch.relaunchProgram();

    expect(watch.finishNight(10).session).toMatchObject({ planId: 'plan-1', rhythm: 'A' });
    watch.pressButton('Done');
    expect(watch.getScreenText()).toContain('C · Ripple');
  });

  const planBody = encodeMessage({ type: 'plan', plan: DEFAULT_PLAN });
  test.each([
    ['truncated', planBody.slice(0, -5)],
    ['of a newer version', planBody.replace('"version":1', '"version":2')],
    ['out of range', planBody.replace('"strength":2', '"strength":9')],
    ['oversized', planBody.padEnd(MESSAGE_MAX_LENGTH + 1)],
  ])('a message that is %s is ignored', (_description, body) => {
    const watch = new TestWatch({ plan: null });

    watch.host.dispatchEvent({ type: 'message', body });

    expect(watch.host.files).toEqual({});
  });
});

describe('results', () => {
  test('a night is sent again on request and at launch until it is acknowledged', () => {
    const watch = startNight();
    const { session } = watch.finishNight(5);
    watch.receiveMessage({ type: 'syncRequest' });
    watch.relaunchProgram();

    watch.receiveMessage({ type: 'nightAck', sessionId: session.id });
    watch.receiveMessage({ type: 'syncRequest' });
    watch.relaunchProgram();

    expect(watch.getSentMessages('night')).toHaveLength(3);
  });

  test('W3 shows whether the phone has the report', () => {
    const watch = startNight();
    const { session } = watch.finishNight(5);
    expect(watch.getScreenText()).toContain('Report waiting');

    watch.receiveMessage({ type: 'nightAck', sessionId: session.id });

    expect(watch.getScreenText()).toContain('Report sent');
  });
});

describe('erase', () => {
  test('it stops a running night and leaves only the erased id', () => {
    const watch = startNight();
    watch.finishNight(5);
    watch.pressButton('Done');
    watch.pressButton('Start');
    watch.runUntilMinute(5);

    watch.receiveMessage(ERASE_MESSAGE);
    watch.runUntilMinute(10);

    expect(watch.host.files).toEqual({
      'state.json': '{"profiles":[],"erasedInstallationIds":["installation-1"]}',
    });
    expect(watch.host.areSensorsRunning).toBe(false);
  });

  test('it cancels a Start that is waiting for readings', () => {
    const watch = startNight();

    watch.receiveMessage(ERASE_MESSAGE);
    watch.runUntilMinute(1);

    expect(watch.host.screen.id).toBe('noPlan');
  });

  test('it cancels that Start even after the plan of a newer installation has arrived', () => {
    const watch = startNight();
    watch.receivePlan({ installationId: 'installation-2' });

    watch.receiveMessage(ERASE_MESSAGE);
    watch.runUntilMinute(1);

    expect(watch.host.screen.id).toBe('start');
  });

  test('a late plan of the erased installation is rejected', () => {
    const watch = new TestWatch();
    watch.receiveMessage(ERASE_MESSAGE);

    watch.receivePlan({ sequence: 2 });

    expect(watch.host.screen.id).toBe('noPlan');
  });

  test('a late erase does not touch the night of a newer installation', () => {
    const watch = new TestWatch();
    watch.receivePlan({ installationId: 'installation-2' });
    watch.pressButton('Start');
    watch.runUntilMinute(5);

    watch.receiveMessage(ERASE_MESSAGE);

    expect(watch.finishNight(10)).toMatchObject({
      installationId: 'installation-2',
      session: { sleepMinutes: 10 },
    });
  });

  test('a late erase does not cancel the Start of a newer installation', () => {
    const watch = new TestWatch();
    watch.receivePlan({ installationId: 'installation-2' });
    watch.pressButton('Start');

    watch.receiveMessage(ERASE_MESSAGE);
    watch.runUntilMinute(1);

    expect(watch.host.screen.id).toBe('running');
  });
});
