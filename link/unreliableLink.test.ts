import fc from 'fast-check';

import { PROPERTY_OPTIONS, PROPERTY_TIMEOUT_MS } from '@/dev/host/propertyOptions';
import { TestSystem, waitUntilIdle } from '@/dev/link/testSystem';
import { PLAN_INPUT } from '@/dev/storage/recordFactories';
import { createAppStore } from '@/src/store/createAppStore';
import { decodeSavedFiles } from '@/watch/persistence/savedFiles';

/** Far enough from 23:00 that Start stays valid throughout a scenario. */
const PLAN = { ...PLAN_INPUT, wakeTime: '13:00' };

/** The real store, link and watch program. Messages move only when a step moves them. */
class Scenario {
  system = new TestSystem({ isInRange: false });
  /** The installation id of each night that ended and that the user has not deleted. */
  installationIdBySessionId = new Map();
  idCount = 0;

  async restartPhone() {
    this.store = createAppStore({
      ...this.system.launchPhone(),
      notifications: { replaceSchedule: async () => {} },
      createId: () => `phone-${++this.idCount}`,
    });
    await this.store.actions.loadData();
  }

  restartWatch() {
    this.system.watch.relaunchProgram();
  }

  async sendPlan() {
    if (!this.getState().settings.installationId) await this.store.actions.completeOnboarding();
    await this.store.actions.sendPlan(PLAN);
  }

  recordNight() {
    const plan = this.getWatchPlans().at(-1);
    if (plan) this.installationIdBySessionId.set(this.system.recordNight(), plan.installationId);
  }

  async deleteNight() {
    const [session] = this.getState().sessions;
    if (!session) return;
    await this.store.actions.deleteNight(session.id);
    this.installationIdBySessionId.delete(session.id);
  }

  deleteAllData() {
    return this.store.actions.deleteAllData();
  }

  advanceClock() {
    return this.system.advanceMinutes(5);
  }

  dropMessage({ direction, index }) {
    const queue = this.system.channel.state[direction];
    return queue.splice(index % queue.length, 1)[0];
  }

  deliverMessage(step) {
    const body = this.dropMessage(step);
    if (body) this.system.channel.deliverMessage(step.direction, body);
    return body;
  }

  /** Delivers a message and leaves a copy in the queue. */
  repeatMessage(step) {
    const body = this.deliverMessage(step);
    if (body) this.system.channel.state[step.direction].push(body);
  }

  async crashPhoneDuringDelivery({ index, microtaskCount }) {
    this.deliverMessage({ direction: 'toPhone', index });
    for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
    await this.restartPhone();
  }

  async reconnectDevices() {
    this.system.channel.setInRange(true);
    await this.system.advanceMinutes(10);
    await this.system.advanceMinutes(1);
    this.system.channel.setInRange(false);
  }

  getState() {
    return this.store.state.getState();
  }

  getWatchPlans() {
    return decodeSavedFiles(this.system.watch.host.files).state.profiles.map(({ plan }) => plan);
  }
}

const STEP_WEIGHTS = {
  deliverMessage: 10,
  repeatMessage: 5,
  dropMessage: 4,
  recordNight: 4,
  sendPlan: 4,
  advanceClock: 2,
  crashPhoneDuringDelivery: 2,
  restartPhone: 1,
  restartWatch: 2,
  deleteNight: 2,
  deleteAllData: 1,
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      })),
    ),
    direction: fc.constantFrom('toWatch', 'toPhone'),
    index: fc.nat(7),
    microtaskCount: fc.nat(150),
  }),
  { minLength: 5, maxLength: 50, size: 'max' },
);

/** Runs `steps` after a first plan has reached the watch. */
async function runSteps(steps) {
  const scenario = new Scenario();
  await scenario.restartPhone();
  await scenario.sendPlan();
  await scenario.reconnectDevices();
  for (const step of steps) {
    await scenario[step.action](step);
    await waitUntilIdle();
  }
  return scenario;
}

function assertAfterRandomSteps(assertScenario) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
    assertScenario(await runSteps(steps)),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

jest.setTimeout(PROPERTY_TIMEOUT_MS);

test('every ended night that was not deleted is stored exactly once and leaves the watch', () =>
  assertAfterRandomSteps(async (scenario) => {
    await scenario.reconnectDevices();
    await scenario.restartPhone();
    await waitUntilIdle();

    const { sessions, settings } = scenario.getState();
    const expectedIds = [...scenario.installationIdBySessionId]
      .filter(([, installationId]) => installationId === settings.installationId)
      .map(([sessionId]) => sessionId);
    expect(sessions.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    for (const { id } of sessions)
      expect(await scenario.store.actions.loadEpochs(id)).toHaveLength(2);
    expect(scenario.system.watch.getSavedResults()).toEqual([]);
  }));

test('a repeated delivery does not restore a deleted night', async () => {
  const scenario = await runSteps([]);
  scenario.recordNight();
  const index = scenario.system.channel.state.toPhone.findIndex((body) =>
    body.includes('"type":"night"'),
  );
  scenario.repeatMessage({ direction: 'toPhone', index });
  await waitUntilIdle();
  expect(scenario.getState().sessions).toHaveLength(1);
  await scenario.deleteNight();

  await scenario.reconnectDevices();

  expect(scenario.getState().sessions).toEqual([]);
});

test('the watch ends with the newest plan and no other', () =>
  assertAfterRandomSteps(async (scenario) => {
    await scenario.reconnectDevices();

    const { plan } = scenario.getState();
    expect(scenario.getWatchPlans()).toEqual(plan ? [plan] : []);
  }));

test("the watch never returns to an installation's earlier plan", () =>
  assertAfterRandomSteps(({ system }) => {
    const sequenceByInstallationId = new Map();
    const reportedPlans = system.watch.getSentMessages('state').flatMap(({ plans }) => plans);

    expect(reportedPlans).not.toEqual([]);
    for (const { installationId, sequence } of reportedPlans) {
      expect(sequence).toBeGreaterThanOrEqual(sequenceByInstallationId.get(installationId) ?? 1);
      sequenceByInstallationId.set(installationId, sequence);
    }
  }));

test('deleting all data leaves no key on the phone and no plan or night on the watch', () =>
  assertAfterRandomSteps(async (scenario) => {
    await scenario.deleteAllData();
    await scenario.reconnectDevices();

    const { storage, channel, watch } = scenario.system;
    expect(storage.getSnapshot()).toEqual({});
    expect(channel.state.inbox).toEqual([]);
    expect(scenario.getWatchPlans()).toEqual([]);
    expect(Object.keys(watch.host.files)).toEqual(['state.json']);
  }));

test('a month of nights queued out of range all arrive, even if the queued messages are lost', async () => {
  const scenario = await runSteps([]);
  for (let nightIndex = 0; nightIndex < 31; nightIndex++) {
    scenario.recordNight();
    scenario.system.watch.relaunchProgram(24 * 60 - 1);
  }
  scenario.system.channel.state.toPhone = [];

  await scenario.reconnectDevices();

  const { sessions } = scenario.getState();
  expect(sessions.map(({ status }) => status)).toEqual(Array(31).fill('synced'));
  expect(new Set(sessions.map(({ date }) => date)).size).toBe(31);
});
