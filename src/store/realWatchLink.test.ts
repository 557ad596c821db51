import { TestSystem } from '@/dev/link/testSystem';
import { addSampleData } from '@/dev/sampleData/addSampleData';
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

test('the watch accepts a plan that is sent after sample data was added', async () => {
  const { system } = await launchWithPlanOnWatch();
  await addSampleData(system.storage, { now: system.watch.device.wallMs, size: 'oneWeek' });
  const actions = await launchPhone(system);
  await actions.updateSettings({ intention: 'Second intention' });
  await system.advanceMinutes(1);
  expect(getWatchText(system)).toContain('Second intention');
});
