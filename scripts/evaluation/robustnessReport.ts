import { runNight } from '@/dev/host/runNight';
import type { NightResult } from '@/src/domain/nightRecords';

import type { HeldOutNight } from './crossValidate';
import { formatEstimate, formatTable } from './formatTable';
import {
  buildConfusionMatrix,
  computeRemKappa,
  type ConfusionMatrix,
  estimateWithInterval,
  sumMatrices,
} from './metrics';
import { type Scenario, SCENARIOS } from './scenarios';
import { getEstimatedStages } from './scoreNight';

type Comparison = Record<'unchanged' | 'changed', ConfusionMatrix>;

function runScenario(
  scenario: Scenario,
  heldOutNights: readonly HeldOutNight[],
  unchangedResults: readonly NightResult[],
): Comparison[] {
  return heldOutNights.flatMap(({ night, createEstimator }, index) => {
    const { startIndex = 0, endIndex = night.stages.length } = scenario.scoredRange ?? {};
    if (endIndex > night.stages.length) return [];

    const buildMatrix = (result: NightResult) =>
      buildConfusionMatrix(
        night.stages.slice(startIndex, endIndex),
        getEstimatedStages(result).slice(startIndex, endIndex),
      );
    const otherNight = heldOutNights[(index + 1) % heldOutNights.length].night;
    const changedResult = runNight({
      rows: night.rows,
      createEstimator,
      ...scenario.changeInput(night, otherNight),
    });
    return [
      { unchanged: buildMatrix(unchangedResults[index]), changed: buildMatrix(changedResult) },
    ];
  });
}

function computePooledKappa(comparisons: Comparison[], variant: keyof Comparison): number {
  return computeRemKappa(sumMatrices(comparisons.map((comparison) => comparison[variant])));
}

function computeKappaChange(comparisons: Comparison[]): number {
  return computePooledKappa(comparisons, 'changed') - computePooledKappa(comparisons, 'unchanged');
}

/** Runs each scenario through the watch program and returns the table of its effect on REM kappa. */
export function reportRobustness(heldOutNights: readonly HeldOutNight[]): string {
  const unchangedResults = heldOutNights.map(({ night, createEstimator }) =>
    runNight({ rows: night.rows, createEstimator }),
  );
  const rows = SCENARIOS.map((scenario) => {
    const comparisons = runScenario(scenario, heldOutNights, unchangedResults);
    return [
      scenario.label,
      String(comparisons.length),
      formatEstimate(estimateWithInterval(comparisons, computeKappaChange), 3),
    ];
  });
  return formatTable(['Robustness', 'Nights', 'Change in REM kappa'], rows);
}
