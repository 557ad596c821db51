import { buildWatchBundle } from '@/plugins/buildWatchBundle';
import { HOUR_MS } from '@/src/domain/time';

import { createQuickJsProgram, type QuickJsProgram } from './quickJsProgram';
import { recordUninterruptedNight } from './recordNights';

const NIGHT_DURATION_MS = 8 * HOUR_MS;
const EARLY_HOUR = 2;
const LATE_HOUR = 14;

interface NightCost {
  /** Includes evaluating the bundle and parsing each event's JSON. */
  cpuTimeMs: number;
  /** `cpuTimeMs` as a percentage of the night's duration. */
  cpuPct: number;
  peakHeapBytes: number;
}

function getCpuTimeMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

function measureEventMs(program: QuickJsProgram, eventJson: string): number {
  const startMs = getCpuTimeMs();
  program.handleEvent(eventJson);
  return getCpuTimeMs() - startMs;
}

async function measureNight(bundle: string): Promise<NightCost> {
  const { entries } = recordUninterruptedNight(NIGHT_DURATION_MS);
  const events = entries.map(({ event }) => JSON.stringify(event));

  const startMs = getCpuTimeMs();
  const program = await createQuickJsProgram(bundle);
  for (const eventJson of events) program.handleEvent(eventJson);
  const cpuTimeMs = getCpuTimeMs() - startMs;

  const cpuPct = (100 * cpuTimeMs) / NIGHT_DURATION_MS;
  return { cpuTimeMs, cpuPct, peakHeapBytes: program.getPeakHeapBytes() };
}

/** Alternates between the two hours' events, so that machine load affects both equally. */
async function measureEpochCostRatio(bundle: string): Promise<number> {
  const { entries } = recordUninterruptedNight(LATE_HOUR * HOUR_MS);

  async function advanceToHour(hour: number) {
    const program = await createQuickJsProgram(bundle);
    const hourEvents: string[] = [];
    for (const { event } of entries) {
      const eventHour = Math.floor(event.device.monotonicMs / HOUR_MS) + 1;
      if (eventHour < hour) program.handleEvent(JSON.stringify(event));
      if (eventHour === hour) hourEvents.push(JSON.stringify(event));
    }
    return { program, hourEvents };
  }

  const early = await advanceToHour(EARLY_HOUR);
  const late = await advanceToHour(LATE_HOUR);
  let earlyMs = 0;
  let lateMs = 0;
  for (const index of early.hourEvents.keys()) {
    earlyMs += measureEventMs(early.program, early.hourEvents[index]);
    lateMs += measureEventMs(late.program, late.hourEvents[index]);
  }
  return lateMs / earlyMs;
}

/**
 * Measures the shipped bundle in QuickJS with 50 Hz input: the cost of an eight-hour night, and
 * `epochCostRatio`, the CPU time of an epoch in hour 14 divided by that in hour 2.
 */
export async function measureWatchProgram(): Promise<NightCost & { epochCostRatio: number }> {
  const bundle = await buildWatchBundle();
  return { ...(await measureNight(bundle)), epochCostRatio: await measureEpochCostRatio(bundle) };
}
