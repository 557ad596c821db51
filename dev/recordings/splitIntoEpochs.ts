import { convertRowToReadings } from '@/dev/host/runNight';
import { createEpochAssembler } from '@/watch/sensing/epochAssembler';
import { type EpochSignals, HEART_RATE_SLOT_MS } from '@/watch/sensing/epochSignals';

import { type RecordingRow, ROWS_PER_EPOCH } from './recording';

/** Returns the signals that the watch program assembles from `rows`, one per complete epoch. */
export function splitIntoEpochs(rows: readonly RecordingRow[]): EpochSignals[] {
  const assembler = createEpochAssembler(0, 0);
  return rows.flatMap((row, rowIndex) => {
    const rowEndMs = (rowIndex + 1) * HEART_RATE_SLOT_MS;
    assembler.addReadings(convertRowToReadings(row, rowEndMs), rowEndMs);
    return (rowIndex + 1) % ROWS_PER_EPOCH === 0 ? [assembler.closeEpoch()] : [];
  });
}
