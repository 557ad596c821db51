import { createWatchProgram } from '@/watch/program';
import { createTrainedEstimator } from '@/watch/staging/trainedEstimator';

const runProgram = createWatchProgram(createTrainedEstimator);

/** Takes a `WatchEvent` and returns a `WatchEffect[]`, both as JSON. */
function handleEvent(eventJson: string): string {
  return JSON.stringify(runProgram(JSON.parse(eventJson)));
}

// script_engine.c looks this function up by name.
Object.assign(globalThis, { handleEvent });
