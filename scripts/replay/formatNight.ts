import { chunk, modeFast } from 'simple-statistics';

import { decodeEpochs } from '@/src/domain/epochColumns';
import type { NightResult, Stage } from '@/src/domain/nightRecords';
import { EPOCH_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';

const COLUMN_MIN = 5;
const COLUMN_MS = COLUMN_MIN * MINUTE_MS;
const STAGE_SYMBOLS: Record<Stage | 'gap', string> = {
  wake: 'W',
  light: '-',
  deep: '_',
  rem: 'R',
  gap: '?',
};
const CUE_SYMBOLS = { noWake: '^', woke: '!' };

const STRIP_LEGEND = `One column is ${COLUMN_MIN} min. W awake, - light, _ deep, R dreaming, ? no data; ^ cue, ! cue that woke.`;

export function formatNightAsJson({ session, epochs, cues }: NightResult): string {
  return JSON.stringify({
    epochs: decodeEpochs(epochs).map(({ stage }, index) => ({
      t: (index * EPOCH_MS) / SECOND_MS,
      stage,
    })),
    cues: cues.map(({ at, outcome }) => ({ at: (at - session.startAt) / SECOND_MS, outcome })),
    latencyMin: session.latencyMin,
    remMinutes: session.remMinutes,
  });
}

function formatDuration(durationMs: number): string {
  const minutes = Math.round(durationMs / MINUTE_MS);
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function formatStrip({ session, epochs, cues }: NightResult): string[] {
  const symbols = decodeEpochs(epochs).map(({ stage }) => STAGE_SYMBOLS[stage ?? 'gap']);
  const stageColumns = chunk(symbols, COLUMN_MS / EPOCH_MS).map((column) => modeFast(column));
  const cueColumns = stageColumns.map(() => ' ');
  for (const { at, outcome } of cues) {
    cueColumns[Math.floor((at - session.startAt) / COLUMN_MS)] = CUE_SYMBOLS[outcome];
  }
  const hourLabels = chunk(stageColumns, HOUR_MS / COLUMN_MS).map((columns, hour) =>
    `${hour}h`.padEnd(columns.length),
  );
  return [hourLabels, stageColumns, cueColumns].map((columns) => columns.join(''));
}

export function formatNightSummary(title: string, result: NightResult): string {
  const { session } = result;
  const latency = session.latencyMin === null ? 'No sleep detected' : `${session.latencyMin} min`;
  const lines = [
    `Recorded       ${formatDuration(session.endAt - session.startAt)}`,
    `Asleep         ${formatDuration(session.sleepMinutes * MINUTE_MS)}`,
    `Sleep latency  ${latency}`,
    `Dreaming       ${session.remMinutes} min`,
    `Cues           ${session.cueCount}, allowed from ${formatDuration(session.cueWindowStart - session.startAt)}`,
    `Awakenings     ${session.awakenings}${session.cuesDisabled ? ', which ended cueing' : ''}`,
    '',
    ...formatStrip(result),
    STRIP_LEGEND,
  ];
  return [title, ...lines.map((line) => `  ${line}`.trimEnd()), ''].join('\n');
}
