import * as z from 'zod';

import {
  calibrationSchema,
  type NightResult,
  nightResultSchema,
  sleepSessionSchema,
} from '@/src/domain/nightRecords';
import { idSchema, sessionPlanSchema } from '@/src/domain/records';
import { timestampSchema } from '@/src/domain/time';
import { decodeNightLog, type NightLog } from '@/watch/night/nightLog';

import { parseJson } from './parseJson';

export const STATE_FILE_NAME = 'state.json';
const LOG_FILE_PREFIX = 'night-';
const RESULT_FILE_PREFIX = 'result-';

/** The data of one installation of the phone app, which `plan.installationId` identifies. */
const profileSchema = z.object({
  plan: sessionPlanSchema,
  calibration: calibrationSchema,
  /** Battery percent per hour on recent nights. */
  drainRates: z.array(z.number().positive()),
  /** "Skip Wake Back to Bed" applies to a Start before this instant. */
  wbtbSkipExpiresAt: timestampSchema.nullable(),
  /** The session that W3 shows, until it is dismissed. */
  endedSession: sleepSessionSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

const savedStateSchema = z.object({
  /** The last one is in use. Any other belongs to an earlier installation and awaits its erase. */
  profiles: z.array(profileSchema),
  erasedInstallationIds: z.array(idSchema),
});

export interface SavedFiles {
  state: z.infer<typeof savedStateSchema>;
  /** Oldest first. */
  logs: NightLog[];
  /** Oldest first. */
  results: NightResult[];
  unreadableNames: string[];
  /** The contents of `STATE_FILE_NAME`, if it exists and could not be decoded. */
  unreadableStateText: string | null;
}

export function getLogFileName(sessionId: string): string {
  return `${LOG_FILE_PREFIX}${sessionId}.jsonl`;
}

export function getResultFileName(sessionId: string): string {
  return `${RESULT_FILE_PREFIX}${sessionId}.json`;
}

export function isResultFileName(name: string): boolean {
  return name.startsWith(RESULT_FILE_PREFIX);
}

export function decodeSavedFiles(files: Record<string, string>): SavedFiles {
  const unreadableNames: string[] = [];

  function decodeFiles<Value>(prefix: string, decode: (text: string) => Value | null): Value[] {
    const values: Value[] = [];
    for (const name of Object.keys(files).sort()) {
      if (!name.startsWith(prefix)) continue;
      const value = decode(files[name]);
      if (value) values.push(value);
      else unreadableNames.push(name);
    }
    return values;
  }

  const states = decodeFiles(STATE_FILE_NAME, (text) => parseJson(text, savedStateSchema));
  const logs = decodeFiles(LOG_FILE_PREFIX, decodeNightLog);
  const results = decodeFiles(RESULT_FILE_PREFIX, (text) => parseJson(text, nightResultSchema));
  return {
    state: states.at(0) ?? { profiles: [], erasedInstallationIds: [] },
    logs: logs.sort((first, second) => first.header.startAt - second.header.startAt),
    results: results.sort((first, second) => first.session.startAt - second.session.startAt),
    unreadableNames,
    unreadableStateText: unreadableNames.includes(STATE_FILE_NAME) ? files[STATE_FILE_NAME] : null,
  };
}
