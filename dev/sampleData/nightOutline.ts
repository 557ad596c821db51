import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

import { getLocalTimeZone } from '@/src/domain/calendar';
import type { EndReason, SleepSession } from '@/src/domain/nightRecords';
import { resolveNightSchedule } from '@/src/domain/nightSchedule';
import type { Strength } from '@/src/domain/rhythms';
import { type CalendarDate, HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import type { NewPlan } from '@/src/store/planOperations';

import type { Random } from './random';
import { createSampleId } from './sampleIds';

export type NightKind = 'typical' | 'wbtb' | 'fragmentedRem' | 'sensorGap' | 'lowBattery' | 'long';

export interface NightOptions {
  date: CalendarDate;
  kind: NightKind;
  strength: Strength;
}

export type NightTimes = Pick<
  SleepSession,
  'timeZone' | 'startAt' | 'endAt' | 'endReason' | 'wakeAt' | 'cueWindowStart' | 'wbtbInterval'
>;

const LONG_NIGHT_MS = 14 * HOUR_MS;

function sampleWakeTime(random: Random, { date, kind }: NightOptions): string {
  if (kind === 'long') return '09:00';
  return random.sampleItem(
    isWeekend(parseISO(date)) ? ['08:00', '08:30'] : ['06:45', '07:00', '07:15'],
  );
}

function sampleEnd(
  random: Random,
  kind: NightKind,
  wakeAt: number,
): { endAt: number; endReason: EndReason } {
  if (kind === 'long') return { endAt: wakeAt, endReason: 'user' };
  if (kind === 'lowBattery') {
    return { endAt: wakeAt - random.sampleInteger(70, 280) * MINUTE_MS, endReason: 'battery' };
  }
  if (random.sampleBoolean(0.15)) return { endAt: wakeAt + 30 * MINUTE_MS, endReason: 'wakeTime' };
  return { endAt: wakeAt + random.sampleInteger(-15, 12) * MINUTE_MS, endReason: 'user' };
}

/** Generates the plan and the times of the night that ends on `options.date`, in the local time zone. */
export function generateNightOutline(
  random: Random,
  options: NightOptions,
): { plan: NewPlan; times: NightTimes } {
  const { date, kind, strength } = options;
  const wakeTime = sampleWakeTime(random, options);
  const durationMs = kind === 'long' ? LONG_NIGHT_MS : random.sampleInteger(430, 520) * MINUTE_MS;
  const startAt = parseISO(`${date}T${wakeTime}`).getTime() - durationMs;
  const plan: NewPlan = {
    id: createSampleId('plan', date),
    wakeTime,
    wakeAlarmEnabled: false,
    wbtbEnabled: kind === 'wbtb',
    wbtbTime: kind === 'wbtb' ? '05:00' : null,
    rhythm: 'A',
    strength,
    soundsOn: false,
    createdAt: startAt - random.sampleInteger(5, 40) * MINUTE_MS,
  };

  const timeZone = getLocalTimeZone(startAt);
  const { wakeAt, cueWindowStart, wbtbAt } = resolveNightSchedule(plan, startAt, timeZone);
  const wbtbInterval =
    wbtbAt === null
      ? null
      : { startAt: wbtbAt, endAt: wbtbAt + random.sampleInteger(15, 24) * MINUTE_MS };
  const end = sampleEnd(random, kind, wakeAt);
  return { plan, times: { timeZone, startAt, wakeAt, cueWindowStart, wbtbInterval, ...end } };
}
