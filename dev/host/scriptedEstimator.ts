import type { Stage } from '@/src/domain/nightRecords';
import type { StageEstimatorFactory } from '@/watch/staging/stageEstimator';

/** Where `getStage` returns null, the stage comes from `createFallback`, or is light sleep. */
export function createScriptedEstimatorFactory(
  getStage: (epochIndex: number) => Stage | null,
  createFallback?: StageEstimatorFactory,
): StageEstimatorFactory {
  return (calibration) => {
    const estimateFallback = createFallback?.(calibration);
    let epochIndex = 0;
    return (signals, isKnownWake) => {
      // The fallback keeps a history, so it must see every epoch.
      const fallbackStage = estimateFallback?.(signals, isKnownWake) ?? 'light';
      return getStage(epochIndex++) ?? fallbackStage;
    };
  };
}
