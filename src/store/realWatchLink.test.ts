import { TestSystem } from '@/dev/link/testSystem';
import { addSampleData } from '@/dev/sampleData/addSampleData';
import { readStoredRows } from '@/dev/storage/inspectStorage';
import { PLAN_INPUT } from '@/dev/storage/recordFactories';

import { createAppStore } from './createAppStore';

jest.spyOn(console, 'warn').mockImplementation(() => undefined);

async function launchPhone(system) {
  const services = system.launchPhone();
  const { actions } = createAppStore({
    ...services,
    notifications: { replaceSchedule: async () => undefined },
    createId: () => crypto.randomUUID(),
  });
  await actions.loadData();
  await system.advanceMinutes(1);
  return actions;
}

async function launchWithPlanOnWatch() {
  const system = new TestSystem();
  const actions = await launchPhone(system);
  await actions.completeOnboarding();
  await actions.updateSettings({ intention: 'First intention' });
  await actions.sendPlan(PLAN_INPUT);
  await system.advanceMinutes(1);
  return { system, actions };
}

function getWatchText(system) {
  return JSON.stringify(system.watch.host.screen);
}

test('deleting all data clears both devices after a power cut at any write but the first', async () => {
  const completedRun = await launchWithPlanOnWatch();
  expect(getWatchText(completedRun.system)).toContain('First intention');
  completedRun.system.storage.writeCount = 0;
  await completedRun.actions.deleteAllData();
  const { writeCount } = completedRun.system.storage;

  for (let writeOffset = 2; writeOffset <= writeCount; writeOffset += 1) {
    const { system, actions } = await launchWithPlanOnWatch();
    system.storage.injectWriteFault(writeOffset, 'stop');
    await Promise.allSettled([actions.deleteAllData()]);
    system.storage.clearWriteFault();
    await launchPhone(system);
    expect(await system.storage.getAllKeys()).toEqual([]);
    expect(getWatchText(system)).not.toContain('First intention');
  }
});

describe('after a deletion of all data in which every setItem failed', () => {
  let system;
  let actions;
  beforeEach(async () => {
    ({ system, actions } = await launchWithPlanOnWatch());
    const setItem = jest.spyOn(system.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await expect(actions.deleteAllData()).rejects.toThrow('disk full');
    setItem.mockRestore();
  });

  test('a retry erases the watch', async () => {
    await actions.loadData();
    await system.advanceMinutes(1);
    expect(getWatchText(system)).not.toContain('First intention');
  });

  test('a plan that is sent after a relaunch reaches the watch', async () => {
    await (await launchPhone(system)).sendPlan({ ...PLAN_INPUT, rhythm: 'C' });
    await system.advanceMinutes(1);
    expect(getWatchText(system)).toContain('Ripple');
  });

  test('a second deletion after a relaunch erases the watch', async () => {
    await (await launchPhone(system)).deleteAllData();
    await system.advanceMinutes(1);
    expect(getWatchText(system)).not.toContain('First intention');
  });
});

test('the link state of a newer format is not overwritten', async () => {
  const { system } = await launchWithPlanOnWatch();
  await system.storage.setItem('dreamwick/data/format/2', 'true');
  await system.storage.setItem('dreamwick/link', '{"version":2}');
  await launchPhone(system);
  expect(system.storage.getSnapshot()['dreamwick/link']).toBe('{"version":2}');
});

test('a night is stored while the link state is unreadable', async () => {
  const { system } = await launchWithPlanOnWatch();
  system.storage.unreadableKeys.add('dreamwick/link');
  await launchPhone(system);
  system.recordNight();
  await system.advanceMinutes(20);
  expect(readStoredRows(system.storage, 'sessions')).toHaveLength(1);
});

test('the watch accepts a plan that is sent after sample data was added', async () => {
  const { system } = await launchWithPlanOnWatch();
  await addSampleData(system.storage, { now: system.watch.device.wallMs, size: 'oneWeek' });
  const actions = await launchPhone(system);
  await actions.updateSettings({ intention: 'Second intention' });
  await system.advanceMinutes(1);
  expect(getWatchText(system)).toContain('Second intention');
});
