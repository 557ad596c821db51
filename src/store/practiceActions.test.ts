import { NOW, TODAY } from '@/dev/storage/recordFactories';
import { launchOnboardedApp } from '@/dev/storage/testApp';

const reminder = { id: 'noon', time: '12:00', weekdays: [1], label: 'Lunch', enabled: true };

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
});

test('reminders are ordered by time of day', async () => {
  await app.actions.saveReminder(reminder);
  await app.actions.saveReminder({ ...reminder, id: 'wake', time: '07:30' });
  expect(app.state.reminders.map(({ time }) => time)).toEqual(['07:30', '12:00']);
});

test('a deleted reminder stays deleted after a relaunch', async () => {
  await app.actions.saveReminder(reminder);
  await app.actions.deleteReminder(reminder.id);
  expect((await app.relaunch()).state.reminders).toEqual([]);
});

test('saving a training round again replaces it', async () => {
  const round = { id: 'round', at: NOW, date: TODAY, rhythm: 'A', plays: 1, checksDone: 0 };
  await app.actions.saveTrainingSession(round);
  await app.actions.saveTrainingSession({ ...round, plays: 2 });
  expect((await app.relaunch()).state.trainingSessions).toEqual([{ ...round, plays: 2 }]);
});
