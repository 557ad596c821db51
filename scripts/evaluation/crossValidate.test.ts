import { createRandom } from '@/dev/recordings/random';

import { crossValidate } from './crossValidate';

const PEOPLE = [...'abcdefghijkl'];

function crossValidatePeople() {
  return crossValidate(PEOPLE, createRandom(1), async (trainingPeople) => ({ trainingPeople }));
}

test('every person is held out exactly once', async () => {
  const heldOutNights = await crossValidatePeople();
  expect(heldOutNights.map(({ night }) => night).sort()).toEqual(PEOPLE);
});

test('nobody is scored by an estimator that was trained on them', async () => {
  for (const { night, createEstimator } of await crossValidatePeople()) {
    expect(createEstimator.trainingPeople).not.toContain(night);
  }
});
