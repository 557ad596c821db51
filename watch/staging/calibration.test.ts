import { POPULATION_CALIBRATION, updateCalibration } from './calibration';

const DATE = '2027-01-12';
const PREVIOUS = {
  date: null,
  restingHr: 70,
  hrVarBaseline: 3,
  hrVarSd: 1,
  stillnessBaseline: 0.5,
};

/** Epochs whose readings alternate around `bpm` with a standard deviation of 2. */
function createEpochs(epochCount, { bpm = 50, stage = 'light', activityCount = 0 } = {}) {
  const heartRateBpm = [-2, 2, -2, 2, -2, 2].map((offset) =>
    stage === null ? null : bpm + offset,
  );
  return Array(epochCount).fill({
    signals: { heartRateBpm, activityCounts: [activityCount, 0] },
    stage,
  });
}

test('each baseline becomes 0.8 of its previous value plus 0.2 of the measured value', () => {
  expect(updateCalibration(PREVIOUS, createEpochs(240), DATE)).toEqual({
    date: DATE,
    restingHr: expect.closeTo(66),
    hrVarBaseline: expect.closeTo(2.8),
    hrVarSd: expect.closeTo(0.8),
    stillnessBaseline: expect.closeTo(0.45),
  });
});

test('a night with under two hours of sleep leaves the calibration unchanged', () => {
  expect(updateCalibration(PREVIOUS, createEpochs(239), DATE)).toEqual(PREVIOUS);
});

test.each(['wake', null])(
  'epochs with the stage %s do not count towards the two hours',
  (stage) => {
    const epochs = [...createEpochs(239), ...createEpochs(100, { stage })];
    expect(updateCalibration(PREVIOUS, epochs, DATE)).toEqual(PREVIOUS);
  },
);

test('the heart rate while awake does not raise the resting heart rate', () => {
  const epochs = [...createEpochs(240), ...createEpochs(500, { bpm: 100, stage: 'wake' })];
  expect(updateCalibration(PREVIOUS, epochs, DATE).restingHr).toBeCloseTo(66);
});

test('the stillness baseline stays at its floor after many motionless nights', () => {
  let calibration = POPULATION_CALIBRATION;
  for (let nightCount = 0; nightCount < 30; nightCount++) {
    calibration = updateCalibration(calibration, createEpochs(240), DATE);
  }
  expect(calibration.stillnessBaseline).toBeCloseTo(0.25);
});

test('a sleeper who moves often gets a higher stillness baseline', () => {
  const epochs = [...createEpochs(200), ...createEpochs(100, { activityCount: 20 })];
  expect(updateCalibration(POPULATION_CALIBRATION, epochs, DATE).stillnessBaseline).toBeGreaterThan(
    0.3,
  );
});
