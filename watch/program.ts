import { createController, type EventHandler } from './controller';
import type { WatchEffect, WatchProgram } from './hostProtocol';
import type { StageEstimatorFactory } from './staging/stageEstimator';

/** Creates the watch program: a deterministic function from each event to its effects. */
export function createWatchProgram(createEstimator: StageEstimatorFactory): WatchProgram {
  const effects: WatchEffect[] = [];
  let handleEvent: EventHandler | null = null;

  return (event) => {
    if (event.type === 'launch') {
      handleEvent = createController(event.files, createEstimator, (effect) =>
        effects.push(effect),
      );
    }
    if (!handleEvent) throw new Error(`event "${event.type}" arrived before "launch"`);

    handleEvent(event);
    return effects.splice(0);
  };
}
