import { createStageDecider } from './stageDecision';

const PARAMETERS = { remShare: 0.25, remThreshold: 0.35, sustainedRemThreshold: 0.7 };

function createEvidence({ rem = 0, wake = 0, ...overrides } = {}) {
  const probabilities = { wake, light: 1 - rem - wake, deep: 0, rem };
  return {
    probabilities,
    isSettled: true,
    dreamingRunLength: 0,
    deepSleepRunLength: 0,
    ...overrides,
  };
}

/** Returns a decider six hours into a night. By default, the night has a typical share of REM. */
function createLateNightDecider(earlierRemProbability = PARAMETERS.remShare) {
  const decideStage = createStageDecider(PARAMETERS);
  for (let index = 0; index < 720; index++) {
    decideStage(createEvidence({ rem: index < 140 ? 0 : earlierRemProbability }), false);
  }
  return decideStage;
}

function decideStages(decideStage, remProbabilities) {
  return remProbabilities.map((rem) => decideStage(createEvidence({ rem }), false));
}

test('sleep does not begin before the sleeper has settled', () => {
  expect(createStageDecider(PARAMETERS)(createEvidence({ isSettled: false }), false)).toBe('wake');
});

test('a movement during established sleep does not require settling again', () => {
  expect(createLateNightDecider()(createEvidence({ isSettled: false }), false)).toBe('light');
});

test('known wake requires settling again, even if the watch was off the wrist', () => {
  const decideStage = createLateNightDecider();
  decideStage(null, true);
  expect(decideStage(createEvidence({ rem: 0.99, isSettled: false }), false)).toBe('wake');
});

test('uncertain REM never reaches five consecutive epochs', () => {
  const stages = decideStages(createLateNightDecider(), Array(6).fill(0.5));
  expect(stages).toEqual(['rem', 'rem', 'rem', 'rem', 'light', 'rem']);
});

test('REM continues past four epochs while it is above the sustained threshold', () => {
  const stages = decideStages(createLateNightDecider(), [0.5, 0.5, 0.5, 0.5, 0.8, 0.8, 0.5]);
  expect(stages).toEqual([...Array(6).fill('rem'), 'light']);
});

test('a night with little REM so far needs less evidence for it', () => {
  expect(decideStages(createLateNightDecider(0), [0.25])).toEqual(['rem']);
});

test('a night with much REM so far needs more evidence for it', () => {
  expect(decideStages(createLateNightDecider(0.5), [0, 0.45])).toEqual(['light', 'light']);
});

test('a lack of REM alone does not produce it', () => {
  expect(decideStages(createLateNightDecider(0), [0.15])).toEqual(['light']);
});

test('the dreaming condition does not apply before sleep is established', () => {
  const evidence = createEvidence({ wake: 0.9, dreamingRunLength: 20 });
  expect(createStageDecider(PARAMETERS)(evidence, false)).toBe('wake');
});
