import { NOW, PLAN_INPUT } from '@/dev/storage/recordFactories';
import { launchOnboardedApp } from '@/dev/storage/testApp';
import { DAY_MS } from '@/src/domain/time';

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
});

test('a plan carries the installation id, intention and battery guard of the settings', async () => {
  await app.actions.updateSettings({ intention: 'I will fly.', batteryGuardPct: 20 });
  await app.actions.sendPlan(PLAN_INPUT);
  const { installationId } = app.state.settings;
  expect(app.sentPlans).toMatchObject([
    { ...PLAN_INPUT, installationId, intention: 'I will fly.', batteryGuardPct: 20 },
  ]);
});

test('the newest plan is decided by the counter when the clock moves back', async () => {
  await app.actions.sendPlan(PLAN_INPUT);
  const relaunched = await app.relaunch();
  relaunched.now -= DAY_MS;
  await relaunched.actions.sendPlan({ ...PLAN_INPUT, wakeTime: '06:00' });
  expect(relaunched.state.plan).toMatchObject({ sequence: 2, wakeTime: '06:00' });
});

test('a launch passes the newest plan to the link again', async () => {
  await app.actions.sendPlan(PLAN_INPUT);
  await app.actions.sendPlan({ ...PLAN_INPUT, rhythm: 'B' });
  expect((await app.relaunch()).sentPlans).toEqual([app.sentPlans[1]]);
});

test.each([{ batteryGuardPct: 25 }, { intention: 'I will fly.' }])(
  'the settings change %j resends the plan with its creation time',
  async (changes) => {
    await app.actions.sendPlan(PLAN_INPUT);
    app.now += DAY_MS;
    await app.actions.updateSettings(changes);
    expect(app.sentPlans[1]).toMatchObject({ ...changes, sequence: 2, createdAt: NOW });
  },
);

test('changing the default rhythm does not resend the plan', async () => {
  await app.actions.sendPlan(PLAN_INPUT);
  await app.actions.updateSettings({ rhythm: 'C' });
  expect(app.sentPlans).toHaveLength(1);
});

test('completing onboarding twice keeps the installation id', async () => {
  const { installationId } = app.state.settings;
  await app.actions.completeOnboarding();
  expect(app.state.settings.installationId).toBe(installationId);
});
