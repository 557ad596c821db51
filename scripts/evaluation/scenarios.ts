import { BEDTIME_AT, DEFAULT_DEVICE } from '@/dev/host/defaults';
import type { runNight } from '@/dev/host/runNight';
import { isLastRowOfSpan, type RecordingRow } from '@/dev/recordings/recording';
import { EPOCH_MS, getTimeOfDay, HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { HEART_RATE_SLOT_MS } from '@/watch/sensing/epochSignals';

import { measureOwnCalibration } from './baselines';
import type { LabNight } from './scoreNight';
import { thinHeartRate } from '../recordings/thinHeartRate';

const INTERRUPTION_START_MS = 4.5 * HOUR_MS;
const DROPOUT_MS = 20 * MINUTE_MS;
const OUT_OF_BED_MS = 15 * MINUTE_MS;
/** Sensing resumes after ten still minutes in bed. */
const WBTB_MS = OUT_OF_BED_MS + 10 * MINUTE_MS;
const WALKING_OFFSET_BPM = 25;
const WALKING_ACTIVITY_COUNT = 300;

/** A change to a night's input, whose cost is measured against the unchanged night. */
export interface Scenario {
  label: string;
  changeInput: (night: LabNight, otherNight: LabNight) => Partial<Parameters<typeof runNight>[0]>;
  /** The epochs to compare; by default, all. Nights that end before `endIndex` are left out. */
  scoredRange?: { startIndex: number; endIndex: number };
}

function offsetHeartRate(row: RecordingRow, offsetBpm: number): RecordingRow {
  return { ...row, hrBpm: row.hrBpm === null ? null : row.hrBpm + offsetBpm };
}

function interruptRows(
  rows: readonly RecordingRow[],
  durationMs: number,
  changeRow: (row: RecordingRow, rowIndex: number) => RecordingRow,
): RecordingRow[] {
  return rows.map((row, rowIndex) => {
    const offsetMs = rowIndex * HEART_RATE_SLOT_MS - INTERRUPTION_START_MS;
    return offsetMs >= 0 && offsetMs < durationMs ? changeRow(row, rowIndex) : row;
  });
}

const addDropout: Scenario['changeInput'] = ({ rows }) => ({
  rows: interruptRows(rows, DROPOUT_MS, () => ({ hrBpm: null, activityCount: null })),
});

const addWakeBackToBed: Scenario['changeInput'] = ({ rows }) => ({
  rows: interruptRows(rows, OUT_OF_BED_MS, (row, rowIndex) => ({
    ...offsetHeartRate(row, WALKING_OFFSET_BPM),
    activityCount: isLastRowOfSpan(rowIndex) ? WALKING_ACTIVITY_COUNT : null,
  })),
  plan: {
    wbtbEnabled: true,
    wbtbTime: getTimeOfDay(BEDTIME_AT + INTERRUPTION_START_MS, DEFAULT_DEVICE.timeZone),
  },
});

function createRecoveryScenarios(
  name: string,
  durationMs: number,
  changeInput: Scenario['changeInput'],
): Scenario[] {
  return [1, 2].map((hour) => {
    const endMs = INTERRUPTION_START_MS + durationMs + hour * HOUR_MS;
    const scoredRange = { startIndex: (endMs - HOUR_MS) / EPOCH_MS, endIndex: endMs / EPOCH_MS };
    return { label: `Hour ${hour} after ${name}`, changeInput, scoredRange };
  });
}

export const SCENARIOS: Scenario[] = [
  { label: 'Heart rate every 15 s', changeInput: ({ rows }) => ({ rows: thinHeartRate(rows) }) },
  {
    label: 'Heart rate 10 bpm higher',
    changeInput: ({ rows }) => ({ rows: rows.map((row) => offsetHeartRate(row, 10)) }),
  },
  {
    label: 'Heart rate 10 bpm lower',
    changeInput: ({ rows }) => ({ rows: rows.map((row) => offsetHeartRate(row, -10)) }),
  },
  {
    label: "Another person's calibration",
    changeInput: (_, otherNight) => ({ calibration: measureOwnCalibration(otherNight) }),
  },
  {
    label: "The same night's calibration",
    changeInput: (night) => ({ calibration: measureOwnCalibration(night) }),
  },
  ...createRecoveryScenarios('a 20-minute dropout', DROPOUT_MS, addDropout),
  ...createRecoveryScenarios('Wake Back to Bed', WBTB_MS, addWakeBackToBed),
];
