import type { NightResult, SleepSession } from '@/src/domain/nightRecords';
import type { EntryDraft, JournalEntry } from '@/src/domain/records';
import { type CalendarDate, EPOCH_MS, HOUR_MS } from '@/src/domain/time';
import type { PlanInput } from '@/src/store/types';

export const TODAY = '2027-01-08';
export const NOW = new Date(`${TODAY}T09:00`).getTime();

const NIGHT_DURATION_MS = 8 * HOUR_MS;
const EPOCH_COUNT = NIGHT_DURATION_MS / EPOCH_MS;

export const PLAN_INPUT: PlanInput = {
  wakeTime: '07:00',
  wakeAlarmEnabled: false,
  wbtbEnabled: false,
  wbtbTime: null,
  rhythm: 'A',
  strength: 2,
  soundsOn: false,
};

const ENTRY_FIELDS = {
  id: 'entry',
  sessionId: null,
  date: TODAY,
  title: 'The flooded library',
  body: 'The shelves stood in a foot of clear water.',
  lucid: false,
  vividness: 3,
};

export function createDraft(overrides: Partial<EntryDraft> = {}): EntryDraft {
  return { ...ENTRY_FIELDS, signNames: [], ...overrides };
}

export function createEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return { ...ENTRY_FIELDS, createdAt: NOW, updatedAt: NOW, ...overrides };
}

/** An 8-hour night with two cues that ends at 07:00 UTC on `date`. */
export function createNight(
  installationId: string,
  sessionId: string,
  date: CalendarDate = TODAY,
): NightResult {
  const endAt = Date.parse(`${date}T07:00Z`);
  const cue = { sessionId, rhythm: 'A', strength: 2, outcome: 'noWake', nextGapMin: 10 } as const;
  return {
    installationId,
    session: {
      id: sessionId,
      planId: 'plan',
      date,
      timeZone: { utcOffsetMin: 0, nextTransition: null },
      startAt: endAt - NIGHT_DURATION_MS,
      endAt,
      wakeAt: endAt,
      cueWindowStart: endAt - NIGHT_DURATION_MS / 2,
      status: 'ended',
      endReason: 'user',
      latencyMin: 0,
      remMinutes: 240,
      sleepMinutes: 480,
      rhythm: 'A',
      strength: 2,
      cueCount: 2,
      awakenings: 0,
      cuesDisabled: false,
      wbtbInterval: null,
    },
    epochs: {
      stages: 'l'.repeat(EPOCH_COUNT / 2) + 'r'.repeat(EPOCH_COUNT / 2),
      hrBpm: Array.from({ length: EPOCH_COUNT }, () => 58),
      motionPct: Array.from({ length: EPOCH_COUNT }, () => 10),
    },
    cues: [
      { ...cue, id: `${sessionId}-cue-1`, at: endAt - 2 * HOUR_MS },
      { ...cue, id: `${sessionId}-cue-2`, at: endAt - HOUR_MS },
    ],
    calibration: { date, restingHr: 58, hrVarBaseline: 2, hrVarSd: 1, stillnessBaseline: 0.05 },
  };
}

export function createSession(overrides: Partial<SleepSession> = {}): SleepSession {
  return { ...createNight('installation', 'session').session, ...overrides };
}
