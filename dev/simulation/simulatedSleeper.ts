import { generateRecording } from '@/dev/recordings/generateRecording';
import { parseRecording } from '@/dev/recordings/parseRecording';
import { isLastRowOfSpan, type RecordingRow } from '@/dev/recordings/recording';
import { DAY_MS, HOUR_MS } from '@/src/domain/time';
import { HEART_RATE_SLOT_MS } from '@/watch/sensing/epochSignals';

import type { SimulationState, SimulationStore } from './simulationStore';

const GENERATED_NIGHT_MS = 15 * HOUR_MS;
const OFF_WRIST_AFTER_MS = 2 * HOUR_MS;
const CALM_BPM = 58;
const MOTION_SPIKE_COUNT = 150;

function buildScriptRows({
  nightScript,
  recording,
  scriptStartAt,
}: SimulationState): RecordingRow[] {
  if (nightScript === 'recording' && recording) return parseRecording(recording.text).rows;
  return generateRecording({
    seed: Math.floor(scriptStartAt / DAY_MS),
    durationMs: nightScript === 'offWrist' ? OFF_WRIST_AFTER_MS : GENERATED_NIGHT_MS,
    profile: nightScript === 'restless' ? 'restless' : 'typical',
  }).rows;
}

/** Returns a function that reads the sensors for the five seconds that end at `now`. */
export function createSimulatedSleeper(store: SimulationStore): (now: number) => RecordingRow {
  let scriptRows: RecordingRow[] | null = null;
  store.subscribe((state, previous) => {
    const scriptKeys = ['nightScript', 'recording', 'scriptStartAt'] as const;
    if (scriptKeys.some((key) => state[key] !== previous[key])) scriptRows = null;
  });

  return (now) => {
    const state = store.getState();
    const rowIndex = (now - state.scriptStartAt) / HEART_RATE_SLOT_MS - 1;
    const stillCount = isLastRowOfSpan(rowIndex) ? 0 : null;
    scriptRows ??= buildScriptRows(state);

    // After the script's last row, the watch lies still with no pulse.
    const scriptRow = scriptRows[rowIndex] ?? { hrBpm: null, activityCount: stillCount };
    const row =
      state.forcedStage === 'none' ? scriptRow : { hrBpm: CALM_BPM, activityCount: stillCount };
    if (!state.isMotionSpikePending || !isLastRowOfSpan(rowIndex)) return row;

    store.setState({ isMotionSpikePending: false });
    return { ...row, activityCount: MOTION_SPIKE_COUNT };
  };
}
