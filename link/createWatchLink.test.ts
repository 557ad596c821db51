import { BEDTIME_AT, DEFAULT_PLAN } from '@/dev/host/defaults';
import { TestSystem, waitUntilIdle } from '@/dev/link/testSystem';
import { encodeMessage, MESSAGE_MAX_LENGTH } from '@/watch/messages';

import { LINK_STATE_KEY } from './linkState';

const { installationId } = DEFAULT_PLAN;

async function launchWithPlan(channelState) {
  const system = new TestSystem(channelState);
  const link = system.launchPhone().watchLink;
  await link.sendPlan(DEFAULT_PLAN);
  await waitUntilIdle();
  return { system, link, watch: system.watch, channel: system.channel, storage: system.storage };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('status', () => {
  test('an acknowledged plan stays ready while the watch is out of range', async () => {
    const { system, link, channel } = await launchWithPlan();

    channel.setInRange(false);
    await system.advanceMinutes(600);

    expect(await link.status()).toEqual({
      state: 'ready',
      missingReason: null,
      planDelivery: 'onWatch',
      runningPlanId: null,
      lastMessageAt: BEDTIME_AT,
      isErasePending: false,
    });
  });

  test('a running night keeps naming its own plan after a newer one is sent', async () => {
    const { link, watch } = await launchWithPlan();
    watch.pressButton('Start');
    watch.runUntilMinute(1);

    await link.sendPlan({ ...DEFAULT_PLAN, id: 'plan-2', sequence: 2 });
    await waitUntilIdle();

    expect((await link.status()).runningPlanId).toBe(DEFAULT_PLAN.id);
  });

  test('out of range, a night counts as running only until its scheduled end', async () => {
    const { system, link, watch, channel } = await launchWithPlan();
    watch.pressButton('Start');
    watch.runUntilMinute(1);
    channel.setInRange(false);

    await system.advanceMinutes(510);

    expect((await link.status()).runningPlanId).toBeNull();
  });

  test.each(['unsupported', 'unpaired', 'appNotInstalled'])(
    'it is missing when %s',
    async (pairingState) => {
      const { link } = await launchWithPlan({ pairingState });

      expect(await link.status()).toMatchObject({ state: 'missing', missingReason: pairingState });
    },
  );

  test.each([
    [1.99, { state: 'ready', missingReason: null }],
    [2, { state: 'missing', missingReason: 'planTimeout' }],
  ])('%p minutes after an unacknowledged plan it is %j', async (minutes, expected) => {
    const { system, link } = await launchWithPlan({ isInRange: false });

    await system.advanceMinutes(minutes);

    expect(await link.status()).toMatchObject({ ...expected, planDelivery: 'waiting' });
  });

  test("it follows the watch's report of its permissions", async () => {
    const { link, watch } = await launchWithPlan();
    const states = [];

    for (const [index, permission] of ['denied', 'granted'].entries()) {
      watch.device.motionPermission = permission;
      watch.runUntilMinute(index + 1);
      await waitUntilIdle();
      states.push((await link.status()).state);
    }

    expect(states).toEqual(['permissionMissing', 'ready']);
  });

  test('polling it neither reads nor writes storage', async () => {
    const { link, storage } = await launchWithPlan();
    const { bytesRead, writeCount } = storage;

    await link.status();

    expect(storage).toMatchObject({ bytesRead, writeCount });
  });
});

describe('plans', () => {
  test('a queued plan survives a relaunch and is sent when a watch is paired', async () => {
    const { system, watch, channel } = await launchWithPlan({ pairingState: 'unpaired' });
    system.launchPhone();
    await waitUntilIdle();

    channel.setPairingState('installed');
    await waitUntilIdle();

    expect(watch.getScreenText()).toContain(DEFAULT_PLAN.intention);
  });

  test('sending an acknowledged plan again changes nothing', async () => {
    const { link, channel } = await launchWithPlan();
    channel.setInRange(false);

    await link.sendPlan(DEFAULT_PLAN);

    expect(channel.state.toWatch).toEqual([]);
    expect((await link.status()).planDelivery).toBe('onWatch');
  });

  test('a watch that lost its files receives the plan again', async () => {
    const { system, watch } = await launchWithPlan();
    delete watch.host.files['state.json'];

    watch.relaunchProgram();
    await system.advanceMinutes(1);

    expect(watch.getScreenText()).toContain(DEFAULT_PLAN.intention);
  });

  test('sendPlan rejects when the plan cannot be stored', async () => {
    const { link, storage } = await launchWithPlan();
    storage.injectWriteFault(1, 'fail');

    await expect(link.sendPlan({ ...DEFAULT_PLAN, id: 'plan-2', sequence: 2 })).rejects.toThrow(
      'write fault',
    );
  });

  test('a failed read of the state does not overwrite it', async () => {
    const { system, storage } = await launchWithPlan();
    const snapshot = storage.getSnapshot();
    storage.unreadableKeys.add(LINK_STATE_KEY);

    await system.launchPhone().watchLink.sendPlan({ ...DEFAULT_PLAN, sequence: 2 });

    expect(storage.getSnapshot()).toEqual(snapshot);
  });

  test('a plan reaches the watch after a failed read of the state', async () => {
    const { system, storage, watch } = await launchWithPlan();
    storage.unreadableKeys.add(LINK_STATE_KEY);

    await system
      .launchPhone()
      .watchLink.sendPlan({ ...DEFAULT_PLAN, sequence: 2, intention: 'Second' });
    await waitUntilIdle();

    expect(watch.getScreenText()).toContain('Second');
  });
});

describe('results', () => {
  test('a night sent before the app subscribes is delivered on subscription', async () => {
    const { system, channel } = await launchWithPlan();
    const sessionId = system.recordNight();
    await waitUntilIdle();
    channel.setInRange(false);
    const callback = jest.fn().mockResolvedValue();

    system.launchPhone().watchLink.onResults(callback);
    await waitUntilIdle();

    expect(callback.mock.calls).toMatchObject([[{ session: { id: sessionId } }]]);
  });

  test('the watch keeps a night until the callback resolves', async () => {
    const { system, link, watch } = await launchWithPlan();
    let resolveCallback;
    link.onResults(() => new Promise((resolve) => (resolveCallback = resolve)));
    system.recordNight();
    await waitUntilIdle();
    expect(watch.getSavedResults()).toHaveLength(1);

    resolveCallback();
    await waitUntilIdle();

    expect(watch.getSavedResults()).toEqual([]);
  });

  test('a night whose callback rejects stays on the watch and is delivered again', async () => {
    const { system, link, watch } = await launchWithPlan();
    const callback = jest.fn().mockRejectedValue(new Error('storage is full'));
    link.onResults(callback);
    system.recordNight();
    await waitUntilIdle();
    expect(watch.getSavedResults()).toHaveLength(1);

    callback.mockResolvedValue();
    await system.advanceMinutes(1);

    expect(watch.getSavedResults()).toEqual([]);
  });

  test('repeats of an undeliverable night do not accumulate in the inbox', async () => {
    const { system, channel } = await launchWithPlan();
    system.recordNight();

    await system.advanceMinutes(10);
    await system.advanceMinutes(10);

    expect(channel.state.inbox).toHaveLength(1);
  });

  const stateBody = encodeMessage({
    type: 'state',
    plans: [],
    isPermissionMissing: true,
    runningNight: null,
  });
  test.each([
    ['malformed', stateBody.slice(1)],
    ['oversized', stateBody.padEnd(MESSAGE_MAX_LENGTH + 1)],
  ])('a message that is %s is discarded', async (_description, body) => {
    const { link, channel } = await launchWithPlan();

    channel.sendFromWatch(body);
    await waitUntilIdle();

    expect(channel.state.inbox).toEqual([]);
    expect((await link.status()).state).toBe('ready');
  });
});

describe('erase', () => {
  test('it removes an unreadable key', async () => {
    const { system, storage } = await launchWithPlan();
    storage.unreadableKeys.add(LINK_STATE_KEY);

    await system.launchPhone().watchLink.erase(installationId);
    await waitUntilIdle();

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('after the acknowledgement the key is gone and stays gone', async () => {
    const { system, link, watch, storage } = await launchWithPlan();

    await link.erase(installationId);
    await waitUntilIdle();
    watch.relaunchProgram();
    await system.launchPhone().watchLink.erase(installationId);
    await system.advanceMinutes(10);

    expect(watch.host.screen.id).toBe('noPlan');
    expect(storage.getSnapshot()).toEqual({});
  });

  test('the key is removed at once if no watch ever received a plan', async () => {
    const { link, storage } = await launchWithPlan({ pairingState: 'unpaired' });

    await link.erase(installationId);

    expect(storage.getSnapshot()).toEqual({});
  });

  test('while the watch is out of range, only the installation id is kept', async () => {
    const { system, link, channel, storage } = await launchWithPlan();
    system.recordNight();
    channel.setInRange(false);

    await link.erase(installationId);
    await waitUntilIdle();

    const storedValues = Object.values(JSON.parse(await storage.getItem(LINK_STATE_KEY)));
    expect(storedValues.filter(Boolean)).toEqual([[installationId]]);
    expect(channel.state.inbox).toEqual([]);
    expect((await link.status()).isErasePending).toBe(true);
  });

  test('it reaches the watch even if the stored state is corrupt', async () => {
    const { system, watch, storage } = await launchWithPlan();
    await storage.setItem(LINK_STATE_KEY, '{"delivery":');

    await system.launchPhone().watchLink.erase(installationId);

    expect(watch.host.screen.id).toBe('noPlan');
  });

  test("a reinstalled app's first plan erases the earlier installation from the watch", async () => {
    const { system, watch, storage } = await launchWithPlan();
    await storage.removeItem(LINK_STATE_KEY);
    const plan = { ...DEFAULT_PLAN, installationId: 'installation-2', intention: 'Reinstalled' };

    await system.launchPhone().watchLink.sendPlan(plan);
    await waitUntilIdle();

    expect(watch.getScreenText()).toContain('Reinstalled');
    expect(watch.host.files['state.json']).not.toContain(DEFAULT_PLAN.intention);
  });
});
