import { getPlayIntervalMs, INITIAL_ROUND, reduceTrainingRound } from './trainingRound';

function applyEvents(events) {
  return events.reduce(reduceTrainingRound, INITIAL_ROUND);
}

test('plays are 20 to 90 seconds apart', () => {
  expect([0, 1].map(getPlayIntervalMs)).toEqual([20_000, 90_000]);
});

test('each play counts at most one check', () => {
  expect(applyEvents(['checkDone', 'intervalElapsed', 'checkDone', 'checkDone'])).toMatchObject({
    plays: 1,
    checksDone: 1,
  });
});

test('the check of the tenth play finishes the round', () => {
  expect(applyEvents([...Array(10).fill('intervalElapsed'), 'checkDone'])).toMatchObject({
    checksDone: 1,
    isFinished: true,
  });
});

test('an unattended round finishes after ten plays', () => {
  expect(applyEvents(Array(12).fill('intervalElapsed'))).toMatchObject({
    plays: 10,
    isFinished: true,
  });
});
